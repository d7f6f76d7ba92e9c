id: math-radians
kind: function
topic: Numbers
name: radians
owner: math
signature: math.radians(degrees)
summary: Converts an angle from degrees to radians.
parameters:
  degrees: The angle, in degrees.
example:
  code: |
    import math
    print(math.radians(180))
  expectedOutput: '3.141592653589793'
relatedIds: [math-degrees, math-sin]
aliases: [degrees to radians, toRadians]
