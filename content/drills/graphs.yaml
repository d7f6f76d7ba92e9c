id: graphs
items:
  - id: list-the-exits
    format: fill-gaps
    body: Print each room that you can enter from the hall.
    code: |
      doors = {"hall": ["den", "loo"],
               "den": ["hall"]}
      for room in ____[____]:
          print(room)
    answer: [doors, '"hall"']
    distractors: ['"den"', '0']
    expectedOutput: |
      den
      loo
    explanation: Looking up a node gives the list of its neighbours.

  - id: two-hops
    format: order-lines
    body: Print the stations that are two edges from A.
    leadingCode: |
      rail = {"A": ["B"],
              "B": ["C", "D"]}
    code: |
      for via in rail["A"]:
          onward = rail[via]
          for stop in onward:
              print(stop)
    expectedOutput: |
      C
      D
    explanation: The outer loop follows one edge. The inner loop follows a second from wherever that led.

  - id: one-sided-friendship
    format: select-line
    body: Both people should end up with a friend.
    code: |
      pals = {"Di": [], "Ed": []}
      a, b = "Di", "Ed"
      pals[a].append(b)
      pals[b].append(b)
      print(pals["Di"], pals["Ed"])
    expectedOutput: "['Ed'] ['Di']"
    actualOutput: "['Ed'] ['Ed']"
    corrections:
      - { line: 4, code: 'pals[b].append(a)' }
    explanation: A two-way edge puts each node in the list of the **other** one.

  - id: page-links
    format: match-pairs
    code: |
      web = {1: [2, 3], 2: [3], 3: []}
    pairs:
      - ['web[2]', '[3]']
      - ['web[3]', '[]']
      - ['len(web[1])', '2']
      - ['web[4]', KeyError]
    explanation: A node with no edges leaving it has an empty list. One that is not in the graph has no key at all.
