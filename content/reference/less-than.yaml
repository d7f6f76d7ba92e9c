id: less-than
kind: operator
topic: Conditions
name: <
signature: a < b
summary: Asks whether the left value is smaller than the right.
example:
  code: |
    print(3 < 5)
    print(5 < 5)
    print("apple" < "pear")
  expectedOutput: |
    True
    False
    True
mistake: Text is compared character by character, so `"10" < "9"` is true. Convert to numbers first.
relatedIds: [less-or-equal, greater-than, chained-comparison]
stepId: comparisons/six-operators
aliases: [less than, smaller than, below, under, fewer, comes before]
