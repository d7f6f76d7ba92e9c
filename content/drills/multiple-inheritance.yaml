id: multiple-inheritance
items:
  - id: spork-shape
    format: fill-gaps
    body: Give the spork both parents, and the job of a spoon.
    code: |
      class Fork:
          job, prongs = "stab", 3
      class Spoon:
          job = "scoop"
      class Spork(____, ____):
          pass
      print(Spork.job, Spork.prongs)
    answer: [Spoon, Fork]
    distractors: [object]
    expectedOutput: scoop 3
    explanation: When two parents have the same attribute, the one listed first wins.

  - id: mixin-then-main
    format: order-lines
    body: Make the mixin knock before the door opens.
    leadingCode: |
      class Door:
          def use(self):
              print("Open")
      class Polite:
    code: |2
          def use(self):
              print("Knock")
              super().use()
      class Office(Polite, Door):
    trailingCode: |2
          pass
      print("Arrive")
      Office().use()
    expectedOutput: |
      Arrive
      Knock
      Open
    explanation: The mixin does its part, then `super()` passes the call to the next class in the order.

  - id: mixin-listed-last
    format: select-line
    body: A sale item should use the discount of `Sale`.
    code: |
      class Item:
          off = 0
      class Sale:
          off = 20
      class Coat(Item, Sale):
          pass
      print(Item.off, Coat.off)
    expectedOutput: 0 20
    actualOutput: 0 0
    corrections:
      - { line: 5, code: 'class Coat(Sale, Item):' }
      - { line: 6, code: '    off = Sale.off' }
    explanation: Parents are searched from left to right, so a mixin that overrides something must come first.

  - id: left-parent-first
    format: match-pairs
    code: |
      class A:
          x, y = 1, 2
      class B:
          x, z = 3, 4
      class C(B, A):
          z = 5
    pairs:
      - [C.x, '3']
      - [C.y, '2']
      - [C.z, '5']
      - [A.x, '1']
    explanation: Python looks in the class itself, then in each parent from left to right.
