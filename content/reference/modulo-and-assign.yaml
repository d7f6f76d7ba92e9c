id: modulo-and-assign
kind: operator
topic: Variables and types
name: '%='
signature: name %= value
summary: Replaces a variable with its remainder after dividing.
example:
  code: |
    hour = 27
    hour %= 24
    print(hour)
  expectedOutput: |
    3
relatedIds: [modulo, floor-divide-and-assign, augmented-assignment]
