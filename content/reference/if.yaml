id: if
kind: keyword
topic: Conditions
name: if
signature: 'if condition:'
summary: Runs a block of code only when a condition is true.
example:
  code: |
    battery = 12
    if battery < 20:
        print("Time to charge")
  expectedOutput: Time to charge
mistake: The line ends with a colon, and it compares with `==`, not `=`.
relatedIds: [else, elif, equal, indentation]
stepId: if-statements/only-when
aliases: [condition, decision, only when, check whether, branch, if then, if statement]
concepts: ['syntax:if']
