id: functools
kind: module
topic: Functions
name: functools
signature: import functools
summary: Tools that wrap, remember and combine functions.
example:
  code: |
    from functools import partial
    round_2 = partial(round, ndigits=2)
    print(round_2(3.14159))
  expectedOutput: '3.14'
relatedIds: [functools-wraps, functools-cache, functools-partial, functools-reduce]
stepId: memoisation/cache
aliases: [function tools, functional programming]
