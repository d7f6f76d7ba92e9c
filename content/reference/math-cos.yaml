id: math-cos
kind: function
topic: Numbers
name: cos
owner: math
signature: math.cos(angle)
summary: Gives the cosine of an angle.
parameters:
  angle: The angle, in radians.
example:
  code: |
    import math
    angle = math.radians(60)
    print(round(math.cos(angle), 2))
  expectedOutput: '0.5'
mistake: It does not take degrees. Convert them with `math.radians()`.
relatedIds: [math-sin, math-tan, math-radians]
aliases: [cosine, trigonometry]
