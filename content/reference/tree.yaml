id: tree
kind: term
topic: Algorithms
name: tree
summary: Nodes that branch out from one root, each with its own children.
example:
  code: |
    def print_tree(node, depth=0):
        name, children = node
        print("-" * depth + name)
        for child in children:
            print_tree(child, depth + 1)

    print_tree(("home", [("pics", [])]))
  expectedOutput: |
    home
    -pics
relatedIds: [binary-search-tree, recursion, graph]
stepId: trees/branching-out
aliases: [leaf, hierarchy, traversal]
