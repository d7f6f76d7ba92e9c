id: converting-types
items:
  - id: double-the-dose
    format: fill-gaps
    body: Double the amount, then add its unit.
    code: |
      typed = "2.5"
      dose = ____(typed) * 2
      print(____(dose) + "ml")
    answer: [float, str]
    distractors: [int, type]
    expectedOutput: '5.0ml'
    explanation: '`float` reads text with a decimal point, which `int` refuses. `str` turns the answer back into text for `+`.'

  - id: next-birthday
    format: order-lines
    body: Show the age after one more birthday.
    leadingCode: |
      age = "29"
    code: |
      age = int(age)
      age += 1
      age = str(age)
      print(age + " today")
    expectedOutput: '30 today'
    explanation: Convert to a number before the sum, and back to a string before joining it to text.

  - id: ticket-count-as-text
    format: select-line
    body: This should add two tickets to the number typed, which is `4`.
    code: |
      count = input("Tickets? ")
      extra = 2
      total = count + extra
      print(total)
    stdin: '4'
    expectedOutput: "Tickets? 4\n6"
    actualOutput: "Tickets? 4\nTypeError"
    corrections:
      - { line: 1, code: 'count = int(input("Tickets? "))' }
      - { line: 3, code: 'total = int(count) + extra' }
    explanation: '`input` always returns a string. Convert it with `int` before you do sums with it.'

  - id: four-conversions
    format: match-pairs
    pairs:
      - ['int(8.9)', '8']
      - ['int("8.9")', ValueError]
      - ['float("8")', '8.0']
      - ['int("9")', '9']
    explanation: "`int` drops a float's decimals, but refuses a string that has any. `float` accepts whole numbers too."
