id: math-log2
kind: function
topic: Numbers
name: log2
owner: math
signature: math.log2(number)
summary: Gives the power of 2 that makes a number.
parameters:
  number: A number above zero.
example:
  code: |
    import math
    teams = 16
    print(math.log2(teams), "rounds")
  expectedOutput: 4.0 rounds
relatedIds: [math-log, binary-search]
aliases: [base 2 logarithm, how many halvings]
