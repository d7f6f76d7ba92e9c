id: binary-search-trees
items:
  - id: biggest-in-tree
    format: fill-gaps
    body: Find the biggest value in this binary search tree.
    code: |
      node = {"n": 5, "left": {"n": 1},
              "right": {"n": 8}}
      node["right"]["right"] = {"n": 9}
      while ____ in node:
          node = node[____]
      print(node["n"])
    answer: ['"right"', '"right"']
    distractors: ['"left"', '"n"']
    expectedOutput: '9'
    explanation: Bigger values are always to the right, so follow the right links until there are none.

  - id: biggest-first
    format: order-lines
    body: |
      Each node is `(left, value, right)`. Print this search tree from biggest
      to smallest.
    leadingCode: |
      def show(node):
    code: |2
          if node:
              show(node[2])
              print(node[1])
              show(node[0])
    trailingCode: |
      show((((), 1, ()), 4, ((), 6, ())))
    expectedOutput: |
      6
      4
      1
    explanation: Visiting the right branch first, and the left one last, reads a search tree backwards.

  - id: wrong-branch
    format: select-line
    body: In a binary search tree, this should say where each new value belongs.
    code: |
      root = 7
      for new in [3, 9]:
          if new > root:
              print(new, "goes left")
          else:
              print(new, "goes right")
    expectedOutput: |
      3 goes left
      9 goes right
    actualOutput: |
      3 goes right
      9 goes left
    corrections:
      - { line: 3, code: '    if new < root:' }
    explanation: A value goes left when it is **smaller** than the node.

  - id: sides-of-a-tree
    format: match-pairs
    body: Each node is `(left, value, right)`.
    code: |
      a = (None, 10, None)
      b = (None, 30, None)
      root = (a, 20, b)
    pairs:
      - ['root[1]', '20']
      - ['root[0][1]', '10']
      - ['root[2][1]', '30']
      - ['a[0] is None', 'True']
    explanation: The smaller value is on the left of the root, and the bigger one on its right. A leaf has `None` on both sides.
