id: comprehension-filter
kind: syntax
topic: Lists and tuples
name: comprehension filter
signature: '[item for item in items if condition]'
summary: Keeps only the items that pass a test.
example:
  code: |
    ages = [34, 15, 41]
    print([n for n in ages if n >= 18])
  expectedOutput: '[34, 41]'
mistake: A filter goes at the end, and cannot have an `else`.
relatedIds: [list-comprehension, filter, conditional-expression]
stepId: filtering/keep-some-items
aliases: [filter a list, keep only some items, remove all matching items, comprehension with if]
concepts: ['syntax:comprehension-filter']
