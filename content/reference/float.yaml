id: float
kind: builtin
topic: Variables and types
name: float
signature: float(value)
summary: Makes a number with a decimal point from text or another number.
parameters:
  value: Text such as `"4.5"`, or a number.
example:
  code: |
    print(float("4.5") * 2)
    print(float(3))
  expectedOutput: |
    9.0
    3.0
mistake: Most decimals are stored with a tiny error, so `0.1 + 0.2` is `0.30000000000000004`.
relatedIds: [int, round, decimal-decimal]
stepId: converting-types/string-to-float
aliases: [decimal number, double, parseFloat, atof, string to decimal, floating point, real number]
