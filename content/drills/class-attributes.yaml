id: class-attributes
items:
  - id: later-for-every-shop
    format: fill-gaps
    body: Make every shop close at 8, except the kiosk, which closes at 4.
    code: |
      class Shop:
          closes = 6
      deli, kiosk = Shop(), Shop()
      ____.closes = 8
      ____.closes = 4
      print(Shop().closes, kiosk.closes)
    answer: [Shop, kiosk]
    distractors: [deli, self]
    expectedOutput: 8 4
    explanation: Assigning through the class changes the shared value. Assigning through an instance affects only that one.

  - id: follow-the-shared-rate
    format: order-lines
    body: Show the loan's rate before and after the bank raises it.
    leadingCode: |
      class Loan:
          rate = 3
    code: |
      loan = Loan()
      print("Was", loan.rate)
      Loan.rate = 5
      print("Now", loan.rate)
    expectedOutput: |
      Was 3
      Now 5
    explanation: The loan has no `rate` of its own, so each read finds whatever the class holds at that moment.

  - id: visitors-not-counted
    format: select-line
    body: '`Guest.count` should say how many guests have been made.'
    code: |
      class Guest:
          count = 0
          def __init__(self):
              self.count += 1
      party = [Guest(), Guest()]
      print(Guest.count)
    expectedOutput: '2'
    actualOutput: '0'
    corrections:
      - {line: 4, code: '        Guest.count += 1'}
    explanation: Assigning to `self.count` gives that one guest its own count. A shared count has to be changed through the class.

  - id: instance-hides-class
    format: match-pairs
    code: |
      class Pass:
          days = 7
      a, b = Pass(), Pass()
      a.days += 1
      Pass.days = 30
      b.zone = 2
    pairs:
      - [a.days, '8']
      - [b.days, '30']
      - [a.zone, AttributeError]
    explanation: '`a` got its own `days`, which hides the later change to the class. `b` still reads the class''s value, and only `b` has a `zone`.'
