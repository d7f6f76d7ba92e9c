id: binary-search-tree
kind: term
topic: Algorithms
name: binary search tree
summary: A tree with smaller values to the left of each node, and bigger to the right.
example:
  code: |
    low = (None, 2, None)
    node = (low, 5, (None, 9, None))
    while node[0] is not None:
        node = node[0]
    print("Smallest:", node[1])
  expectedOutput: 'Smallest: 2'
mistake: Adding values in sorted order makes one long branch, which is slow to search.
relatedIds: [tree, binary-search]
stepId: binary-search-trees/smaller-to-the-left
aliases: [BST, binary tree, in-order]
