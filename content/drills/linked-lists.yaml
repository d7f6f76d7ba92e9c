id: linked-lists
items:
  - id: last-carriage
    format: fill-gaps
    body: Walk to the last carriage of the train.
    code: |
      class Car:
          def __init__(self, load, next):
              self.load = load
              self.next = next
      car = Car("oil", Car("ore", None))
      while ____ is not None:
          car = ____
      print(car.load)
    answer: [car.next, car.next]
    distractors: [car, car.load]
    expectedOutput: ore
    explanation: Testing `car.next` stops the loop on the last node. Testing `car` would walk right off the end.

  - id: new-front-carriage
    format: order-lines
    body: Put a new carriage at the front, then print the first two loads.
    leadingCode: |
      class Car:
          def __init__(self, load, next):
              self.load = load
              self.next = next
    code: |
      head = Car("ore", None)
      new = Car("oil", head)
      head = new
      print(head.load, head.next.load)
    expectedOutput: oil ore
    explanation: Link the new node to the old head before you move `head`, or the rest of the chain is lost.

  - id: uncouple-the-middle
    format: select-line
    body: This should unlink the middle carriage.
    code: |
      class Car:
          def __init__(self, load, next):
              self.load = load
              self.next = next
      a = Car(1, Car(5, Car(9, None)))
      a = a.next
      print(a.load, a.next.load)
    expectedOutput: 1 9
    actualOutput: 5 9
    corrections:
      - { line: 6, code: a.next = a.next.next }
    explanation: Assigning to `a` only moves a name along the chain. To remove a node, change the link that leads to it.

  - id: follow-the-couplings
    format: match-pairs
    code: |
      class Car:
          def __init__(self, load, next):
              self.load = load
              self.next = next
      a = Car(4, Car(9, None))
      b = a.next
    pairs:
      - [a.load, '4']
      - [b.load, '9']
      - [b.next is None, 'True']
      - [b.next.load, AttributeError]
    explanation: Each `.next` moves one node along. The last link is `None`, which has no attributes of a node.
