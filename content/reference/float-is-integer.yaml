id: float-is-integer
kind: method
topic: Numbers
name: is_integer
owner: float
signature: number.is_integer()
summary: Asks whether a float is a whole number.
example:
  code: |
    print((8 / 2).is_integer())
    print((7 / 2).is_integer())
  expectedOutput: |
    True
    False
relatedIds: [float, int]
aliases: [is a whole number, Number.isInteger, has no decimals]
