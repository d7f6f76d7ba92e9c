id: tuple-literal
kind: syntax
topic: Lists and tuples
name: tuple
signature: (a, b)
summary: Holds a few values that belong together, and cannot be changed.
example:
  code: |
    flight = ("BA117", "New York")
    print(flight[1])
  expectedOutput: New York
mistake: 'A tuple of one needs its comma: `(5,)`. `(5)` is just 5.'
relatedIds: [tuple, unpacking, list-literal, immutable]
stepId: tuples/values-that-belong-together
aliases: [pair, make a tuple, fixed list, read-only list, coordinates, tupple]
concepts: ['syntax:tuple']
