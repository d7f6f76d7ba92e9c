id: math-tan
kind: function
topic: Numbers
name: tan
owner: math
signature: math.tan(angle)
summary: Gives the tangent of an angle.
parameters:
  angle: The angle, in radians.
example:
  code: |
    import math
    angle = math.radians(45)
    print(round(math.tan(angle), 2))
  expectedOutput: '1.0'
mistake: It does not take degrees. Convert them with `math.radians()`.
relatedIds: [math-sin, math-cos, math-radians]
aliases: [tangent, slope, trigonometry]
