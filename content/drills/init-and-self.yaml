id: init-and-self
items:
  - id: set-up-a-cake
    format: fill-gaps
    body: Store the flavour when a cake is made.
    code: |
      class Cake:
          def ____(self, flavour):
              ____ = ____
      print(Cake("lemon").flavour)
    answer: [__init__, self.flavour, flavour]
    distractors: [_init_, self]
    expectedOutput: lemon
    explanation: Python runs `__init__` for each new instance. Assigning to `self.flavour` keeps the argument on that object.

  - id: tidy-then-store
    format: order-lines
    body: Store the code in capitals.
    code: |
      class Coupon:
          def __init__(self, code):
              code = code.upper()
              self.code = code
    trailingCode: |
      print(Coupon("may5").code)
    expectedOutput: MAY5
    explanation: The attribute gets the value that the parameter has at that moment, so tidy it first.

  - id: floor-not-stored
    format: select-line
    body: Every new lift should start on floor 0.
    code: |
      class Lift:
          def __init__(self, name):
              self.name = name
              floor = 0
      lift = Lift("East")
      print(lift.name, lift.floor)
    expectedOutput: East 0
    actualOutput: AttributeError
    corrections:
      - {line: 4, code: '        self.floor = 0'}
    explanation: Without `self.`, `floor` is a local variable, and it vanishes when `__init__` ends.

  - id: table-arguments
    format: match-pairs
    code: |
      class Table:
          def __init__(self, seats=4):
              self.free = seats - 1
    pairs:
      - [Table().free, '3']
      - [Table(3).free, '2']
      - [Table(3).seats, AttributeError]
      - ['Table(3, 2).free', TypeError]
    explanation: Python supplies `self`, so there is room for just one argument. A parameter becomes an attribute only if you store it.
