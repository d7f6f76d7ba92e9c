id: set-discard
kind: method
topic: Sets
name: discard
owner: set
signature: group.discard(value)
summary: Takes a value out of a set, if it is there.
parameters:
  value: The value to take out.
example:
  code: |
    guests = {"Ana", "Ben"}
    guests.discard("Ben")
    guests.discard("Zoe")
    print(guests)
  expectedOutput: '{''Ana''}'
relatedIds: [set-remove, set-add]
stepId: sets/add-and-discard
aliases: [remove from a set safely, Set.delete]
