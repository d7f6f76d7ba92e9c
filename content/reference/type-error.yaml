id: type-error
kind: exception
topic: Errors
name: TypeError
summary: A value is of the wrong type, or a call has the wrong arguments.
example:
  code: |
    age = "34"
    print(age - 1)
  expectedError: 'TypeError: unsupported operand type(s) for -: ''str'' and ''int'''
mistake: '`input()` gives text. Convert it before doing sums.'
relatedIds: [type, int, str, value-error]
stepId: types-of-values/type-decides
aliases: [wrong type, unsupported operand, can only concatenate str, not callable, not subscriptable, missing argument]
