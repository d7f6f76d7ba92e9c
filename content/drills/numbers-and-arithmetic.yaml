id: numbers-and-arithmetic
items:
  - id: change-from-twenty
    format: fill-gaps
    body: You buy three coffees at 4 each and pay with a 20. Show your change.
    code: |
      print(20 ____ 3 ____ 4)
    answer: ['-', '*']
    distractors: ['x', '+', '/']
    expectedOutput: '8'
    explanation: '`*` multiplies, and it goes before `-`. So Python takes 12 away from 20.'

  - id: three-sums
    format: order-lines
    body: Work out each value, then match the output.
    code: |
      print(8 - 2 * 3)
      print((8 - 2) * 3)
      print(8 * 2 - 3)
    expectedOutput: "2\n18\n13"
    explanation: Python multiplies before it subtracts, unless brackets make the subtraction go first.

  - id: average-of-two-marks
    format: select-line
    body: This should show the total of two marks, then their average.
    code: |
      print("Total", 6 + 8)
      print("Average", end=" ")
      print(6 + 8 / 2)
    expectedOutput: "Total 14\nAverage 7.0"
    actualOutput: "Total 14\nAverage 10.0"
    corrections:
      - { line: 3, code: 'print((6 + 8) / 2)' }
    explanation: Dividing goes before adding, so only the 8 was halved. Brackets make the addition go first.

  - id: whole-or-decimal
    format: match-pairs
    pairs:
      - ['6 / 2', '3.0']
      - ['6 - 3', '3']
      - ['1 + 2 * 3', '7']
      - ['(1 + 2) * 3', '9']
    explanation: '`/` always gives a number with a decimal point. `*` goes before `+`, unless brackets say otherwise.'
