id: math-exp
kind: function
topic: Numbers
name: exp
owner: math
signature: math.exp(power)
summary: Raises the number e, about 2.718, to a power.
parameters:
  power: The power.
example:
  code: |
    import math
    print(round(math.exp(1), 3))
  expectedOutput: '2.718'
relatedIds: [math-log, power]
aliases: [exponential, e to the power, Euler's number]
