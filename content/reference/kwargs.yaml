id: kwargs
kind: syntax
topic: Functions
name: '**kwargs'
signature: 'def name(**kwargs):'
summary: Collects any number of keyword arguments into a dictionary.
example:
  code: |
    def order(**extras):
        print(extras)

    order(milk="oat", shots=2)
  expectedOutput: '{''milk'': ''oat'', ''shots'': 2}'
relatedIds: [args, keyword-argument, argument-unpacking]
stepId: args-and-kwargs/any-keywords
aliases: [any named arguments, options object, variable keyword arguments]
