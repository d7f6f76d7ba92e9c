id: naming-things
items:
  - id: first-prize-name
    format: fill-gaps
    body: Use a name that Python allows.
    code: |
      ____ = 250
      print(____)
    answer: [prize_1, prize_1]
    distractors: ['1st_prize', 'prize-1', Prize_1]
    expectedOutput: '250'
    explanation: A name can hold letters, digits and underscores, but can't start with a digit. Its capitals must match every time.

  - id: two-totals
    format: order-lines
    body: These names differ only by a capital. Make the program work.
    code: |
      Total = 5
      total = Total * 2
      Total = total + 1
      print(Total)
    expectedOutput: '11'
    explanation: '`total` and `Total` are separate variables, and each needs a value before it is used. Sticking to small letters avoids this muddle.'

  - id: reserved-word
    format: select-line
    body: This should print a train ticket's coach and seat.
    code: |
      class = "First"
      coach_2 = "B"
      Seat = 14
      print(coach_2, Seat)
    expectedOutput: B 14
    actualOutput: SyntaxError
    corrections:
      - { line: 1, code: 'seat_class = "First"' }
    explanation: "`class` is a keyword, so it can't be a variable's name. Capitals, underscores and a digit at the end are all allowed."

  - id: capitals-count
    format: match-pairs
    code: |
      fee = 3
      Fee = 8
      fee += 1
    pairs:
      - [fee, '4']
      - [Fee, '8']
      - [FEE, NameError]
    explanation: Names are case-sensitive. `fee` and `Fee` are separate variables, and `FEE` was never assigned.
