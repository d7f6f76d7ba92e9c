id: math-floor
kind: function
topic: Numbers
name: floor
owner: math
signature: math.floor(number)
summary: Rounds down to a whole number.
parameters:
  number: The number to round.
example:
  code: |
    import math
    print(math.floor(7.9))
    print(math.floor(-7.1))
  expectedOutput: |
    7
    -8
relatedIds: [math-ceil, math-trunc, floor-division]
stepId: math-and-statistics/up-or-down
aliases: [round down, ROUNDDOWN]
