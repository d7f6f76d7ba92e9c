id: functools-wraps
kind: function
topic: Functions
name: wraps
owner: functools
signature: '@wraps(wrapped)'
summary: Gives a wrapper the name and docstring of the function that it wraps.
parameters:
  wrapped: The original function.
example:
  code: |
    from functools import wraps
    @wraps(len)
    def wrapper(value):
        return len(value)

    print(wrapper.__name__)
  expectedOutput: len
relatedIds: [decorator, docstring]
stepId: decorators/keep-the-name
aliases: [keep a function's name, wrapper name]
