id: set-issuperset
kind: method
topic: Sets
name: issuperset
owner: set
signature: group.issuperset(other)
summary: Asks whether this set has every value of another.
parameters:
  other: A set, or any other collection.
example:
  code: |
    cupboard = {"eggs", "flour", "rice"}
    print(cupboard.issuperset(["eggs"]))
  expectedOutput: 'True'
relatedIds: [set-issubset]
aliases: [superset, containsAll, includes all of]
