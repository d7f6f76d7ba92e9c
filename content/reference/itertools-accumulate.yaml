id: itertools-accumulate
kind: function
topic: Algorithms
name: accumulate
owner: itertools
signature: accumulate(items, func=None, initial=None)
summary: Hands out the running total after each item.
parameters:
  items: The numbers to add up.
  func=None: A function to use instead of adding, such as `max`.
  initial=None: A value to start from, which is handed out first.
example:
  code: |
    from itertools import accumulate
    print(list(accumulate([5, 10, 20])))
  expectedOutput: '[5, 15, 35]'
relatedIds: [sum, functools-reduce]
stepId: itertools/more-loops
aliases: [running total, cumulative sum, prefix sums, scan]
