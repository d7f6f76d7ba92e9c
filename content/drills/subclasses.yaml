id: subclasses
items:
  - id: nurse-is-staff
    format: fill-gaps
    body: A nurse is a member of staff, and gets the same leave.
    code: |
      class Staff:
          leave = 25
      class ____(____):
          pass
      print(Nurse().leave)
    answer: [Nurse, Staff]
    distractors: [self, leave]
    expectedOutput: '25'
    explanation: The new class comes first, with its parent in brackets. It inherits everything that the parent has.

  - id: parents-come-first
    format: order-lines
    body: An oak is a tree, and a tree is a plant.
    code: |
      class Plant:
          needs = "light"
      class Tree(Plant):
          trunks = 1
    trailingCode: |
      class Oak(Tree):
          pass
      print(Plant.needs, Oak.trunks)
    expectedOutput: light 1
    explanation: A parent must be defined before its subclass. Attributes pass down to subclasses, never up to the parent.

  - id: parent-left-out
    format: select-line
    body: A kayak is a boat, so it should be able to use a boat's methods.
    code: |
      class Boat:
          def get_advice(self):
              return "Wear a vest"
      class Kayak:
          seats = 1
      print(Kayak().get_advice())
    expectedOutput: Wear a vest
    actualOutput: AttributeError
    corrections:
      - {line: 4, code: 'class Kayak(Boat):'}
    explanation: A class inherits only when its parent is named in brackets.

  - id: down-but-not-up
    format: match-pairs
    code: |
      class Room:
          doors = 1
      class Den(Room):
          desks = 2
    pairs:
      - [Den().doors, '1']
      - [Den().desks, '2']
      - [Room().desks, AttributeError]
    explanation: A subclass has its own attributes and its parent's. The parent gains nothing from the subclass.
