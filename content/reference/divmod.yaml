id: divmod
kind: builtin
topic: Numbers
name: divmod
signature: divmod(number, divisor)
summary: Divides, and gives both the whole part and the remainder.
parameters:
  number: The number to divide.
  divisor: What to divide it by.
example:
  code: |
    hours, minutes = divmod(135, 60)
    print(hours, "h", minutes, "min")
  expectedOutput: 2 h 15 min
relatedIds: [floor-division, modulo]
stepId: unpacking/unpack-a-result
aliases: [quotient and remainder, minutes to hours, divide with remainder]
