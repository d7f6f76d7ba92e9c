id: itertools-count
kind: function
topic: Algorithms
name: count
owner: itertools
signature: count(start=0, step=1)
summary: Counts on from a number without ever stopping.
parameters:
  start=0: The first number.
  step=1: How far to move each time.
example:
  code: |
    from itertools import count
    tickets = count(101)
    print(next(tickets), next(tickets))
  expectedOutput: 101 102
mistake: It has no end, so leave the loop with `break` and never pass it to `list()`.
relatedIds: [range, itertools-islice, itertools-cycle]
aliases: [count forever, endless counter, infinite range]
