id: hashable
kind: term
topic: Dictionaries
name: hashable
summary: Allowed as a key or in a set, as strings and numbers are.
example:
  code: |
    ships = {(2, 5): "ferry"}
    print(ships[(2, 5)])
  expectedOutput: ferry
mistake: A list is not hashable. Use a tuple of hashable values instead.
relatedIds: [key, immutable, set-literal]
stepId: choosing-a-structure/immutable-keys
aliases: [unhashable type, hash, hashCode, list as a key]
