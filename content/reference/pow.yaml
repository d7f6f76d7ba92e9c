id: pow
kind: builtin
topic: Numbers
name: pow
signature: pow(base, exp)
summary: Raises a number to a power, as `**` does.
parameters:
  base: The number to raise.
  exp: The power.
example:
  code: |
    print(pow(2, 8))
    print(pow(9, 0.5))
  expectedOutput: |
    256
    3.0
relatedIds: [power]
aliases: [raise to a power, exponent function, POWER]
