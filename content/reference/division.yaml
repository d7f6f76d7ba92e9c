id: division
kind: operator
topic: Numbers
name: /
signature: a / b
summary: Divides one number by another.
example:
  code: |
    print(7 / 2)
    print(8 / 2)
  expectedOutput: |
    3.5
    4.0
mistake: Even `8 / 2` gives a float, `4.0`. Use `//` for a whole number.
relatedIds: [floor-division, modulo, zero-division-error]
stepId: numbers-and-arithmetic/four-operators
aliases: [divide, division, divided by, share, slash, percentage]
