id: math-fabs
kind: function
topic: Numbers
name: fabs
owner: math
signature: math.fabs(number)
summary: Gives the size of a number without its sign, as a float.
parameters:
  number: Any whole number or float.
example:
  code: |
    import math
    print(math.fabs(-7))
  expectedOutput: '7.0'
relatedIds: [abs]
aliases: [absolute value as a float]
