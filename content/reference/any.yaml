id: any
kind: builtin
topic: Lists and tuples
name: any
signature: any(items)
summary: True when at least one item is true.
parameters:
  items: The values or tests to check. With none, the answer is `False`.
example:
  code: |
    ages = [34, 15, 41]
    print(any(age < 18 for age in ages))
  expectedOutput: 'True'
relatedIds: [all, or, generator-expression]
stepId: any-and-all/one-answer
aliases: [some, anyMatch, at least one, does any item match]
