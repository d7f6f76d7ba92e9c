id: types-of-values
items:
  - id: pick-by-type
    format: fill-gaps
    body: Choose values of the types shown.
    code: |
      print(type(____))
      print(type(____))
    answer: ['2.0', 'True']
    distractors: ['2', '"2.5"', '"True"']
    expectedOutput: "<class 'float'>\n<class 'bool'>"
    explanation: A decimal point makes a float, even in `2.0`. Anything in quotes is a string, whatever it looks like.

  - id: three-sevens
    format: order-lines
    body: Match each value to its type in the output.
    code: |
      print(type("7.0"))
      print(type(7))
      print(type(7.0))
    expectedOutput: "<class 'str'>\n<class 'int'>\n<class 'float'>"
    explanation: Quotes make a string. Without them, a number is a float if it has a decimal point and an integer if not.

  - id: postage-in-quotes
    format: select-line
    body: This should add the postage to the price.
    code: |
      price = 20
      postage = "3"
      total = price + postage
      print(total)
    expectedOutput: '23'
    actualOutput: TypeError
    corrections:
      - { line: 2, code: 'postage = 3' }
      - { line: 3, code: 'total = price + 3' }
    explanation: The quotes make `"3"` a string, and Python won't add a string to a number.

  - id: what-plus-does
    format: match-pairs
    pairs:
      - ['1 + 5', '6']
      - ['"1" + "5"', '"15"']
      - ['"1" + 5', TypeError]
      - ['1.0 + 5', '6.0']
    explanation: "`+` adds two numbers and joins two strings. With one of each, Python won't guess."
