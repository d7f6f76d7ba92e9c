id: set-isdisjoint
kind: method
topic: Sets
name: isdisjoint
owner: set
signature: group.isdisjoint(other)
summary: Asks whether two sets have nothing in common.
parameters:
  other: A set, or any other collection.
example:
  code: |
    allergies = {"nuts", "milk"}
    dish = ["rice", "peas"]
    print(allergies.isdisjoint(dish))
  expectedOutput: 'True'
relatedIds: [set-intersection]
aliases: [nothing in common, no overlap]
