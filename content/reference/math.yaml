id: math
kind: module
topic: Numbers
name: math
signature: import math
summary: Square roots, rounding up and down, angles and other maths.
example:
  code: |
    import math
    print(math.sqrt(49))
    print(math.ceil(2.1))
  expectedOutput: |
    7.0
    3
mistake: It is `math`, with no s.
relatedIds: [math-sqrt, math-ceil, math-floor, math-pi, math-isclose]
stepId: import/whole-module
aliases: [maths, mathematics, math.h, scientific calculator, trigonometry]
