id: set-union
kind: method
topic: Sets
name: union
owner: set
signature: group.union(other)
summary: Gives a new set with the values of both.
parameters:
  other: A set, or any other collection.
example:
  code: |
    days = {"Mon", "Tue"}
    print(sorted(days.union(["Wed"])))
  expectedOutput: '[''Mon'', ''Tue'', ''Wed'']'
relatedIds: [union, set-intersection, set-update]
stepId: set-operations/both-and-either
aliases: [combine two sets, in either set, merge sets]
