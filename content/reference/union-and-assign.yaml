id: union-and-assign
kind: operator
topic: Sets
name: '|='
signature: name |= other
summary: Adds everything in another set or dictionary to this one.
example:
  code: |
    seen = {1, 2}
    seen |= {2, 3}
    print(sorted(seen))
  expectedOutput: |
    [1, 2, 3]
relatedIds: [union, set-update, dict-update]
