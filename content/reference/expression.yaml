id: expression
kind: term
topic: Variables and types
name: expression
summary: A piece of code that works out to a value.
example:
  code: |
    print(3 * 14)
    print(len("tea") > 2)
  expectedOutput: |
    42
    True
relatedIds: [statement, precedence]
stepId: numbers-and-arithmetic/day-out
aliases: [formula, calculation, evaluate, value]
