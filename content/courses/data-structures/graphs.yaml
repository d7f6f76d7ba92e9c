id: graphs
title: Graphs
xp: 10
steps:
  - id: nodes-and-edges
    kind: text
    title: Things and their links
    body: |
      Towns are joined by roads, people by friendships, and web pages by
      links. Each of these is a **graph**. The things are its **nodes**, and
      the links are its **edges**.

      You already have the tool to store one. Use a dictionary in which each
      node's value lists its **neighbours**, the nodes one edge away.

      ```diagram
      kind: graph
      code: |
        roads = {
            "York": ["Leeds", "Hull"],
            "Leeds": ["York", "Otley"],
            "Hull": ["York"],
            "Otley": ["Leeds"],
        }
      value: roads
      rows: [[York, Leeds], [Hull, Otley]]
      highlight: York
      caption: York's neighbours are Leeds and Hull.
      ```

      A two-way road appears twice, once under each end. A one-way street
      appears only under its start.

  - id: ask-the-graph
    kind: code
    title: Ask the map
    body: |
      One look-up gives a town's neighbours. Looking up each of **those**
      takes you two edges from home.

      > York turns up in its own results. Can you see why?
    code: |
      roads = {
          "York": ["Leeds", "Hull"],
          "Leeds": ["York", "Otley"],
          "Hull": ["York"],
          "Otley": ["Leeds"],
      }
      for via in roads["York"]:
          for town in roads[via]:
              print(town, "via", via)
    expectedOutput: |
      York via Leeds
      Otley via Leeds
      York via Hull

  - id: who-follows-whom
    kind: quiz
    format: match-pairs
    title: Who follows whom?
    body: Each person lists the people that they follow. These edges are one-way.
    code: |
      g = {"Al": ["Bo", "Cy"],
           "Bo": ["Cy"],
           "Cy": []}
    pairs:
      - ['"Bo" in g["Al"]', 'True']
      - ['"Al" in g["Bo"]', 'False']
      - ['len(g["Al"])', '2']
      - [len(g), '3']
    explanation: Al follows Bo, but Bo doesn't follow Al. The graph has three nodes, and two edges leave Al.

  - id: check-a-route
    kind: exercise
    title: Can you go that way?
    body: |
      Complete `is_route` to say whether each stop in the list has an edge to
      the stop after it. Every stop is a key of `graph`, and a route with one
      stop is fine.

      With `{"A": ["B"], "B": []}`, the route `["A", "B"]` gives `True`, but
      `["B", "A"]` gives `False`.
    starterCode: |
      def is_route(graph, stops):
          # Check each stop and the next
    solution: |
      def is_route(graph, stops):
          for start, end in zip(stops, stops[1:]):
              if end not in graph[start]:
                  return False
          return True
    otherSolutions:
      - |
        def is_route(graph, stops):
            return all(
                stops[i + 1] in graph[stops[i]]
                for i in range(len(stops) - 1))
    incorrectSolutions:
      - |
        def is_route(graph, stops):
            for start, end in zip(stops, stops[1:]):
                if end not in graph:
                    return False
            return True
    tests:
      - testCode: |
          graph = {"A": ["B"], "B": []}
          print(is_route(graph, ["A", "B"]))
        expectedStdout: 'True'
      - testCode: |
          graph = {"A": ["B"], "B": []}
          print(is_route(graph, ["B", "A"]))
        expectedStdout: 'False'
      - testCode: |
          graph = {"A": ["B"], "B": ["A"], "C": []}
          for stops in ["ABAB", "ABC", "C"]:
              print(is_route(graph, list(stops)))
        expectedStdout: |
          True
          False
          True
        hidden: true
    hints:
      - One missing edge spoils the whole route.
      - '`zip(stops, stops[1:])` pairs each stop with the next.'
      - Return `False` if `end not in graph[start]`, and `True` after the loop.

  - id: from-pairs
    kind: code
    title: Build it from pairs
    body: |
      Links usually arrive as a list of pairs. To turn them into a graph, add
      each pair in both directions.

      `setdefault()` gives a node an empty list the first time that you meet
      it.
    code: |
      pairs = [("Al", "Bo"), ("Bo", "Cy")]
      graph = {}
      for a, b in pairs:
          graph.setdefault(a, []).append(b)
          graph.setdefault(b, []).append(a)

      for name, friends in graph.items():
          print(name, friends)
    expectedOutput: |
      Al ['Bo']
      Bo ['Al', 'Cy']
      Cy ['Bo']

  - id: two-way-ferry
    kind: quiz
    format: fill-gaps
    title: A two-way ferry
    body: Add a ferry that runs both ways between the islands.
    code: |
      sea = {"Rum": [], "Eigg": []}
      a, b = "Rum", "Eigg"
      sea[a].____(b)
      sea[____].append(____)
      print(sea["Rum"], sea["Eigg"])
    answer: [append, b, a]
    distractors: [add, '"b"']
    expectedOutput: "['Eigg'] ['Rum']"
    explanation: A two-way edge is stored twice. Each island goes in the list of the other.

  - id: one-change
    kind: exercise
    title: One change of plane
    body: |
      Write `list_onward(flights, home)`. Each flight is a pair of airports,
      and runs both ways.

      Return a sorted list, without repeats, of the airports that take
      **exactly two** flights to reach. Leave out `home`, and any with a
      direct flight from it. `home` may have no flights at all.

      From `"A"`, the flights `[("A", "B"), ("C", "B")]` give `["C"]`.
    starterCode: ''
    solution: |
      def list_onward(flights, home):
          graph = {}
          for a, b in flights:
              graph.setdefault(a, []).append(b)
              graph.setdefault(b, []).append(a)
          direct = set(graph.get(home, []))
          onward = set()
          for via in direct:
              for airport in graph[via]:
                  onward.add(airport)
          return sorted(onward - direct - {home})
    otherSolutions:
      - |
        def list_onward(flights, home):
            def grow(ports):
                return ports | {
                    port for pair in flights
                    if ports & set(pair)
                    for port in pair}
            near = grow({home})
            return sorted(grow(near) - near)
    incorrectSolutions:
      - |
        def list_onward(flights, home):
            graph = {}
            for a, b in flights:
                graph.setdefault(a, []).append(b)
                graph.setdefault(b, []).append(a)
            direct = set(graph.get(home, []))
            onward = set()
            for via in direct:
                for airport in graph[via]:
                    onward.add(airport)
            return sorted(onward - direct)
      - |
        def list_onward(flights, home):
            graph = {}
            for a, b in flights:
                graph.setdefault(a, []).append(b)
                graph.setdefault(b, []).append(a)
            direct = set(graph.get(home, []))
            onward = set()
            for via in direct:
                for airport in graph[via]:
                    onward.add(airport)
            return sorted(onward - {home})
    tests:
      - testCode: |
          flights = [("A", "B"), ("C", "B")]
          print(list_onward(flights, "A"))
        expectedStdout: "['C']"
      - testCode: print(list_onward([("A", "B")], "Z"))
        expectedStdout: '[]'
      - testCode: |
          flights = list(zip("BABBCBBCC",
                             "ACCGGFEDH"))
          print(list_onward(flights, "A"))
        expectedStdout: "['D', 'E', 'F', 'G', 'H']"
        hidden: true
    hints:
      - First build the graph. Then collect the neighbours of the neighbours of `home`.
      - Add each flight in both directions. `graph.get(home, [])` copes with an airport that has none.
      - With both groups in sets, return `sorted(onward - direct - {home})`.

cards:
  - id: node-and-edge
    stepId: nodes-and-edges
    front: In a graph, what are **nodes** and **edges**?
    back: Nodes are the things, such as towns. Edges are the links between them, such as roads.
  - id: store-a-graph
    stepId: nodes-and-edges
    front: How is a graph usually stored in Python?
    back: As a dictionary. Each key is a node, and its value lists the neighbours.
  - id: two-way-edge
    stepId: from-pairs
    front: How do you store a two-way edge between `a` and `b` in a graph?
    back: 'Twice: `b` among the neighbours of `a`, and `a` among those of `b`.'
