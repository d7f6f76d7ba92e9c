id: properties
items:
  - id: area-of-a-rug
    format: fill-gaps
    body: Make `area` readable without brackets.
    code: |
      class Rug:
          side = 3
          ____
          def area(self):
              return ____ ** 2
      print(Rug().area)
    answer: ['@property', self.side]
    distractors: [property, side, '@area.setter']
    expectedOutput: '9'
    explanation: '`@property` runs the method whenever the attribute is read. Inside it, the data still comes from `self`.'

  - id: read-after-the-change
    format: order-lines
    body: Work out the bill for three nights.
    leadingCode: |
      class Stay:
          nights = 1
          @property
          def cost(self):
              return self.nights * 50
    code: |
      stay = Stay()
      stay.nights = 3
      bill = stay.cost
      print(bill)
    expectedOutput: '150'
    explanation: A property is worked out when you read it. The number saved in `bill` won't follow later changes.

  - id: property-calls-itself
    format: select-line
    body: The property should give the name that is stored in `_name`.
    code: |
      class User:
          def __init__(self, name):
              self._name = name
          @property
          def name(self):
              return self.name
      print(User("Ida").name)
    expectedOutput: Ida
    actualOutput: RecursionError
    corrections:
      - {line: 6, code: '        return self._name'}
    explanation: Reading `self.name` runs the property again, and again. The stored value is in `self._name`.

  - id: eggs-follow-boxes
    format: match-pairs
    code: |
      class Order:
          boxes = 1
          @property
          def eggs(self):
              return self.boxes * 6
      big = Order()
      big.boxes = 4
    pairs:
      - [big.eggs, '24']
      - [Order().eggs, '6']
      - [big.eggs(), TypeError]
    explanation: A property uses the object's current data. It has already given you a number, so brackets would try to call that number.
