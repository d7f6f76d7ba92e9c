id: abs
kind: builtin
topic: Numbers
name: abs
signature: abs(number)
summary: Gives the size of a number, without its minus sign.
parameters:
  number: Any number.
example:
  code: |
    print(abs(-7))
    print(abs(12 - 20))
  expectedOutput: |
    7
    8
relatedIds: [subtraction, round]
stepId: min-max-abs/distance-between
aliases: [absolute value, Math.abs, make positive, remove minus sign, distance between numbers, magnitude]
