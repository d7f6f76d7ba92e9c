id: tuple-index
kind: method
topic: Lists and tuples
name: index
owner: tuple
signature: values.index(value)
summary: Gives the index of a value's first appearance in a tuple.
parameters:
  value: The value to look for. A missing one raises a `ValueError`.
example:
  code: |
    sizes = ("S", "M", "L")
    print(sizes.index("L"))
  expectedOutput: '2'
relatedIds: [tuple-count, list-index]
aliases: [position in a tuple, find in a tuple]
