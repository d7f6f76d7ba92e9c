id: set-symmetric-difference
kind: method
topic: Sets
name: symmetric_difference
owner: set
signature: group.symmetric_difference(other)
summary: Gives a new set of the values that are in one but not both.
parameters:
  other: A set, or any other collection.
example:
  code: |
    old, new = {1, 2}, {2, 3}
    odd = old.symmetric_difference(new)
    print(sorted(odd))
  expectedOutput: '[1, 3]'
relatedIds: [symmetric-difference, set-difference]
aliases: [in only one set, not shared, what changed]
