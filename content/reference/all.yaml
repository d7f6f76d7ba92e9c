id: all
kind: builtin
topic: Lists and tuples
name: all
signature: all(items)
summary: True when every item is true.
parameters:
  items: The values or tests to check.
example:
  code: |
    ages = [34, 15, 41]
    print(all(age > 17 for age in ages))
  expectedOutput: 'False'
mistake: With no items at all, the answer is `True`.
relatedIds: [any, and, generator-expression]
stepId: any-and-all/one-answer
aliases: [every, allMatch, check every item, are they all true]
