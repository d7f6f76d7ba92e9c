id: graphlib-cycle-error
kind: exception
topic: Algorithms
name: CycleError
owner: graphlib
summary: Raised when tasks need each other, so that no order works.
example:
  code: |
    import graphlib as gl
    needs = {"A": ["B"], "B": ["A"]}
    plan = gl.TopologicalSorter(needs)
    try:
        list(plan.static_order())
    except gl.CycleError:
        print("No order works")
  expectedOutput: No order works
relatedIds: [graphlib-topological-sorter]
aliases: [circular dependency, nodes are in a cycle]
