id: set-remove
kind: method
topic: Sets
name: remove
owner: set
signature: group.remove(value)
summary: Takes a value out of a set, which must contain it.
parameters:
  value: The value to take out.
example:
  code: |
    guests = {"Ana", "Ben"}
    guests.remove("Ben")
    print(guests)
  expectedOutput: '{''Ana''}'
mistake: A missing value raises a `KeyError`, which `discard()` avoids.
relatedIds: [set-discard, set-pop]
aliases: [delete from a set]
