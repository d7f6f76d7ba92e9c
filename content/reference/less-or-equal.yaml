id: less-or-equal
kind: operator
topic: Conditions
name: <=
signature: a <= b
summary: Asks whether the left value is at most the right one.
example:
  code: |
    bag_kg = 23
    print(bag_kg <= 23)
  expectedOutput: 'True'
mistake: 'The `=` comes second: `<=`, never `=<`.'
relatedIds: [less-than, greater-or-equal, set-issubset]
stepId: comparisons/six-operators
aliases: [less than or equal to, at most, no more than, up to]
