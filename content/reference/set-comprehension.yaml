id: set-comprehension
kind: syntax
topic: Sets
name: set comprehension
signature: '{result for item in items}'
summary: Builds a set from a collection in one line.
example:
  code: |
    tags = ["Tea", "TEA", "tea"]
    print({tag.lower() for tag in tags})
  expectedOutput: '{''tea''}'
relatedIds: [set-literal, list-comprehension]
stepId: dict-and-set-comprehensions/build-a-set
aliases: [build a set, unique results]
concepts: ['syntax:set-comprehension']
