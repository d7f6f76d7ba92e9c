id: graphlib
kind: module
topic: Algorithms
name: graphlib
signature: import graphlib
summary: Puts tasks in an order that respects what each one needs first.
example:
  code: |
    import graphlib as gl
    needs = {"eat": ["cook"]}
    plan = gl.TopologicalSorter(needs)
    print(list(plan.static_order()))
  expectedOutput: '[''cook'', ''eat'']'
relatedIds: [graphlib-topological-sorter, graphlib-cycle-error]
aliases: [dependency graph, task order]
