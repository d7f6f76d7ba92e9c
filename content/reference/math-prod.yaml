id: math-prod
kind: function
topic: Numbers
name: prod
owner: math
signature: math.prod(numbers)
summary: Multiplies a collection of numbers together.
parameters:
  numbers: A list, or any other collection, of numbers.
example:
  code: |
    import math
    sides = [2, 3, 4]
    print(math.prod(sides))
  expectedOutput: '24'
relatedIds: [sum, math-factorial]
aliases: [PRODUCT, multiply a list, multiply all numbers]
