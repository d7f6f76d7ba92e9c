id: math-degrees
kind: function
topic: Numbers
name: degrees
owner: math
signature: math.degrees(radians)
summary: Converts an angle from radians to degrees.
parameters:
  radians: The angle, in radians.
example:
  code: |
    import math
    print(math.degrees(math.pi / 2))
  expectedOutput: '90.0'
relatedIds: [math-radians, math-pi]
aliases: [radians to degrees, toDegrees]
