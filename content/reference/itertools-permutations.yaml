id: itertools-permutations
kind: function
topic: Algorithms
name: permutations
owner: itertools
signature: permutations(items, r=None)
summary: Gives every order in which items can be arranged.
parameters:
  items: What to arrange.
  r=None: How many to use each time. Leave it out for all.
example:
  code: |
    from itertools import permutations
    for order in permutations("ABC", 2):
        print("".join(order), end=" ")
  expectedOutput: AB AC BA BC CA CB
mistake: 'The count grows very fast: ten items have over three million orders.'
relatedIds: [itertools-combinations, math-factorial]
stepId: itertools/permutations-and-product
aliases: [all orders, arrangements, anagrams]
