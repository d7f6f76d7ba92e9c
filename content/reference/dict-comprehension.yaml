id: dict-comprehension
kind: syntax
topic: Dictionaries
name: dict comprehension
signature: '{key: value for item in items}'
summary: Builds a dictionary from a collection in one line.
example:
  code: |
    names = ["Ana", "Felix"]
    print({n: len(n) for n in names})
  expectedOutput: '{''Ana'': 3, ''Felix'': 5}'
relatedIds: [dictionary, list-comprehension]
stepId: dict-and-set-comprehensions/build-a-dictionary
aliases: [dictionary comprehension, invert a dictionary, filter a dictionary, swap keys and values]
concepts: ['syntax:dict-comprehension']
