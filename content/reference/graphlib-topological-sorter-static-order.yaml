id: graphlib-topological-sorter-static-order
kind: method
topic: Algorithms
name: static_order
owner: graphlib.TopologicalSorter
signature: plan.static_order()
summary: Hands out the tasks in an order that works.
example:
  code: |
    import graphlib as gl
    needs = {"eat": ["cook"],
             "cook": ["shop"]}
    plan = gl.TopologicalSorter(needs)
    print(list(plan.static_order()))
  expectedOutput: '[''shop'', ''cook'', ''eat'']'
relatedIds: [graphlib-topological-sorter, graphlib-cycle-error]
aliases: [dependency order, build order]
