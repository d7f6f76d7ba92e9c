id: binary-search-trees
title: Binary search trees
xp: 10
steps:
  - id: smaller-to-the-left
    kind: text
    title: Smaller to the left
    body: |
      In a **binary tree**, each node has at most two children, named `left`
      and `right`. A missing child is `None`.

      A **binary search tree** adds one rule. Everything to the left of a node
      is smaller than it, and everything to the right is bigger.

      ```diagram
      kind: tree
      code: |
        class Node:
            def __init__(self, value, left=None, right=None):
                self.value, self.left, self.right = value, left, right
        root = Node(50, Node(30, Node(20), Node(40)), Node(70))
      value: root
      highlight: ['50', '30', '40']
      caption: To find 40, go left and then right.
      ```

      So one comparison rules out a whole branch, as in binary search. And a
      new value slots in with nothing to shuffle along.

  - id: follow-one-branch
    kind: code
    title: Follow one branch
    body: |
      The search for 40 goes left at 50, then right at 30. It never looks at
      70. A node counts as true and `None` as false, so `while node` stops at
      the end of a branch.

      > Search for 60. The `None` where it ends is just where 60 would be
      > added.
    code: |
      class Node:
          def __init__(self, value,
                       left=None, right=None):
              self.value = value
              self.left = left
              self.right = right

      low = Node(30, Node(20), Node(40))
      node = Node(50, low, Node(70))
      target = 40
      while node and node.value != target:
          print("Passing", node.value)
          if target < node.value:
              node = node.left
          else:
              node = node.right
      print("Found:", node is not None)
    expectedOutput: |
      Passing 50
      Passing 30
      Found: True

  - id: which-way
    kind: quiz
    format: fill-gaps
    title: Which way?
    body: |
      Here each node is a tuple of its left branch, its value and its right
      branch. Take one step towards each target.
    code: |
      a = (None, 2, None)
      b = (None, 9, None)
      left, value, right = (a, 5, b)
      for n in [9, 2]:
          less = n ____ value
          node = left if less else ____
          print(node[1])
    answer: ['<', right]
    distractors: ['>', value, left]
    expectedOutput: |
      9
      2
    explanation: A target that is smaller than the node can only be on its left. A bigger one can only be on its right.

  - id: lowest-price
    kind: exercise
    title: The lowest price
    body: |
      Write `find_lowest(root)` to return the smallest value in a binary
      search tree. The tree has at least one node.
    starterCode: |
      class Node:
          def __init__(self, value,
                       left=None, right=None):
              self.value = value
              self.left = left
              self.right = right

      # Define find_lowest here
    solution: |
      class Node:
          def __init__(self, value,
                       left=None, right=None):
              self.value = value
              self.left = left
              self.right = right

      def find_lowest(root):
          node = root
          while node.left is not None:
              node = node.left
          return node.value
    otherSolutions:
      - |
        class Node:
            def __init__(self, value,
                         left=None, right=None):
                self.value = value
                self.left = left
                self.right = right

        def find_lowest(root):
            if root.left:
                return find_lowest(root.left)
            return root.value
    incorrectSolutions:
      - |
        class Node:
            def __init__(self, value,
                         left=None, right=None):
                self.value = value
                self.left = left
                self.right = right

        def find_lowest(root):
            node = root
            if node.left is not None:
                node = node.left
            return node.value
    tests:
      - testCode: |
          root = Node(50, Node(30, Node(20)))
          print(find_lowest(root))
        expectedStdout: '20'
      - testCode: print(find_lowest(Node(5, None, Node(8))))
        expectedStdout: '5'
      - testCode: |
          low = Node(3, Node(1, None, Node(2)))
          print(find_lowest(Node(9, Node(6, low))))
        expectedStdout: '1'
        hidden: true
    hints:
      - Smaller values are always on the same side.
      - Keep going left until there is no left child.
      - Loop `while node.left is not None:`, then return `node.value`.

  - id: in-order
    kind: quiz
    format: order-lines
    title: Read it in order
    body: Each node is a tuple again. Print the values from smallest to biggest.
    leadingCode: |
      def show(node):
          if node is not None:
    code: |2
              left, value, right = node
              show(left)
              print(value)
              show(right)
    trailingCode: |
      a = (None, 2, None)
      show((a, 5, (None, 9, None)))
    expectedOutput: |
      2
      5
      9
    explanation: Everything smaller, then the node itself, then everything bigger. This is called an **in-order** walk.

  - id: lopsided-tree
    kind: quiz
    title: A lopsided tree
    body: |
      You add 1, 2, 3 and so on up to 1,000 to an empty binary search tree, in
      that order. How many nodes does a search for 1,000 look at?
    choices:
      - Only 1
      - About 10
      - About half of them
      - Every one
    correctIndex: 3
    explanation: Each value goes to the right of the last, which makes a linked list. Only a **balanced** tree, with even branches, is O(log n).
    choiceExplanations:
      - The root is the first value that was added, and the search starts there.
      - That needs a tree with even branches. Does anything here ever go left?
      - Which side does each new value go? Picture the tree after 1, 2 and 3.
      - ''

  - id: grow-the-tree
    kind: exercise
    title: Grow the tree
    body: |
      Write two functions. An empty tree is `None`.

      - `add_value(root, new)` adds the value `new` as a leaf in the right
        place, and returns the tree's root. It ignores a value that is already
        there.
      - `list_values(root)` returns a list of the values from smallest to
        biggest, with no sorting.
    starterCode: |
      class Node:
          def __init__(self, value,
                       left=None, right=None):
              self.value = value
              self.left = left
              self.right = right

      # Define both functions here
    solution: |
      class Node:
          def __init__(self, value,
                       left=None, right=None):
              self.value = value
              self.left = left
              self.right = right

      def add_value(root, new):
          if root is None:
              return Node(new)
          if new < root.value:
              root.left = add_value(root.left, new)
          elif new > root.value:
              root.right = add_value(root.right, new)
          return root

      def list_values(root):
          if root is None:
              return []
          smaller = list_values(root.left)
          bigger = list_values(root.right)
          return smaller + [root.value] + bigger
    otherSolutions:
      - |
        class Node:
            def __init__(self, value,
                         left=None, right=None):
                self.value = value
                self.left = left
                self.right = right

        def add_value(root, value):
            new = Node(value)
            node = root = root or new
            while node.value != value:
                if value < node.value:
                    node.left = node.left or new
                    node = node.left
                else:
                    node.right = node.right or new
                    node = node.right
            return root

        def list_values(root):
            if not root:
                return []
            return [*list_values(root.left),
                    root.value,
                    *list_values(root.right)]
    incorrectSolutions:
      - |
        class Node:
            def __init__(self, value,
                         left=None, right=None):
                self.value = value
                self.left = left
                self.right = right

        def add_value(root, new):
            if root is None:
                return Node(new)
            if new < root.value:
                root.left = add_value(root.left, new)
            else:
                root.right = add_value(root.right, new)
            return root

        def list_values(root):
            if root is None:
                return []
            smaller = list_values(root.left)
            bigger = list_values(root.right)
            return smaller + [root.value] + bigger
      - |
        class Node:
            def __init__(self, value,
                         left=None, right=None):
                self.value = value
                self.left = left
                self.right = right

        def add_value(root, new):
            if root is None:
                return Node(new)
            if new < root.value:
                root.left = add_value(root.left, new)
            elif new > root.value:
                root.right = add_value(root.right, new)
            return root

        def list_values(root):
            if root is None:
                return []
            smaller = list_values(root.left)
            bigger = list_values(root.right)
            return [root.value] + smaller + bigger
    expectedConcepts:
      noneOf: [builtin:sorted, method:sort]
      message: That works. The tree is already in order, so can you list it without sorting?
    tests:
      - testCode: |
          root = None
          for n in [5, 8, 2, 8]:
              root = add_value(root, n)
          print(root.left.value, root.right.value)
          print(list_values(root))
        expectedStdout: |
          2 8
          [2, 5, 8]
      - testCode: print(list_values(None))
        expectedStdout: '[]'
      - testCode: |
          root = None
          for n in [6, 2, 9, 4, 3, 0, 6, 7]:
              root = add_value(root, n)
          print(root.left.right.left.value)
          print(list_values(root))
        expectedStdout: |
          3
          [0, 2, 3, 4, 6, 7, 9]
        hidden: true
    hints:
      - Both can be recursive, with `None` as the base case. Adding to an empty tree gives a new node.
      - To add, pass the value to the correct branch and store what comes back. To list, join the left values, this value and the right values.
      - For a smaller value, write `root.left = add_value(root.left, new)`. End with `return root`.

cards:
  - id: search-tree-rule
    stepId: smaller-to-the-left
    front: What is the rule of a **binary search tree**?
    back: Everything to the left of a node is smaller than it, and everything to the right is bigger.
  - id: in-order-walk
    stepId: in-order
    front: In what order do you visit a binary search tree to get its values sorted?
    back: The left branch, then the node, then the right branch.
  - id: balanced-tree
    stepId: lopsided-tree
    front: When is searching a binary search tree O(log n)?
    back: When it is balanced, so that each step rules out about half of the nodes.
