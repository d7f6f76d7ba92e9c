id: dunder-eq
kind: syntax
topic: Classes
name: __eq__
signature: 'def __eq__(self, other):'
summary: Decides what `==` means for your objects.
example:
  code: |
    class Seat:
        def __init__(self, row):
            self.row = row
        def __eq__(self, other):
            return self.row == other.row

    print(Seat(4) == Seat(4))
  expectedOutput: 'True'
mistake: Once it is defined, the objects cannot go in a set unless you also define `__hash__`.
relatedIds: [equal, dunder-lt, not-implemented]
stepId: equality-and-ordering/first-eq
aliases: [equals method, compare two objects, object equality]
