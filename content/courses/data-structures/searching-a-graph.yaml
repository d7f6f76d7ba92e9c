id: searching-a-graph
title: Searching a graph
xp: 10
steps:
  - id: ripples
    kind: text
    title: Spread like a ripple
    body: |
      Which stations can you reach from here, and in how few stops? Visit your
      neighbours first, then their neighbours, and so on outwards.

      ```diagram
      kind: graph
      code: |
        lines = {
            "Home": ["Park", "Quay"],
            "Park": ["Home", "Zoo", "Mill"],
            "Quay": ["Home", "Mill"],
            "Zoo": ["Park"],
            "Mill": ["Park", "Quay"],
        }
      value: lines
      highlight: [Park, Quay]
      caption: Park and Quay are one stop from Home, so they are visited first.
      ```

      This is **breadth-first search**. It needs two things that you know. A
      **queue** holds the nodes waiting for a visit, so the nearest go first.
      A **set** remembers those already found, so you never go round in
      circles.

  - id: breadth-first
    kind: code
    title: Visit everything once
    body: |
      Take a node from the front of the queue. Any neighbour that you haven't
      seen is marked as seen and joins the back.

      Both B and C lead to D, and D leads back to A, yet each is visited once.

      ```diagram
      kind: graph
      value: graph
      rows: [[A, B], [C, D]]
      highlight: A
      ```

      > Change `popleft` to `pop`. With a stack, the search follows one path as
      > far as it can. That is the idea behind **depth-first search**.
    code: |
      from collections import deque

      graph = {"A": ["B", "C"], "B": ["D"],
               "C": ["D"], "D": ["A"]}
      seen = {"A"}
      queue = deque(["A"])
      while queue:
          node = queue.popleft()
          print("Visiting", node)
          for other in graph[node]:
              if other not in seen:
                  seen.add(other)
                  queue.append(other)
    expectedOutput: |
      Visiting A
      Visiting B
      Visiting C
      Visiting D

  - id: without-seen
    kind: quiz
    title: Why keep a set?
    body: |
      Two towns are joined by a two-way road. What would a search do without
      its `seen` set?
    choices:
      - Never finish
      - Stop at the first town
      - Visit both, but in the wrong order
      - Stop with a `KeyError`
    correctIndex: 0
    explanation: Each town would keep putting the other in the queue, so the queue would never be empty.
    choiceExplanations:
      - ''
      - The first town still adds its neighbour to the queue.
      - The queue decides the order. What decides when the loop ends?
      - Both towns are keys of the graph, so each look-up works.

  - id: pass-it-on
    kind: quiz
    format: order-lines
    title: Pass it on
    body: |
      News spreads down a phone chain that has no circles. Print people in the
      order in which they hear it.
    leadingCode: |
      from collections import deque
      calls = {"Al": ["Bo", "Cy"]}
      queue = deque(["Al"])
    code: |
      while queue:
          who = queue.popleft()
          for pal in calls.get(who, []):
              queue.append(pal)
    trailingCode: |2
          print(who)
    expectedOutput: |
      Al
      Bo
      Cy
    explanation: Take one person from the front, then send everyone that they call to the back.

  - id: mark-as-seen
    kind: exercise
    title: The forgetful search
    body: |
      `find_reachable` should return the set of every node that can be reached
      from `start`, including `start`. But it never gets beyond the first
      neighbours. Fix it.
    starterCode: |
      from collections import deque

      def find_reachable(graph, start):
          seen = {start}
          queue = deque([start])
          while queue:
              node = queue.popleft()
              for other in graph[node]:
                  if other not in seen:
                      seen.add(other)
          return seen
    solution: |
      from collections import deque

      def find_reachable(graph, start):
          seen = {start}
          queue = deque([start])
          while queue:
              node = queue.popleft()
              for other in graph[node]:
                  if other not in seen:
                      seen.add(other)
                      queue.append(other)
          return seen
    otherSolutions:
      - |
        from collections import deque

        def find_reachable(graph, start):
            seen, stack = set(), [start]
            while stack:
                node = stack.pop()
                if node not in seen:
                    seen.add(node)
                    stack.extend(graph[node])
            return seen
    incorrectSolutions:
      - |
        from collections import deque

        def find_reachable(graph, start):
            seen = {start}
            queue = deque([start])
            while queue:
                node = queue.popleft()
                for other in graph[node]:
                    if other not in seen:
                        seen.add(other)
                        queue.append(node)
            return seen
    tests:
      - testCode: |
          graph = {1: [2], 2: [3], 3: []}
          print(sorted(find_reachable(graph, 1)))
        expectedStdout: '[1, 2, 3]'
      - testCode: |
          graph = {1: [2], 2: []}
          print(sorted(find_reachable(graph, 2)))
        expectedStdout: '[2]'
      - testCode: |
          graph = {1: [2], 2: [3], 3: [4],
                   4: [1], 5: [1]}
          print(sorted(find_reachable(graph, 3)))
        expectedStdout: '[1, 2, 3, 4]'
        hidden: true
    hints:
      - A new neighbour is marked as seen. Is it ever visited?
      - A node is visited only if it joins the queue.
      - Add `queue.append(other)` below `seen.add(other)`.

  - id: count-the-hops
    kind: code
    title: How far away?
    body: |
      Swap the set for a dictionary, and you can record **how far** each node
      is: one more than the node that led to it.

      Nearer nodes are always visited first, so the first route found has the
      fewest edges.
    code: |
      from collections import deque

      graph = {"A": ["B", "C"], "B": ["C"],
               "C": ["D"], "D": []}
      hops = {"A": 0}
      queue = deque(["A"])
      while queue:
          node = queue.popleft()
          for other in graph[node]:
              if other not in hops:
                  hops[other] = hops[node] + 1
                  queue.append(other)
      print(hops)
    expectedOutput: |
      {'A': 0, 'B': 1, 'C': 1, 'D': 2}

  - id: one-step-further
    kind: quiz
    format: fill-gaps
    title: One step further
    body: |
      The search is at B, whose neighbours are A and C. Record the distance of
      any that is new.
    code: |
      hops = {"A": 0, "B": 1}
      for town in ["A", "C"]:
          if town ____ hops:
              hops[town] = ____ + 1
      print(hops)
    answer: [not in, 'hops["B"]']
    distractors: [in, 'hops["A"]', 'hops[town]']
    expectedOutput: "{'A': 0, 'B': 1, 'C': 2}"
    explanation: A already has a shorter route, so it is left alone. C is one edge further than B.

  - id: fewest-buses
    kind: exercise
    title: The fewest buses
    body: |
      `buses` maps every town to a list of the towns that one bus ride
      reaches. Write `count_rides(buses, start, end)` to return the fewest
      rides from `start` to `end`, or `None` if there is no way. Staying put
      takes `0`.

      With `{"A": ["B"], "B": ["C"], "C": []}`, A to C takes `2`.
    starterCode: ''
    solution: |
      from collections import deque

      def count_rides(buses, start, end):
          rides = {start: 0}
          queue = deque([start])
          while queue:
              town = queue.popleft()
              count = rides[town] + 1
              for other in buses[town]:
                  if other not in rides:
                      rides[other] = count
                      queue.append(other)
          return rides.get(end)
    otherSolutions:
      - |
        def count_rides(buses, start, end):
            towns = {start}
            for count in range(len(buses)):
                if end in towns:
                    return count
                towns = {other for town in towns
                         for other in buses[town]}
    incorrectSolutions:
      - |
        from collections import deque

        def count_rides(buses, start, end):
            rides = {start: 0}
            queue = deque([start])
            while queue:
                town = queue.pop()
                count = rides[town] + 1
                for other in buses[town]:
                    if other not in rides:
                        rides[other] = count
                        queue.append(other)
            return rides.get(end)
      - |
        from collections import deque

        def count_rides(buses, start, end):
            rides = {start: 0}
            queue = deque([start])
            while queue:
                town = queue.popleft()
                count = rides[town] + 1
                for other in buses[town]:
                    if other not in rides:
                        rides[other] = count
                        queue.append(other)
            return rides[end]
    tests:
      - testCode: |
          buses = {"A": ["B"], "B": ["C"], "C": []}
          print(count_rides(buses, "A", "C"))
        expectedStdout: '2'
      - testCode: |
          buses = {"A": ["B"], "B": ["A"], "C": []}
          print(count_rides(buses, "A", "C"))
          print(count_rides(buses, "A", "A"))
        expectedStdout: |
          None
          0
      - testCode: |
          buses = {"A": ["B", "C"], "B": ["E"],
                   "C": ["D"], "D": ["E"], "E": []}
          print(count_rides(buses, "A", "E"))
          buses["A"].reverse()
          print(count_rides(buses, "A", "E"))
        expectedStdout: |
          2
          2
        hidden: true
    hints:
      - Search breadth-first from `start`, and record how many rides each town takes.
      - 'Begin with `rides = {start: 0}` and a deque that holds `start`. Skip any town already in `rides`.'
      - A new town takes `rides[town] + 1`. After the loop, return `rides.get(end)`.

cards:
  - id: breadth-first-tools
    stepId: ripples
    front: Which two structures does breadth-first search keep?
    back: A queue of nodes to visit, and a set of those already seen.
  - id: depth-first
    stepId: breadth-first
    front: What do you get if you swap breadth-first search's queue for a stack?
    back: Depth-first search, which follows one path as far as it can before trying another.
  - id: fewest-edges
    stepId: count-the-hops
    front: Which search finds the route with the fewest edges?
    back: Breadth-first search, because it visits nearer nodes before further ones.
