id: itertools
items:
  - id: every-seat
    format: fill-gaps
    body: Print every row with every seat number.
    code: |
      import itertools
      mix = itertools.____
      seats = mix("AB", "12")
      print([____ for r, n in seats])
    answer: [product, r + n]
    distractors: [combinations, n + r]
    expectedOutput: "['A1', 'A2', 'B1', 'B2']"
    explanation: '`product()` takes one item from each group in every possible way, like nested loops.'

  - id: daily-changes
    format: order-lines
    body: Print the change from each reading to the next.
    leadingCode: |
      from itertools import pairwise
    code: |
      meter = [10, 14, 21]
      for old, new in pairwise(meter):
          change = new - old
          print(change)
    expectedOutput: |
      4
      7
    explanation: '`pairwise()` gives each item with the one after it, so three readings make two changes.'

  - id: home-and-away
    format: select-line
    body: 'Each team should play the other twice: at home and away.'
    code: |
      import itertools
      teams = ["Ash", "Elm"]
      pick = itertools.combinations
      for home, away in pick(teams, 2):
          print(home, "v", away)
    expectedOutput: |
      Ash v Elm
      Elm v Ash
    actualOutput: Ash v Elm
    corrections:
      - { line: 3, code: pick = itertools.permutations }
    explanation: Order matters here, so use `permutations()`. `combinations()` gives each pair only once.

  - id: last-of-each
    format: match-pairs
    code: |
      import itertools
      n = [1, 2, 3]
      a = itertools.accumulate(n)
      b = itertools.pairwise(n)
      c = itertools.product(n, n)
    pairs:
      - ['list(a)[-1]', '6']
      - ['list(b)[-1]', '(2, 3)']
      - ['list(c)[-1]', '(3, 3)']
    explanation: A running total ends with the sum. `pairwise()` ends with the last two items, and the product with the last item twice.
