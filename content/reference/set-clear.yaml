id: set-clear
kind: method
topic: Sets
name: clear
owner: set
signature: group.clear()
summary: Removes every value from a set.
example:
  code: |
    seen = {1, 2, 3}
    seen.clear()
    print(seen)
  expectedOutput: set()
relatedIds: [set-discard]
aliases: [empty a set, reset a set]
