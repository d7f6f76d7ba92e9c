id: union
kind: operator
topic: Sets
name: '|'
signature: a | b
summary: Combines two sets, or two dictionaries, into a new one.
example:
  code: |
    print(sorted({1, 2} | {2, 3}))
    print({"tea": 2} | {"pie": 6})
  expectedOutput: |
    [1, 2, 3]
    {'tea': 2, 'pie': 6}
mistake: To join two conditions, use `or`.
relatedIds: [set-union, intersection, dict-update, or]
stepId: set-operations/both-and-either
aliases: [pipe, vertical bar, combine sets, merge dictionaries, bitwise or]
concepts: ['syntax:set-operator']
