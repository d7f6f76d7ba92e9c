id: choosing-a-structure
items:
  - id: two-part-key
    format: fill-gaps
    body: Store a booking under its row and seat.
    code: |
      seat = ____
      booked = {seat: "Ivy"}
      print(booked[seat], len(seat))
    answer: ['("C", 4)']
    distractors: ['["C", 4]', '{"C", 4}', '{"C": 4}']
    expectedOutput: Ivy 2
    explanation: A key must be something that can't change. A tuple will do, but a list, set or dictionary won't.

  - id: unique-and-in-order
    format: order-lines
    body: List each stop once, in the order first visited.
    leadingCode: |
      seen = set()
      route = []
    code: |
      for stop in ["Rye", "Ely", "Rye"]:
          if stop not in seen:
              route.append(stop)
          seen.add(stop)
    trailingCode: |
      print(route)
    expectedOutput: "['Rye', 'Ely']"
    explanation: The list keeps the order, and the set answers "seen it before?" quickly. Ask the set before you add to it.

  - id: equal-tips-vanish
    format: select-line
    body: Three customers left tips. This should total them.
    code: |
      tips = {2, 5, 2}
      total = sum(tips)
      print(len(tips), "tips")
      print("Total", total)
    expectedOutput: "3 tips\nTotal 9"
    actualOutput: "2 tips\nTotal 7"
    corrections:
      - { line: 1, code: 'tips = [2, 5, 2]' }
    explanation: A set drops repeated values. When repeats matter, use a list.

  - id: same-brackets-new-meaning
    format: match-pairs
    code: |
      a = [1, 2]
      b = (2, 1)
      c = {1, 2}
      d = {2: 1}
    pairs:
      - ['a[1]', '2']
      - ['b[1]', '1']
      - ['c[1]', TypeError]
      - ['d[1]', KeyError]
    explanation: Lists and tuples take an index, and a dictionary takes a key. A set takes neither.
