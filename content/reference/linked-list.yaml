id: linked-list
kind: term
topic: Algorithms
name: linked list
summary: A chain of nodes, each holding a value and a link to the next.
example:
  code: |
    class Node:
        def __init__(self, value, next):
            self.value = value
            self.next = next

    node = Node("A", Node("B", None))
    while node is not None:
        print(node.value)
        node = node.next
  expectedOutput: |
    A
    B
relatedIds: [tree, class, collections-deque]
stepId: linked-lists/chain-of-nodes
aliases: [node, chain of nodes]
