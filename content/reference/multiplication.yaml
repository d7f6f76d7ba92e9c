id: multiplication
kind: operator
topic: Numbers
name: '*'
signature: a * b
summary: Multiplies numbers, or repeats a string or list.
example:
  code: |
    print(6 * 7)
    print("ha" * 3)
    print([0] * 4)
  expectedOutput: |
    42
    hahaha
    [0, 0, 0, 0]
mistake: '`"3" * 2` is `"33"`. Convert text with `int()` first.'
relatedIds: [division, power, multiply-and-assign]
stepId: numbers-and-arithmetic/four-operators
aliases: [times, multiply, multiplication, repeat a string, REPT, asterisk, star]
