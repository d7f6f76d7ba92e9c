id: functools-partial
kind: function
topic: Functions
name: partial
owner: functools
signature: partial(function, *args, **keywords)
summary: Makes a version of a function with some arguments filled in.
parameters:
  function: The function to start from.
  '*args': The first positional arguments.
  '**keywords': Keyword arguments to fill in.
example:
  code: |
    from functools import partial
    warn = partial(print, "Warning:")
    warn("low battery")
  expectedOutput: 'Warning: low battery'
relatedIds: [lambda, keyword-argument]
aliases: [bind, preset arguments, currying, partial application]
