id: itertools-pairwise
kind: function
topic: Algorithms
name: pairwise
owner: itertools
signature: pairwise(items)
summary: Pairs each item with the one after it.
parameters:
  items: The items to pair.
example:
  code: |
    from itertools import pairwise
    for old, new in pairwise([3, 8, 6]):
        print(new - old)
  expectedOutput: |
    5
    -2
relatedIds: [zip, itertools-accumulate]
stepId: itertools/more-loops
aliases: [neighbouring pairs, consecutive items, compare with the previous item, sliding window]
