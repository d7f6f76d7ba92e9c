id: graphlib-topological-sorter
kind: class
topic: Algorithms
name: TopologicalSorter
owner: graphlib
signature: TopologicalSorter(graph=None)
summary: Orders tasks so that each comes after those that it needs.
parameters:
  graph=None: A dictionary from each task to the tasks that must come first.
example:
  code: |
    import graphlib as gl
    plan = gl.TopologicalSorter(
        {"paint": ["sand"]})
    print(list(plan.static_order()))
  expectedOutput: '[''sand'', ''paint'']'
relatedIds: [graphlib-topological-sorter-static-order, graphlib-cycle-error]
aliases: [topological sort, order by dependencies, prerequisites]
