id: 'true'
kind: keyword
topic: Conditions
name: 'True'
summary: The Boolean value for yes.
example:
  code: |
    is_open = True
    print(is_open)
    print(5 > 3)
  expectedOutput: |
    True
    True
mistake: It needs a capital T and no quotes.
relatedIds: ['false', bool, truthy]
stepId: types-of-values/four-types
aliases: ['yes', 'on', boolean value, flag]
concepts: ['syntax:boolean']
