id: math-pi
kind: attribute
topic: Numbers
name: pi
owner: math
signature: math.pi
summary: 'A circle''s circumference divided by its diameter: about 3.14159.'
example:
  code: |
    import math
    radius = 5
    print(round(math.pi * radius ** 2))
  expectedOutput: '79'
mistake: It is a value, so it takes no brackets.
relatedIds: [math-tau, math-radians]
stepId: import/whole-module
aliases: [π, '3.14', area of a circle, circumference, M_PI]
