id: itertools-chain
kind: function
topic: Algorithms
name: chain
owner: itertools
signature: chain(*collections)
summary: Goes through several collections as if they were one.
parameters:
  '*collections': The collections, in order.
example:
  code: |
    from itertools import chain
    weeks = [[1, 2], [3], [4, 5]]
    print(list(chain(*weeks)))
  expectedOutput: '[1, 2, 3, 4, 5]'
relatedIds: [list-extend, yield-from]
aliases: [flatten a list, flat, one after another, join iterables]
