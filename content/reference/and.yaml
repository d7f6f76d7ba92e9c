id: and
kind: keyword
topic: Conditions
name: and
signature: a and b
summary: True only when both sides are true.
example:
  code: |
    age = 25
    has_licence = False
    print(age >= 21 and has_licence)
  expectedOutput: 'False'
relatedIds: [or, not, all]
stepId: and-or-not/both-must-hold
aliases: ['&&', both conditions, logical and, two conditions, boolean operator, short circuit]
concepts: ['syntax:boolean-operator']
