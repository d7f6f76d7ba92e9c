id: if-statements
items:
  - id: ice-warning
    format: fill-gaps
    body: Warn drivers when it is below zero.
    code: |
      degrees = -2
      ____ degrees ____ 0____
          print("Ice!")
    answer: [if, '<', ':']
    distractors: ['>', If, ';']
    expectedOutput: Ice!
    explanation: An if statement is `if` in small letters, a condition and a colon. Its block runs when the condition is true.

  - id: child-price
    format: order-lines
    body: A ticket costs 12, but only 6 for a child.
    leadingCode: |
      age = 9
    code: |
      price = 12
      if age < 16:
          price = 6
    trailingCode: |
      print(price)
    expectedOutput: '6'
    explanation: Set the usual value first, then let the `if` change it. Setting it afterwards would wipe out the child's price.

  - id: fuel-warning
    format: select-line
    body: The two warnings are only for when fuel is below 10. The goodbye is for everyone.
    code: |
      fuel = 40
      if fuel < 10:
          print("Fuel low")
      print("Find a garage")
      print("Safe trip")
    expectedOutput: Safe trip
    actualOutput: "Find a garage\nSafe trip"
    corrections:
      - { line: 4, code: '    print("Find a garage")' }
    explanation: Only indented lines belong to the `if`. A line at the left edge runs whatever the condition says.

  - id: which-blocks-ran
    format: match-pairs
    code: |
      tea = 1
      jam = 2
      if tea > 0:
          tea += 4
      if tea < 3:
          jam += 4
    pairs:
      - [tea, '5']
      - [jam, '2']
      - ['tea - jam', '3']
    explanation: Each `if` makes its own decision, using the latest values. By the second one, `tea` is 5, so that block is skipped.
