id: equality-and-ordering
items:
  - id: lightest-bag
    format: fill-gaps
    body: Let `min()` find the lightest bag.
    code: |
      class Bag:
          def __init__(self, kg):
              self.kg = kg
          def ____(self, other):
              return ____ < ____
      print(min(Bag(9), Bag(4)).kg)
    answer: [__lt__, self.kg, other.kg]
    distractors: [__eq__, kg]
    expectedOutput: '4'
    explanation: '`min()` compares with `<`, which calls `__lt__`. It should be true when `self` comes before `other`.'

  - id: check-the-type-first
    format: order-lines
    body: Comparing a PIN with a plain number must not crash.
    leadingCode: |
      class Pin:
          code = 12
    code: |2
          def __eq__(self, other):
              if isinstance(other, Pin):
                  code = other.code
                  return code == self.code
              return NotImplemented
    trailingCode: |
      print(Pin() == Pin(), Pin() == 12)
    expectedOutput: True False
    explanation: Check the other object's class before reading its attributes. `NotImplemented` is for everything else, and here ends as `False`.

  - id: equal-to-everything
    format: select-line
    body: Two seats should be equal only when their rows are.
    code: |
      class Seat:
          def __init__(self, row):
              self.row = row
          def __eq__(self, other):
              row = self.row
              return self.row == row
      for row in "AK":
          print(Seat("A") == Seat(row))
    expectedOutput: |
      True
      False
    actualOutput: |
      True
      True
    corrections:
      - {line: 5, code: '        row = other.row'}
      - {line: 6, code: '        return other.row == row'}
    explanation: The seat was compared with itself. The right side of `==` arrives as `other`.

  - id: only-less-than
    format: match-pairs
    code: |
      class Dog:
          def __init__(self, kg):
              self.kg = kg
          def __lt__(self, other):
              return self.kg < other.kg
      a, b = Dog(7), Dog(3)
    pairs:
      - [a > b, 'True']
      - [a == Dog(7), 'False']
      - ['min(a, b).kg', '3']
      - [a <= b, TypeError]
    explanation: '`__lt__` is enough for `<`, `>` and `min()`, but not `<=`. Without `__eq__`, an object equals only itself.'
