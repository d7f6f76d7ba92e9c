id: fractions-fraction
kind: class
topic: Numbers
name: Fraction
owner: fractions
signature: Fraction(numerator=0, denominator=None)
summary: An exact fraction, kept in its lowest terms.
parameters:
  numerator=0: The top number, or text such as `"3/4"`.
  denominator=None: The bottom number.
example:
  code: |
    from fractions import Fraction
    print(Fraction(6, 8))
    print(Fraction("1/2") + 1)
  expectedOutput: |
    3/4
    3/2
relatedIds: [decimal-decimal, math-gcd]
aliases: [ratio, simplify a fraction, rational, lowest terms]
