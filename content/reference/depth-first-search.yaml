id: depth-first-search
kind: term
topic: Algorithms
name: depth-first search
summary: Follows one path through a graph as far as it goes, before it tries another.
example:
  code: |
    graph = {1: [2, 3], 2: [4]}
    seen = set()

    def visit_node(node):
        seen.add(node)
        print(node)
        for other in graph.get(node, []):
            if other not in seen:
                visit_node(other)

    visit_node(1)
  expectedOutput: |
    1
    2
    4
    3
mistake: The first route that it finds may not be the shortest.
relatedIds: [breadth-first-search, stack, recursion, graph]
stepId: searching-a-graph/breadth-first
aliases: [DFS]
