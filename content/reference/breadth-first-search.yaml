id: breadth-first-search
kind: term
topic: Algorithms
name: breadth-first search
summary: Visits the nodes of a graph in order of distance from the start.
example:
  code: |
    from collections import deque
    graph = {1: [2], 2: [1, 3], 3: []}
    hops = {1: 0}
    queue = deque([1])
    while queue:
        node = queue.popleft()
        for other in graph[node]:
            if other not in hops:
                hops[other] = hops[node] + 1
                queue.append(other)
    print(hops)
  expectedOutput: '{1: 0, 2: 1, 3: 2}'
mistake: Without a record of the nodes already seen, a circular route never ends.
relatedIds: [graph, queue, depth-first-search]
stepId: searching-a-graph/ripples
aliases: [BFS, shortest path]
