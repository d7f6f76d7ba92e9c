id: class-and-static-methods
items:
  - id: timer-from-hours
    format: fill-gaps
    body: Build a timer from a number of hours.
    code: |
      class Timer:
          def __init__(self, minutes):
              self.minutes = minutes
          ____
          def from_hours(cls, hours):
              return ____(hours * 60)
      print(Timer.from_hours(2).minutes)
    answer: ['@classmethod', cls]
    distractors: ['@staticmethod', self, '@property']
    expectedOutput: '120'
    explanation: A class method receives the class as `cls`, and calling `cls(...)` makes a new instance.

  - id: static-postcode-helper
    format: order-lines
    body: Give the class a helper that needs no `self`.
    code: |
      class Post:
          @staticmethod
          def tidy_code(code):
              return code.upper()
    trailingCode: |
      print(Post().tidy_code("n1"))
    expectedOutput: N1
    explanation: The decorator goes directly above the `def`. It stops Python from passing the instance as a first argument.

  - id: number-not-an-instance
    format: select-line
    body: '`from_feet` should build a `Rope`.'
    code: |
      class Rope:
          def __init__(self, cm):
              self.cm = cm
          @classmethod
          def from_feet(cls, feet):
              return feet * 30
      rope = Rope.from_feet(2)
      print(rope.cm)
    expectedOutput: '60'
    actualOutput: AttributeError
    corrections:
      - {line: 6, code: '        return cls(feet * 30)'}
    explanation: The method returned a plain number. Passing that number to `cls()` is what makes a rope.

  - id: what-each-method-gets
    format: match-pairs
    code: |
      class Tax:
          rate = 20
          @classmethod
          def get_rate(cls):
              return cls.rate
          @staticmethod
          def add_fee(cost):
              return cost + 2
    pairs:
      - [Tax.get_rate(), '20']
      - [Tax.add_fee(20), '22']
      - [Tax().add_fee(5), '7']
      - [Tax.get_rate(5), TypeError]
    explanation: Python fills in `cls` for a class method, so `get_rate` has no room for more. A static method gets only what you pass, even through an instance.
