id: greater-than
kind: operator
topic: Conditions
name: '>'
signature: a > b
summary: Asks whether the left value is larger than the right.
example:
  code: |
    speed = 34
    print(speed > 30)
    print(speed > 34)
  expectedOutput: |
    True
    False
relatedIds: [greater-or-equal, less-than]
stepId: comparisons/yes-or-no-questions
aliases: [greater than, more than, bigger than, above, over, exceeds]
