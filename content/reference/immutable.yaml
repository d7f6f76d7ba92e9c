id: immutable
kind: term
topic: Variables and types
name: immutable
summary: Fixed once made, as strings, numbers and tuples are.
example:
  code: |
    name = "ana"
    name.upper()
    print(name)
    name = name.upper()
    print(name)
  expectedOutput: |
    ana
    ANA
mistake: A string method gives you a new string. Assign it, or it is lost.
relatedIds: [mutable, tuple-literal, hashable]
stepId: cleaning-up-text/original-unchanged
aliases: [unchangeable, read only, cannot change a string, frozen]
