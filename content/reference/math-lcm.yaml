id: math-lcm
kind: function
topic: Numbers
name: lcm
owner: math
signature: math.lcm(*numbers)
summary: Gives the lowest common multiple of some whole numbers.
parameters:
  '*numbers': Whole numbers, with commas between.
example:
  code: |
    import math
    print(math.lcm(12, 18))
  expectedOutput: '36'
relatedIds: [math-gcd]
aliases: [lowest common multiple, least common multiple]
