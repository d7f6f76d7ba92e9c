id: 'false'
kind: keyword
topic: Conditions
name: 'False'
summary: The Boolean value for no.
example:
  code: |
    is_paid = False
    print(is_paid)
    print(5 < 3)
  expectedOutput: |
    False
    False
mistake: In quotes, `"False"` is ordinary text, and it counts as true.
relatedIds: ['true', bool, truthy]
stepId: types-of-values/four-types
aliases: ['no', 'off', boolean value, untrue]
