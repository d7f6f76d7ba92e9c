id: power
kind: operator
topic: Numbers
name: '**'
signature: a ** b
summary: Raises a number to a power.
example:
  code: |
    print(5 ** 2)
    print(2 ** 10)
  expectedOutput: |
    25
    1024
mistake: '`^` is not a power in Python: `5 ^ 2` is `7`.'
relatedIds: [math-sqrt, pow, precedence, multiplication]
stepId: powers-and-precedence/power-operator
aliases: [power, exponent, squared, cubed, to the power of, square a number, double star]
concepts: ['syntax:power']
