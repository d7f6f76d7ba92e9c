id: math-comb
kind: function
topic: Numbers
name: comb
owner: math
signature: math.comb(total, chosen)
summary: Counts the ways to choose some things when order doesn't matter.
parameters:
  total: How many there are to choose from.
  chosen: How many are chosen.
example:
  code: |
    import math
    print(math.comb(5, 2), "handshakes")
  expectedOutput: 10 handshakes
relatedIds: [math-factorial, itertools-combinations]
aliases: [COMBIN, n choose k, binomial coefficient, lottery odds]
