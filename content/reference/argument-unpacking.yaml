id: argument-unpacking
kind: syntax
topic: Functions
name: argument unpacking
signature: function(*items, **pairs)
summary: Spreads a list or dictionary into separate arguments.
example:
  code: |
    numbers = [4, 19, 33]
    style = {"sep": "-"}
    print(*numbers, **style)
  expectedOutput: '4-19-33'
relatedIds: [args, kwargs, unpacking]
stepId: args-and-kwargs/stars-in-a-call
aliases: [spread operator, splat, pass a list as arguments, star in a call]
