id: dunder-lt
kind: syntax
topic: Classes
name: __lt__
signature: 'def __lt__(self, other):'
summary: Decides what `<` means for your objects, so that they can be sorted.
example:
  code: |
    class Seat:
        def __init__(self, row):
            self.row = row
        def __lt__(self, other):
            return self.row < other.row

    print(Seat(4) < Seat(9))
  expectedOutput: 'True'
relatedIds: [dunder-eq, sorted, functools-total-ordering]
stepId: equality-and-ordering/less-than
aliases: [compareTo, Comparable, sortable objects, order objects]
