id: greater-or-equal
kind: operator
topic: Conditions
name: '>='
signature: a >= b
summary: Asks whether the left value is at least the right one.
example:
  code: |
    age = 18
    print(age >= 18)
  expectedOutput: 'True'
mistake: 'The `=` comes second: `>=`, never `=>`.'
relatedIds: [greater-than, less-or-equal]
stepId: comparisons/six-operators
aliases: [greater than or equal to, at least, no less than, or more]
