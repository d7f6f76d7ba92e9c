id: zip
items:
  - id: names-with-seats
    format: fill-gaps
    body: Pair each name with its seat.
    code: |
      names = ["Al", "Bo"]
      seats = [7, 9]
      pairs = ____(____, ____)
      for name, seat in pairs:
          print(name, seat)
    answer: [zip, names, seats]
    distractors: [enumerate, list]
    expectedOutput: "Al 7\nBo 9"
    explanation: '`zip()` takes one item from each list, in the order that you give the lists.'

  - id: zip-before-sorting
    format: order-lines
    body: Find the cheapest fruit, keeping each price with its name.
    leadingCode: |
      names = ["fig", "plum"]
    code: |
      costs = [5, 2]
      pairs = list(zip(costs, names))
      pairs.sort()
      print(pairs[0])
    expectedOutput: "(2, 'plum')"
    explanation: Zip first and sort the pairs, so that each price takes its name along. Tuples sort by their first items.

  - id: youngest-by-name
    format: select-line
    body: This should show the youngest child's age, then their name.
    code: |
      names = ["Abe", "Zia"]
      ages = [9, 4]
      pairs = zip(names, ages)
      print(min(pairs))
    expectedOutput: "(4, 'Zia')"
    actualOutput: "('Abe', 9)"
    corrections:
      - { line: 3, code: 'pairs = zip(ages, names)' }
    explanation: Tuples are compared by their first items, so put first whatever you want to compare.

  - id: shortest-list-wins
    format: match-pairs
    code: |
      a = [1, 2, 3]
      b = [2, 1]
      pairs = list(zip(a, b))
    pairs:
      - ['pairs[0]', '(1, 2)']
      - ['pairs[-1]', '(2, 1)']
      - ['len(pairs)', '2']
      - ['pairs[2]', IndexError]
    explanation: '`zip()` pairs items by position and stops at the end of the shortest list, so the 3 is left out.'
