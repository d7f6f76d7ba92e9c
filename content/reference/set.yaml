id: set
kind: builtin
topic: Sets
name: set
signature: set(items)
summary: Makes a set, which holds each value only once.
parameters:
  items: Where the values come from. Leave it out for an empty set.
example:
  code: |
    votes = ["tea", "pop", "tea"]
    print(sorted(set(votes)))
  expectedOutput: '[''pop'', ''tea'']'
mistake: '`{}` is an empty dictionary. An empty set is `set()`.'
relatedIds: [set-literal, set-add, dict-fromkeys]
stepId: sets/remove-duplicates
aliases: [remove duplicates, unique values, distinct, UNIQUE, dedupe, empty set, HashSet]
