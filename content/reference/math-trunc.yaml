id: math-trunc
kind: function
topic: Numbers
name: trunc
owner: math
signature: math.trunc(number)
summary: Drops the decimal part of a number.
parameters:
  number: The number to shorten.
example:
  code: |
    import math
    print(math.trunc(7.9))
    print(math.trunc(-7.9))
  expectedOutput: |
    7
    -7
relatedIds: [math-floor, int]
aliases: [truncate, cut off decimals, round towards zero]
