id: math-pow
kind: function
topic: Numbers
name: pow
owner: math
signature: math.pow(base, exponent)
summary: Raises a number to a power, always giving a float.
parameters:
  base: The number to raise.
  exponent: The power.
example:
  code: |
    import math
    print(math.pow(2, 8))
  expectedOutput: '256.0'
relatedIds: [power, pow]
aliases: [Math.pow, power as a float]
