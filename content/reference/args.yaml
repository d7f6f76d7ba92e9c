id: args
kind: syntax
topic: Functions
name: '*args'
signature: 'def name(*args):'
summary: Collects any number of positional arguments into a tuple.
example:
  code: |
    def pack(*things):
        print(things)

    pack("map", "torch")
  expectedOutput: ('map', 'torch')
relatedIds: [kwargs, argument-unpacking, parameter]
stepId: args-and-kwargs/any-number-of-arguments
aliases: [varargs, rest parameters, variadic, any number of arguments]
concepts: ['syntax:variadic']
