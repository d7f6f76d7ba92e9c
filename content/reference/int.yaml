id: int
kind: builtin
topic: Variables and types
name: int
signature: int(value, base=10)
summary: Makes a whole number from text or another number.
parameters:
  value: Text that holds a whole number, or a number whose decimals to drop.
  base=10: The number system of the text, such as 2 for binary.
example:
  code: |
    print(int("34") + 1)
    print(int(7.9))
    print(int("101", base=2))
  expectedOutput: |
    35
    7
    5
mistake: '`int("9.5")` raises a `ValueError`. Use `float()` for text with a decimal point.'
relatedIds: [float, str, round, value-error]
stepId: converting-types/string-to-int
aliases: [integer, whole number, string to number, convert text to a number, parseInt, atoi, cast, long, VALUE, drop decimals]
