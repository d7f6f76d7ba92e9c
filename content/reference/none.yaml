id: none
kind: keyword
topic: Variables and types
name: None
summary: The value that stands for no value at all.
example:
  code: |
    winner = None
    if winner is None:
        print("No winner yet")
  expectedOutput: No winner yet
mistake: A surprise `None` often comes from a function with no `return`, or from a method such as `sort()`.
relatedIds: [is, return, truthy]
stepId: truthy-values/no-value-yet
aliases: ['null', nil, undefined, nothing, no value, NoneType, nullptr, blank]
concepts: ['syntax:none']
