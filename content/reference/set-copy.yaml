id: set-copy
kind: method
topic: Sets
name: copy
owner: set
signature: group.copy()
summary: Makes a new set with the same values.
example:
  code: |
    invited = {"Ana"}
    coming = invited.copy()
    coming.add("Ben")
    print(invited)
  expectedOutput: '{''Ana''}'
relatedIds: [list-copy, set]
aliases: [clone a set, duplicate a set]
