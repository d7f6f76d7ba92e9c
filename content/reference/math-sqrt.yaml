id: math-sqrt
kind: function
topic: Numbers
name: sqrt
owner: math
signature: math.sqrt(number)
summary: Gives the square root of a number, as a float.
parameters:
  number: Zero or more. A negative number raises a `ValueError`.
example:
  code: |
    import math
    print(math.sqrt(81))
  expectedOutput: '9.0'
relatedIds: [math-isqrt, power, math-hypot]
stepId: import/whole-module
aliases: [square root, root, √]
