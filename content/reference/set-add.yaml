id: set-add
kind: method
topic: Sets
name: add
owner: set
signature: group.add(value)
summary: Puts a value in a set, unless it is already there.
parameters:
  value: The value to add. It cannot be a list, set or dictionary.
example:
  code: |
    guests = {"Ana"}
    guests.add("Ben")
    guests.add("Ana")
    print(sorted(guests))
  expectedOutput: '[''Ana'', ''Ben'']'
mistake: Sets have `add()`, and lists have `append()`.
relatedIds: [set-discard, set-update]
stepId: sets/add-and-discard
aliases: [add to a set, insert into a set]
