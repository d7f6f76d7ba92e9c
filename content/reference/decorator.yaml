id: decorator
kind: syntax
topic: Functions
name: decorator
signature: '@decorator'
summary: Passes a function through another one, to add to what it does.
example:
  code: |
    def shout(func):
        return lambda: func().upper()

    @shout
    def greet():
        return "hello"

    print(greet())
  expectedOutput: HELLO
mistake: A decorator must return the new function, or the name ends up as `None`.
relatedIds: [functools-wraps, property, functools-cache]
stepId: decorators/the-at-sign
aliases: ['@', at sign, wrapper function, wrap a function, higher order function]
concepts: ['syntax:decorator']
