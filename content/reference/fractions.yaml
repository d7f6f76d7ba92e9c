id: fractions
kind: module
topic: Numbers
name: fractions
signature: import fractions
summary: Exact sums with fractions, such as a third.
example:
  code: |
    from fractions import Fraction
    print(Fraction(1, 3) * 2)
  expectedOutput: 2/3
relatedIds: [fractions-fraction, decimal]
aliases: [rational numbers, exact thirds]
