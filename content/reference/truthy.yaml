id: truthy
kind: term
topic: Conditions
name: truthy and falsy
summary: Zero, `None` and empty values count as false, and the rest as true.
example:
  code: |
    basket = []
    if not basket:
        print("Your basket is empty")
  expectedOutput: Your basket is empty
relatedIds: [bool, none, not]
stepId: truthy-values/something-or-nothing
aliases: [truthiness, falsey, check if a list is empty, isEmpty, check for an empty string, ISBLANK]
