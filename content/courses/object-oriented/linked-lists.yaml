id: linked-lists
title: Linked lists
xp: 10
steps:
  - id: chain-of-nodes
    kind: code
    title: Each one knows the next
    body: |
      In a treasure hunt, each clue leads to the next. Objects can do that
      too, because an attribute can refer to another object of the same class.

      Such a chain is a **linked list**. Each object is a **node**, the first
      is the **head**, and the last one's link is `None`.

      ```diagram
      kind: objects
      names: [head]
      ```
    code: |
      class Node:
          def __init__(self, value, next=None):
              self.value = value
              self.next = next

      head = Node("shed", Node("pond"))
      print(head.value)
      print(head.next.value)
      print(head.next.next)
    expectedOutput: |
      shed
      pond
      None

  - id: walk-the-chain
    kind: code
    title: Walk along it
    body: |
      There are no indexes here. To reach a node, start at the head and follow
      the links until you arrive at `None`.

      That makes finding the 500th item O(n), where a Python list takes one
      step.
    code: |
      class Node:
          def __init__(self, value, next=None):
              self.value = value
              self.next = next

      node = Node("A", Node("B", Node("C")))
      while node is not None:
          print(node.value)
          node = node.next
    expectedOutput: |
      A
      B
      C

  - id: total-the-chain
    kind: quiz
    format: order-lines
    title: Add them up
    body: Total the values in the linked list.
    leadingCode: |
      class Node:
          def __init__(self, value, next):
              self.value = value
              self.next = next
      node = Node(5, Node(7, None))
    code: |
      total = 0
      while node is not None:
          total += node.value
          node = node.next
    trailingCode: |
      print(total)
    expectedOutput: '12'
    explanation: Use a node's value before you move on. After the last move, `node` is `None`, which has no value.

  - id: chain-to-list
    kind: exercise
    title: From links to a list
    body: |
      Write `list_values(head)` to return the values of a linked list as an
      ordinary list. An empty linked list is just `None`.

      `Node("A", Node("B"))` gives `["A", "B"]`.
    starterCode: |
      class Node:
          def __init__(self, value, next=None):
              self.value = value
              self.next = next

      # Define list_values here
    solution: |
      class Node:
          def __init__(self, value, next=None):
              self.value = value
              self.next = next

      def list_values(head):
          values = []
          node = head
          while node is not None:
              values.append(node.value)
              node = node.next
          return values
    otherSolutions:
      - |
        class Node:
            def __init__(self, value, next=None):
                self.value = value
                self.next = next

        def list_values(head):
            if not head:
                return []
            rest = list_values(head.next)
            return [head.value] + rest
    incorrectSolutions:
      - |
        class Node:
            def __init__(self, value, next=None):
                self.value = value
                self.next = next

        def list_values(head):
            values = []
            node = head
            while node.next is not None:
                values.append(node.value)
                node = node.next
            return values
    tests:
      - testCode: print(list_values(Node("A", Node("B"))))
        expectedStdout: "['A', 'B']"
      - testCode: print(list_values(None))
        expectedStdout: '[]'
      - testCode: |
          head = Node(0, Node(2, Node(2)))
          print(list_values(head))
        expectedStdout: '[0, 2, 2]'
        hidden: true
    hints:
      - Walk the chain, and collect each value as you pass.
      - Loop `while node is not None:`, so that the last node is included.
      - In the loop, append `node.value` and then set `node = node.next`.

  - id: relink
    kind: text
    title: Change a link, not the rest
    body: |
      So why use one? Once you are at the right node, adding or removing is
      O(1). Nothing has to shuffle along.

      ```python
      # Add B after this node
      node.next = Node("B", node.next)

      # Skip over the node after this one
      node.next = node.next.next
      ```

      ```diagram
      kind: objects
      code: |
        class Node:
            def __init__(self, value, next=None):
                self.value = value
                self.next = next
        node = Node("A", Node("C"))
      run: node.next = Node("B", node.next)
      title: ''
      names: [node]
      highlight: [node.next]
      caption: B has taken over A's old link to C.
      ```

      You'll mostly use Python's own list. But interviewers love linked lists,
      and the same idea builds trees.

  - id: add-a-stop
    kind: quiz
    format: fill-gaps
    title: Add a stop
    body: Put stop B between A and C.
    code: |
      class Node:
          def __init__(self, value, next):
              self.value = value
              self.next = next
      a = Node("A", Node("C", None))
      ____ = Node("B", ____)
      print(a.next.value)
      print(a.next.next.value)
    answer: [a.next, a.next]
    distractors: [a, None]
    expectedOutput: |
      B
      C
    explanation: The right-hand side runs first, so B takes over A's old link to C. Then A is linked to B.

  - id: delivery-round
    kind: exercise
    title: The delivery round
    body: |
      Give `Route` two methods that change its chain of nodes:

      - `add_stop(name)` adds a node at the **end**.
      - `remove_stop(name)` unlinks the first node with that value. If there
        is none, it does nothing.

      Take care when the route is empty, or the stop is the head.
    starterCode: |
      class Node:
          def __init__(self, value, next=None):
              self.value = value
              self.next = next

      class Route:
          def __init__(self):
              self.head = None

          # Add the two methods here
    solution: |
      class Node:
          def __init__(self, value, next=None):
              self.value = value
              self.next = next

      class Route:
          def __init__(self):
              self.head = None

          def add_stop(self, name):
              if self.head is None:
                  self.head = Node(name)
                  return
              node = self.head
              while node.next is not None:
                  node = node.next
              node.next = Node(name)

          def remove_stop(self, name):
              previous, node = None, self.head
              while node and node.value != name:
                  previous, node = node, node.next
              if node is None:
                  return
              if previous is None:
                  self.head = node.next
              else:
                  previous.next = node.next
    otherSolutions:
      - |
        class Node:
            def __init__(self, value, next=None):
                self.value = value
                self.next = next

        def add(node, name):
            if node is None:
                return Node(name)
            node.next = add(node.next, name)
            return node

        def drop(node, name):
            if node and node.value == name:
                return node.next
            if node:
                node.next = drop(node.next, name)
            return node

        class Route:
            head = None

            def add_stop(self, name):
                self.head = add(self.head, name)

            def remove_stop(self, name):
                self.head = drop(self.head, name)
    incorrectSolutions:
      - |
        class Node:
            def __init__(self, value, next=None):
                self.value = value
                self.next = next

        class Route:
            def __init__(self):
                self.head = None

            def add_stop(self, name):
                if self.head is None:
                    self.head = Node(name)
                    return
                node = self.head
                while node.next is not None:
                    node = node.next
                node.next = Node(name)

            def remove_stop(self, name):
                previous, node = None, self.head
                while node and node.value != name:
                    previous, node = node, node.next
                if node is None:
                    return
                if previous is None:
                    self.head = node.next
                else:
                    previous.next = None
      - |
        class Node:
            def __init__(self, value, next=None):
                self.value = value
                self.next = next

        class Route:
            def __init__(self):
                self.head = None

            def add_stop(self, name):
                if self.head is None:
                    self.head = Node(name)
                    return
                node = self.head
                while node.next is not None:
                    node = node.next
                node.next = Node(name)

            def remove_stop(self, name):
                previous, node = None, self.head
                while node and node.value != name:
                    previous, node = node, node.next
                if node is None:
                    return
                if previous is None:
                    self.head = None
                else:
                    previous.next = node.next
    tests:
      - testCode: |
          route = Route()
          for name in "ABC":
              route.add_stop(name)
          print(route.head.next.next.value)
          route.remove_stop("B")
          print(route.head.value)
          print(route.head.next.value)
        expectedStdout: |
          C
          A
          C
      - testCode: |
          route = Route()
          route.remove_stop("A")
          route.add_stop("A")
          route.remove_stop("A")
          print(route.head)
        expectedStdout: None
      - testCode: |
          route = Route()
          for name in "ABCBDE":
              route.add_stop(name)
          for name in "BZAE":
              route.remove_stop(name)
          route.add_stop("F")
          node = route.head
          while node:
              print(node.value)
              node = node.next
        expectedStdout: |
          C
          B
          D
          F
        hidden: true
    hints:
      - To add, walk to the node whose `next` is `None`. To remove, you need the node **before** the one that goes.
      - In `remove_stop`, walk with two variables, `previous` and `node`, until `node` is `None` or holds the name.
      - If `previous` is still `None`, set `self.head = node.next`. Otherwise set `previous.next = node.next`.

cards:
  - id: node-contents
    stepId: chain-of-nodes
    front: What does each node of a **linked list** hold?
    back: A value, and a link to the next node. The last link is `None`.
  - id: follow-a-link
    stepId: walk-the-chain
    front: Which line moves `node` one step along a linked list?
    back: '`node = node.next`'
  - id: unlink-a-node
    stepId: relink
    front: How do you remove the node after `node` from a linked list?
    back: 'Link past it: `node.next = node.next.next`.'
