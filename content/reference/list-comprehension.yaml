id: list-comprehension
kind: syntax
topic: Lists and tuples
name: list comprehension
signature: '[result for item in items]'
summary: Builds a new list from another collection in one line.
example:
  code: |
    weeks = [1, 2, 4]
    days = [n * 7 for n in weeks]
    print(days)
  expectedOutput: '[7, 14, 28]'
relatedIds: [comprehension-filter, dict-comprehension, generator-expression, map]
stepId: list-comprehensions/one-line
aliases: [one line for loop, build a list, Array.map, transform every item, listcomp]
concepts: ['syntax:list-comprehension']
