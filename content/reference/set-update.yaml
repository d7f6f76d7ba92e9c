id: set-update
kind: method
topic: Sets
name: update
owner: set
signature: group.update(values)
summary: Adds many values to a set.
parameters:
  values: A list, or any other collection.
example:
  code: |
    seen = {1, 2}
    seen.update([2, 3, 4])
    print(sorted(seen))
  expectedOutput: '[1, 2, 3, 4]'
relatedIds: [set-add, set-union]
aliases: [add several to a set, addAll]
