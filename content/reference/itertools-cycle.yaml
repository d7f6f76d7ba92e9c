id: itertools-cycle
kind: function
topic: Algorithms
name: cycle
owner: itertools
signature: cycle(items)
summary: Goes through items again and again, without ever stopping.
parameters:
  items: The items to repeat.
example:
  code: |
    from itertools import cycle
    turns = cycle(["X", "O"])
    for _ in range(3):
        print(next(turns))
  expectedOutput: |
    X
    O
    X
relatedIds: [itertools-count, zip]
aliases: [repeat forever, alternate, go round and round]
