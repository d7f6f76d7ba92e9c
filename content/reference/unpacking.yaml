id: unpacking
kind: syntax
topic: Lists and tuples
name: unpacking
signature: a, b = values
summary: Gives each item of a collection its own name.
example:
  code: |
    width, height = (16, 9)
    width, height = height, width
    print(width, height)
  expectedOutput: 9 16
mistake: Unless one has a star, the number of names must match the number of items.
relatedIds: [starred-target, tuple-literal]
stepId: unpacking/name-the-parts
aliases: [destructuring, multiple assignment, swap two variables, split a tuple into variables]
concepts: ['syntax:unpacking']
