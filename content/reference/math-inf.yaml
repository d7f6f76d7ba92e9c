id: math-inf
kind: attribute
topic: Numbers
name: inf
owner: math
signature: math.inf
summary: 'Infinity: a float that is larger than every other number.'
example:
  code: |
    import math
    best = math.inf
    for price in [7, 4, 9]:
        best = min(best, price)
    print(best)
  expectedOutput: '4'
relatedIds: [min, float]
aliases: [infinity, POSITIVE_INFINITY, larger than any number]
