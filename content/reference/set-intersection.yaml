id: set-intersection
kind: method
topic: Sets
name: intersection
owner: set
signature: group.intersection(other)
summary: Gives a new set of the values that both have.
parameters:
  other: A set, or any other collection.
example:
  code: |
    ana = {"Mon", "Tue"}
    ben = {"Tue", "Fri"}
    print(ana.intersection(ben))
  expectedOutput: '{''Tue''}'
relatedIds: [intersection, set-union, set-isdisjoint]
stepId: set-operations/both-and-either
aliases: [common items, in both lists, shared values, retainAll]
