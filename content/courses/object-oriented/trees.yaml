id: trees
title: Trees
xp: 10
steps:
  - id: branching-out
    kind: text
    title: Branching out
    body: |
      Let a node link to **several** others, and the chain becomes a **tree**.
      Folders, company charts and threads of replies all have this shape.

      ```diagram
      kind: tree
      nodes: { home: { docs: [tax], pics: [pets, trips] } }
      highlight: [tax, pets, trips]
      caption: One root at the top, and three leaves.
      ```

      The node at the top is the **root**. The nodes directly below a node are
      its **children**, and one with no children is a **leaf**.

      Every child is the root of a smaller tree. That makes trees a perfect
      fit for recursion.

  - id: visit-every-node
    kind: code
    title: Visit every node
    body: |
      To visit a whole tree, deal with this node, then ask each child to do
      the same.

      Where is the base case? A leaf has no children, so its loop runs no
      times, and the calls stop.
    code: |
      class Topic:
          def __init__(self, name, *children):
              self.name = name
              self.children = children

          def print_tree(self, depth=0):
              print("  " * depth + self.name)
              for child in self.children:
                  child.print_tree(depth + 1)

      tea = Topic("Tea", Topic("Green"))
      menu = Topic("Drinks", tea, Topic("Juice"))
      menu.print_tree()
    expectedOutput: |
      Drinks
        Tea
          Green
        Juice

  - id: count-the-team
    kind: quiz
    format: fill-gaps
    title: Count the team
    body: Count a manager and everyone below them.
    code: |
      class Boss:
          def __init__(self, *staff):
              self.staff = staff
          def count(self):
              total = ____
              for one in self.staff:
                  total += ____
              return total
      print(Boss(Boss(Boss())).count())
    answer: ['1', one.count()]
    distractors: ['0', self.count()]
    expectedOutput: '3'
    explanation: Each node counts itself, then adds whatever each child reports for its own smaller tree.

  - id: folder-size
    kind: exercise
    title: How big is the folder?
    body: |
      A folder's `size` counts only its own files. Add a method `get_total()`
      that returns its size plus that of every folder inside it, however deep.
    starterCode: |
      class Folder:
          def __init__(self, name, size,
                       *children):
              self.name = name
              self.size = size
              self.children = list(children)

          # Define get_total here
    solution: |
      class Folder:
          def __init__(self, name, size,
                       *children):
              self.name = name
              self.size = size
              self.children = list(children)

          def get_total(self):
              total = self.size
              for child in self.children:
                  total += child.get_total()
              return total
    otherSolutions:
      - |
        class Folder:
            def __init__(self, name, size,
                         *children):
                self.name = name
                self.size = size
                self.children = list(children)

            def get_total(self):
                total, stack = 0, [self]
                while stack:
                    folder = stack.pop()
                    total += folder.size
                    stack += folder.children
                return total
    incorrectSolutions:
      - |
        class Folder:
            def __init__(self, name, size,
                         *children):
                self.name = name
                self.size = size
                self.children = list(children)

            def get_total(self):
                total = self.size
                for child in self.children:
                    total += child.size
                return total
    expectedConcepts:
      anyOf: [syntax:recursion]
      message: That works. Can you let each folder ask its children for their totals too?
    tests:
      - testCode: |
          pets = Folder("pets", 30)
          pics = Folder("pics", 5, pets)
          print(Folder("home", 1, pics).get_total())
        expectedStdout: '36'
      - testCode: print(Folder("tax", 8).get_total())
        expectedStdout: '8'
      - testCode: |
          a = Folder("a", 2, Folder("b", 4))
          root = Folder("r", 0, a, Folder("c", 9))
          print(root.get_total())
        expectedStdout: '15'
        hidden: true
    hints:
      - Each child can work out its own total.
      - Start from `self.size`, and loop over `self.children`.
      - In the loop, write `total += child.get_total()`.

  - id: height-of-a-tree
    kind: quiz
    format: order-lines
    title: How many levels?
    body: |
      Here a tree is just a list of its children. Its height is one more than
      that of its tallest child.
    leadingCode: |
      def get_height(tree):
    code: |2
          best = 0
          for child in tree:
              height = get_height(child)
              best = max(best, height)
          return best + 1
    trailingCode: |
      print(get_height([[[]], []]))
    expectedOutput: '3'
    explanation: Answers flow back up the tree. Each node waits for all its children, then builds its own answer from theirs.

  - id: find-a-folder
    kind: exercise
    title: Where did I put it?
    body: |
      Add two methods. No two folders share a name.

      - `find_path(name)` returns the path from this folder down to the named
        one, such as `"home/pics/pets"`, or `None` if it isn't there. A
        folder's path to itself is its name.
      - `list_leaves()` returns the names of the folders with no children,
        from left to right. A leaf lists itself.
    starterCode: |
      class Folder:
          def __init__(self, name, size,
                       *children):
              self.name = name
              self.size = size
              self.children = list(children)

          # Add the two methods here
    solution: |
      class Folder:
          def __init__(self, name, size,
                       *children):
              self.name = name
              self.size = size
              self.children = list(children)

          def find_path(self, name):
              if self.name == name:
                  return name
              for child in self.children:
                  path = child.find_path(name)
                  if path is not None:
                      return f"{self.name}/{path}"
              return None

          def list_leaves(self):
              if not self.children:
                  return [self.name]
              names = []
              for child in self.children:
                  names += child.list_leaves()
              return names
    otherSolutions:
      - |
        class Folder:
            def __init__(self, name, size,
                         *children):
                self.name = name
                self.size = size
                self.children = list(children)

            def walk(self, path=""):
                path += self.name
                yield path, self
                for c in self.children:
                    yield from c.walk(path + "/")

            def find_path(self, name):
                for path, folder in self.walk():
                    if folder.name == name:
                        return path

            def list_leaves(self):
                return [f.name
                        for _, f in self.walk()
                        if not f.children]
    incorrectSolutions:
      - |
        class Folder:
            def __init__(self, name, size,
                         *children):
                self.name = name
                self.size = size
                self.children = list(children)

            def find_path(self, name):
                if self.name == name:
                    return name
                for child in self.children:
                    path = child.find_path(name)
                    if True:
                        return f"{self.name}/{path}"
                return None

            def list_leaves(self):
                if not self.children:
                    return [self.name]
                names = []
                for child in self.children:
                    names += child.list_leaves()
                return names
      - |
        class Folder:
            def __init__(self, name, size,
                         *children):
                self.name = name
                self.size = size
                self.children = list(children)

            def find_path(self, name):
                if self.name == name:
                    return name
                for child in self.children:
                    path = child.find_path(name)
                    if path is not None:
                        return f"{self.name}/{path}"
                return None

            def list_leaves(self):
                if not self.children:
                    return [self.name]
                names = []
                for child in self.children:
                    names += [child.name]
                return names
    tests:
      - testCode: |
          pics = Folder("pics", 5, Folder("pets", 3))
          tax = Folder("tax", 8)
          home = Folder("home", 1, tax, pics)
          print(home.find_path("pets"))
          print(home.list_leaves())
        expectedStdout: |
          home/pics/pets
          ['tax', 'pets']
      - testCode: |
          tax = Folder("tax", 8)
          print(tax.find_path("tax"))
          print(tax.find_path("pets"))
          print(tax.list_leaves())
        expectedStdout: |
          tax
          None
          ['tax']
      - testCode: |
          a = Folder("a", 0, Folder("z", 0),
                     Folder("y", 0))
          root = Folder("r", 0, a, Folder("c", 0))
          for name in "aycq":
              print(root.find_path(name))
          print(root.list_leaves())
        expectedStdout: |
          r/a
          r/a/y
          r/c
          None
          ['z', 'y', 'c']
        hidden: true
    hints:
      - In each method, first handle the case that this folder can answer alone. Then ask the children.
      - "In `find_path`, a child that returns `None` isn't the end: try the next. In `list_leaves`, join the children's lists together."
      - When a child finds a path, return `f"{self.name}/{path}"`.

cards:
  - id: root-and-leaf
    stepId: branching-out
    front: In a tree, what are the **root** and a **leaf**?
    back: The root is the node at the top. A leaf is a node with no children.
  - id: trees-and-recursion
    stepId: branching-out
    front: Why does recursion suit trees?
    back: Each child is the root of a smaller tree, so the same code works on it.
  - id: where-tree-calls-stop
    stepId: visit-every-node
    front: A method calls itself on each of a node's children. What stops the recursion?
    back: The leaves. They have no children, so they make no further calls.
