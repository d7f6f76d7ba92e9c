id: floats-and-rounding
items:
  - id: share-of-ten
    format: fill-gaps
    body: Split 20 three ways, to the nearest penny.
    code: |
      share = 20 / 3
      print(____(share, ____))
    answer: [round, '2']
    distractors: [int, '3', '0.01']
    expectedOutput: '6.67'
    explanation: The second argument of `round` is how many digits to keep after the point.

  - id: round-at-the-end
    format: order-lines
    body: Four shelves are 1.3 metres each. Show the total to the nearest metre.
    code: |
      length = 1.3
      length *= 4
      length = round(length)
      print(length)
    expectedOutput: '5'
    explanation: Round last. Rounding 1.3 first loses a little from every shelf, and gives 4.

  - id: nearest-degree
    format: select-line
    body: This should show the temperature to the nearest degree.
    code: |
      typed = "18.8"
      exact = float(typed)
      nearest = int(exact)
      print(nearest)
    expectedOutput: '19'
    actualOutput: '18'
    corrections:
      - { line: 3, code: 'nearest = round(exact)' }
      - { line: 4, code: 'print(round(exact))' }
    explanation: '`int` only drops the decimals. `round` finds the nearest whole number.'

  - id: ways-to-round
    format: match-pairs
    pairs:
      - ['round(5.68)', '6']
      - ['int(5.68)', '5']
      - ['round(5.68, 0)', '6.0']
      - ['round(4.5)', '4']
    explanation: '`int` drops the decimals, while `round` picks the nearest number and sends a half to the even one. Asking for 0 places gives a float.'
