id: comparisons
items:
  - id: tall-enough
    format: fill-gaps
    body: A ride needs a height of at least 120 cm, and an age under 12.
    code: |
      height = 120
      age = 12
      print(height ____ 120)
      print(age ____ 12)
    answer: ['>=', '<']
    distractors: ['=', '=>']
    expectedOutput: "True\nFalse"
    explanation: '"At least" is `>=`, with the `=` second. It includes the limit itself, while `<` does not.'

  - id: check-after-the-sale
    format: order-lines
    body: Sell the last two seats, then check whether the show is sold out.
    code: |
      seats = 2
      seats -= 2
      is_sold_out = seats == 0
      print(is_sold_out)
    expectedOutput: 'True'
    explanation: A comparison uses the values at the moment it runs. The stored answer doesn't update itself later.

  - id: pass-mark
    format: select-line
    body: A mark of 50 or more is a pass. This student got exactly 50.
    code: |
      mark = 50
      is_pass = mark > 50
      print(mark, is_pass)
    expectedOutput: '50 True'
    actualOutput: '50 False'
    corrections:
      - { line: 2, code: 'is_pass = mark >= 50' }
    explanation: '`>` leaves out the boundary itself. For "50 or more", use `>=`.'

  - id: two-questions-each
    format: match-pairs
    body: Each line asks two questions.
    code: |
      n = 5
    pairs:
      - ['print(n>5, n>=5)', 'False True']
      - ['print(n==5, n!=5)', 'True False']
      - ['print(n<=5, 1<n<9)', 'True True']
      - ['print(n<5, n=="5")', 'False False']
    explanation: '`<` and `>` leave out the boundary, while `<=` and `>=` include it. A number never equals a string.'

  - id: same-or-different
    format: fill-gaps
    body: Ask whether the two PINs are the same, then whether they differ.
    code: |
      saved = 4821
      typed = 4812
      print(typed ____ saved)
      print(typed ____ saved)
    answer: ['==', '!=']
    distractors: ['=', '=!']
    expectedOutput: "False\nTrue"
    explanation: '`==` asks "equal?" and `!=` asks "different?". A single `=` assigns, and asks nothing.'

  - id: assigned-not-compared
    format: select-line
    body: This should say whether all 40 seats on the coach are taken.
    code: |
      taken = 38
      is_full = taken = 40
      print("Full:", is_full)
    expectedOutput: 'Full: False'
    actualOutput: 'Full: 40'
    corrections:
      - { line: 2, code: 'is_full = taken == 40' }
    explanation: A single `=` assigns, so both variables became 40. Asking whether two values are equal takes `==`.
