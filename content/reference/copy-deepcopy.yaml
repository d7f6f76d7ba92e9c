id: copy-deepcopy
kind: function
topic: Variables and types
name: deepcopy
owner: copy
signature: copy.deepcopy(value)
summary: Copies a value and everything inside it.
parameters:
  value: The value to copy.
example:
  code: |
    from copy import deepcopy
    board = [["X", "."]]
    trial = deepcopy(board)
    trial[0][1] = "O"
    print(board)
  expectedOutput: '[[''X'', ''.'']]'
relatedIds: [list-copy, dict-copy, alias]
aliases: [deep copy, structuredClone, copy a nested list, independent copy]
