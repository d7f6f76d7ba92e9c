id: zip
kind: builtin
topic: Loops
name: zip
signature: zip(*collections, strict=False)
summary: Pairs up the items of two or more collections.
parameters:
  '*collections': The lists, or other collections, to walk through together.
  strict=False: '`True` raises a `ValueError` if their lengths differ.'
example:
  code: |
    names = ["Ana", "Ben"]
    ages = [31, 28]
    for name, age in zip(names, ages):
        print(name, age)
  expectedOutput: |
    Ana 31
    Ben 28
mistake: It stops at the end of the shortest one, without a warning.
relatedIds: [enumerate, dict, itertools-zip-longest]
stepId: zip/side-by-side
aliases: [loop over two lists, pair up, side by side, parallel lists, transpose]
