id: str-and-repr
items:
  - id: readable-in-a-list
    format: fill-gaps
    body: Make a key readable even inside a list.
    code: |
      class Key:
          def ____(self):
              ____ "Key()"
      print([Key()])
    answer: [__repr__, return]
    distractors: [__str__, print, __init__]
    expectedOutput: '[Key()]'
    explanation: A list shows its items with `__repr__`, never `__str__`. Either method has to return its text.

  - id: build-then-return
    format: order-lines
    body: Make the sign print in capitals.
    leadingCode: |
      class Sign:
    code: |2
          def __str__(self):
              text = "open"
              text = text.upper()
              return text
    trailingCode: |
      print(Sign())
    expectedOutput: OPEN
    explanation: '`print()` calls `__str__` and shows the string that it returns, so finish the text before the `return`.'

  - id: str-returns-a-number
    format: select-line
    body: Printing a house should show its number.
    code: |
      class House:
          def __init__(self, number):
              self.number = number
          def __str__(self):
              return self.number
      print(House(42))
    expectedOutput: '42'
    actualOutput: TypeError
    corrections:
      - {line: 5, code: '        return str(self.number)'}
      - {line: 3, code: '        self.number = str(number)'}
    explanation: '`__str__` must return a string. Python won''t convert a number for you.'

  - id: two-kinds-of-text
    format: match-pairs
    code: |
      class Pie:
          def __str__(self):
              return "apple"
          def __repr__(self):
              return "plum"
      pie = Pie()
    pairs:
      - ['f"{pie}"', '"apple"']
      - ['f"{pie!r}"', '"plum"']
      - [len(str(pie)), '5']
      - [len(repr(pie)), '4']
    explanation: '`str()` and a plain f-string use `__str__`. `repr()` and `!r` use `__repr__`.'
