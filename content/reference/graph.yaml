id: graph
kind: term
topic: Algorithms
name: graph
summary: Things, called nodes, joined by links, called edges.
example:
  code: |
    roads = {
        "York": ["Leeds", "Hull"],
        "Leeds": ["York"],
        "Hull": ["York"],
    }
    print("Hull" in roads["York"])
  expectedOutput: 'True'
mistake: A two-way link must be stored twice, once under each end.
relatedIds: [breadth-first-search, tree, dictionary]
stepId: graphs/nodes-and-edges
aliases: [network, adjacency list, edge, vertex, neighbours]
