id: math-hypot
kind: function
topic: Numbers
name: hypot
owner: math
signature: math.hypot(*sides)
summary: Gives the longest side of a right-angled triangle.
parameters:
  '*sides': The lengths of the other sides.
example:
  code: |
    import math
    print(math.hypot(3, 4))
  expectedOutput: '5.0'
relatedIds: [math-sqrt]
aliases: [hypotenuse, Pythagoras, distance between points, diagonal]
