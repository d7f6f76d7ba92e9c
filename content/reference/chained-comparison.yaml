id: chained-comparison
kind: syntax
topic: Conditions
name: chained comparison
signature: low <= value <= high
summary: Asks whether a value lies between two others.
example:
  code: |
    temperature = 21
    print(18 <= temperature <= 24)
  expectedOutput: 'True'
relatedIds: [less-or-equal, and]
stepId: comparisons/between-two-values
aliases: [between two numbers, within a range, in between, inside limits]
