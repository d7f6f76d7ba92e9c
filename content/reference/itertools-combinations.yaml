id: itertools-combinations
kind: function
topic: Algorithms
name: combinations
owner: itertools
signature: combinations(items, r)
summary: Gives every way to choose some items when order doesn't matter.
parameters:
  items: What to choose from.
  r: How many to choose each time.
example:
  code: |
    from itertools import combinations
    for pair in combinations("ABC", 2):
        print(pair)
  expectedOutput: |
    ('A', 'B')
    ('A', 'C')
    ('B', 'C')
relatedIds: [itertools-permutations, itertools-product, math-comb]
stepId: itertools/combinations
aliases: [all pairs, subsets, choose from, round robin]
