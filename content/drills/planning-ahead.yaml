id: planning-ahead
items:
  - id: code-for-the-comments
    format: fill-gaps
    body: Make each line do what its comment plans.
    code: |
      # Price of 3 nights at 80
      room = 3 ____ 80
      # Shared between 2 people
      print(room ____ 2)
    answer: ['*', /]
    distractors: [+, '%']
    expectedOutput: '120.0'
    explanation: Once a step is in plain words, its code is a small job. By hand, 3 nights are 240, and half is 120.

  - id: read-calculate-print
    format: order-lines
    body: Someone types `4`. Turn the weeks into days.
    stdin: '4'
    code: |
      text = input("Weeks: ")
      weeks = int(text)
      days = weeks * 7
      print(days)
    expectedOutput: |
      Weeks: 4
      28
    explanation: Ask, convert, work out, show. Each step needs the variable from the step before.

  - id: compare-with-the-example
    format: select-line
    body: 'By hand: 5 trays of 12 are 60 buns. With 8 burnt, 52 are left. At 2 each, they earn 104.'
    code: |
      baked = 5 + 12
      left = baked - 8
      earned = left * 2
      print(baked, left, earned)
    expectedOutput: 60 52 104
    actualOutput: 17 9 18
    corrections:
      - { line: 1, code: baked = 5 * 12 }
    explanation: All three numbers are wrong, but only the first line is. Fix the earliest difference, then run again.

  - id: values-on-the-way
    format: match-pairs
    code: |
      pages = 10 * 25
      hours = pages // 50
      days = hours * 2
    pairs:
      - [pages, '250']
      - [hours, '5']
      - [days, '10']
    explanation: Knowing each value by hand lets you check a program at every step, and not only at the end.
