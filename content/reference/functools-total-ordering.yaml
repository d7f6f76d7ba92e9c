id: functools-total-ordering
kind: function
topic: Classes
name: total_ordering
owner: functools
signature: '@total_ordering'
summary: Works out a class's other comparisons from `__lt__` and `__eq__`.
example:
  code: |
    from functools import total_ordering
    @total_ordering
    class Seat:
        def __init__(self, row):
            self.row = row
        def __lt__(self, other):
            return self.row < other.row
    print(Seat(9) >= Seat(4))
  expectedOutput: 'True'
relatedIds: [dunder-lt, dunder-eq]
aliases: [all comparison operators, fill in comparisons]
