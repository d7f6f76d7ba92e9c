id: math-factorial
kind: function
topic: Numbers
name: factorial
owner: math
signature: math.factorial(number)
summary: Multiplies all the whole numbers from 1 up to a number.
parameters:
  number: A whole number, zero or more.
example:
  code: |
    import math
    print(math.factorial(4))
  expectedOutput: '24'
relatedIds: [math-comb, itertools-permutations]
aliases: [FACT, n!, number of arrangements]
