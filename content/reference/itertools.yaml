id: itertools
kind: module
topic: Algorithms
name: itertools
signature: import itertools
summary: Ready-made loops that pair, group and combine items.
example:
  code: |
    from itertools import pairwise
    print(list(pairwise([1, 2, 3])))
  expectedOutput: '[(1, 2), (2, 3)]'
mistake: Its tools give iterators, not lists, and those from `count()` and `cycle()` never end.
relatedIds: [itertools-product, itertools-combinations, itertools-groupby, itertools-accumulate, itertools-pairwise]
stepId: itertools/combinations
aliases: [iterator tools, combinatorics, looping helpers]
