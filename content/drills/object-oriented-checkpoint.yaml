id: object-oriented-checkpoint
items:
  - id: signed-for-parcel
    format: fill-gaps
    body: A signed parcel costs 2 more than an ordinary one.
    code: |
      class Parcel:
          @property
          def cost(self):
              return 4
      class Signed(____):
          ____
          def cost(self):
              return ____.cost + 2
      print(Signed().cost)
    answer: [Parcel, '@property', super()]
    distractors: [self, '@staticmethod']
    expectedOutput: '6'
    explanation: An override of a property needs its own `@property`. `super()` reads the parent's, while `self.cost` would call itself.

  - id: count-the-tickets
    format: order-lines
    body: Number each new ticket, starting from 1.
    leadingCode: |
      class Ticket:
          sold = 0
    code: |2
          def __init__(self):
              Ticket.sold += 1
              self.number = Ticket.sold
      first, last = Ticket(), Ticket()
    trailingCode: |
      print(first.number, last.number)
    expectedOutput: 1 2
    explanation: The class keeps one shared count. Each ticket stores that count as its own number, once it has gone up.

  - id: one-basket-for-all
    format: select-line
    body: Each shopper should get an empty basket of their own.
    code: |
      class Basket:
          def __init__(self):
              Basket.items = []
      mine, yours = Basket(), Basket()
      mine.items.append("tea")
      print(mine.items, yours.items)
    expectedOutput: "['tea'] []"
    actualOutput: "['tea'] ['tea']"
    corrections:
      - { line: 3, code: '        self.items = []' }
    explanation: A list stored on the class is shared by every instance. Store it on `self` to give each its own.

  - id: ask-the-shelf
    format: match-pairs
    code: |
      class Shelf:
          books = ["Emma", "Kim"]
          def __len__(self):
              return len(self.books)
      class Box(Shelf):
          books = ["Ivanhoe"]
    pairs:
      - [len(Shelf()), '2']
      - [len(Box()), '1']
      - ['Box() == Box()', 'False']
      - ['Box()[0]', TypeError]
    explanation: A box inherits `__len__`, which finds the box's own `books`. Equal contents would need `__eq__`, and square brackets `__getitem__`.
