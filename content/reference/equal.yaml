id: equal
kind: operator
topic: Conditions
name: ==
signature: a == b
summary: Asks whether two values are equal.
example:
  code: |
    print(2 + 3 == 5)
    print("Tea" == "tea")
    print("5" == 5)
  expectedOutput: |
    True
    False
    False
mistake: One `=` stores a value. It takes two to compare.
relatedIds: [not-equal, assignment, is]
stepId: comparisons/six-operators
aliases: [equals, ===, same as, equality, compare strings, double equals, comparison, strcmp, EXACT]
concepts: ['syntax:comparison']
