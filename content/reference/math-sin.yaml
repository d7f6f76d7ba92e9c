id: math-sin
kind: function
topic: Numbers
name: sin
owner: math
signature: math.sin(angle)
summary: Gives the sine of an angle.
parameters:
  angle: The angle, in radians.
example:
  code: |
    import math
    angle = math.radians(30)
    print(round(math.sin(angle), 2))
  expectedOutput: '0.5'
mistake: It does not take degrees. Convert them with `math.radians()`.
relatedIds: [math-cos, math-tan, math-radians]
stepId: travel-poster-hills/a-smooth-wave
aliases: [sine, wave, trigonometry]
