id: set-issubset
kind: method
topic: Sets
name: issubset
owner: set
signature: group.issubset(other)
summary: Asks whether every value of this set is in another, as `<=` does.
parameters:
  other: A set, or any other collection.
example:
  code: |
    recipe = {"eggs", "flour"}
    cupboard = {"eggs", "flour", "rice"}
    print(recipe.issubset(cupboard))
  expectedOutput: 'True'
relatedIds: [set-issuperset, less-or-equal]
stepId: set-operations/subset
aliases: [subset, all contained in, have I got everything]
