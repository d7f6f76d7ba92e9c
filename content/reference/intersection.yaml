id: intersection
kind: operator
topic: Sets
name: '&'
signature: a & b
summary: Gives the items that two sets share.
example:
  code: |
    ana = {"Mon", "Tue"}
    ben = {"Tue", "Fri"}
    print(ana & ben)
  expectedOutput: '{''Tue''}'
mistake: To join two conditions, use `and`. To join text, use `+`.
relatedIds: [set-intersection, union, and]
stepId: set-operations/both-and-either
aliases: [ampersand, in both sets, overlap, bitwise and, '&=']
