id: super
items:
  - id: night-rate
    format: fill-gaps
    body: A night fare is the usual fare plus 3.
    code: |
      class Fare:
          def get_cost(self):
              return 5
      class Night(Fare):
          def get_cost(self):
              cost = ____.____()
              return cost + 3
      print(Night().get_cost())
    answer: [super(), get_cost]
    distractors: [self, super, __init__]
    expectedOutput: '8'
    explanation: '`super()` reaches the parent''s version. `self.get_cost()` would call this same method over and over.'

  - id: parent-sets-up-first
    format: order-lines
    body: A gold card starts with the usual points, doubled.
    leadingCode: |
      class Card:
          def __init__(self):
              self.points = 10
      class Gold(Card):
    code: |2
          def __init__(self):
              super().__init__()
              self.points *= 2
    trailingCode: |
      print(Gold().points)
    expectedOutput: '20'
    explanation: The parent's `__init__` creates `points`, so it has to run before the subclass can change them.

  - id: title-not-passed-up
    format: select-line
    body: A comic should let its parent store the title.
    code: |
      class Book:
          def __init__(self, title):
              self.title = title
      class Comic(Book):
          def __init__(self, title):
              super().__init__()
              self.pages = 32
      print(Comic("Zap").title)
    expectedOutput: Zap
    actualOutput: TypeError
    corrections:
      - {line: 6, code: '        super().__init__(title)'}
    explanation: '`super()` passes `self` along for you, but nothing else. The parent still needs its other arguments.'

  - id: fees-up-the-chain
    format: match-pairs
    code: |
      class Car:
          def get_fee(self, days):
              return days * 4
      class Van(Car):
          def get_fee(self, days):
              fee = super().get_fee(1)
              return fee + days
    pairs:
      - [Car().get_fee(2), '8']
      - [Van().get_fee(2), '6']
      - [Van().get_fee(0), '4']
    explanation: '`super()` runs the parent''s method with the arguments that you give it. A van pays a car''s fee for one day, plus 1 for each of its own days.'
