id: set-literal
kind: syntax
topic: Sets
name: set
signature: '{a, b, c}'
summary: Holds each value once, in no particular order.
example:
  code: |
    guests = {"Ana", "Ben", "Ana"}
    print(len(guests))
    print("Ben" in guests)
  expectedOutput: |
    2
    True
mistake: A set has no indexes, so `guests[0]` raises a `TypeError`.
relatedIds: [set, set-add, union, intersection]
stepId: sets/each-value-once
aliases: [make a set, no duplicates, unique collection, unordered collection]
concepts: ['syntax:set']
