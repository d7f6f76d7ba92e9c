id: math-isqrt
kind: function
topic: Numbers
name: isqrt
owner: math
signature: math.isqrt(number)
summary: Gives a square root, rounded down to a whole number.
parameters:
  number: A whole number, zero or more.
example:
  code: |
    import math
    print(math.isqrt(50))
  expectedOutput: '7'
relatedIds: [math-sqrt]
aliases: [integer square root, perfect square]
