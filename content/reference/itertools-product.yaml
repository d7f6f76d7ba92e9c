id: itertools-product
kind: function
topic: Algorithms
name: product
owner: itertools
signature: product(*collections, repeat=1)
summary: Gives every way to take one item from each collection.
parameters:
  '*collections': The collections to take from.
  repeat=1: How many times to use them.
example:
  code: |
    from itertools import product
    for seat in product("AB", [1, 2]):
        print(seat)
  expectedOutput: |
    ('A', 1)
    ('A', 2)
    ('B', 1)
    ('B', 2)
relatedIds: [itertools-combinations, nested-loop]
stepId: itertools/permutations-and-product
aliases: [Cartesian product, every combination of two lists, cross join]
