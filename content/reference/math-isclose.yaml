id: math-isclose
kind: function
topic: Numbers
name: isclose
owner: math
signature: math.isclose(a, b, rel_tol=1e-09, abs_tol=0.0)
summary: Asks whether two numbers are as good as equal.
parameters:
  a: One number.
  b: The other.
  rel_tol=1e-09: The gap allowed, as a share of the larger number.
  abs_tol=0.0: The gap allowed, as a plain amount. Set it to compare with zero.
example:
  code: |
    import math
    total = 0.1 + 0.2
    print(total == 0.3)
    print(math.isclose(total, 0.3))
  expectedOutput: |
    False
    True
relatedIds: [float, equal]
stepId: math-and-statistics/close-enough
aliases: [compare floats, approximately equal, nearly equal, tolerance, epsilon]
