id: symmetric-difference
kind: operator
topic: Sets
name: ^
signature: a ^ b
summary: Gives the items that are in just one of two sets.
example:
  code: |
    ana = {"Mon", "Tue"}
    ben = {"Tue", "Fri"}
    print(sorted(ana ^ ben))
  expectedOutput: '[''Fri'', ''Mon'']'
mistake: It is not a power. Write `5 ** 2` for five squared.
relatedIds: [set-symmetric-difference, union, power]
aliases: [caret, xor, exclusive or, one but not both]
