id: functools
kind: module
topic: Functions
name: functools
signature: import functools
summary: Tools that wrap, remember and combine functions.
example:
  code: |
    from functools import partial
    to_pence = partial(round, ndigits=2)
    print(to_pence(3.14159))
  expectedOutput: '3.14'
relatedIds: [functools-wraps, functools-cache, functools-partial, functools-reduce]
stepId: memoisation/cache
aliases: [function tools, functional programming]
