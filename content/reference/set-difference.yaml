id: set-difference
kind: method
topic: Sets
name: difference
owner: set
signature: group.difference(other)
summary: Gives a new set of the values that the other lacks, as `-` does.
parameters:
  other: The values to leave out.
example:
  code: |
    recipe = {"eggs", "flour"}
    cupboard = {"flour", "rice"}
    print(recipe.difference(cupboard))
  expectedOutput: '{''eggs''}'
relatedIds: [set-symmetric-difference, set-intersection, subtraction]
stepId: set-operations/difference
aliases: [subtract sets, in one list but not the other, what is missing, removeAll]
