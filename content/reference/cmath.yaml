id: cmath
kind: module
topic: Numbers
name: cmath
signature: import cmath
summary: Maths functions for complex numbers.
example:
  code: |
    import cmath
    print(cmath.sqrt(-4))
  expectedOutput: 2j
relatedIds: [complex, math]
aliases: [complex maths, square root of a negative number]
