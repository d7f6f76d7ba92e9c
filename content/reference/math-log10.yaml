id: math-log10
kind: function
topic: Numbers
name: log10
owner: math
signature: math.log10(number)
summary: Gives the power of 10 that makes a number.
parameters:
  number: A number above zero.
example:
  code: |
    import math
    print(math.log10(1000))
  expectedOutput: '3.0'
relatedIds: [math-log, math-log2]
aliases: [base 10 logarithm, order of magnitude]
