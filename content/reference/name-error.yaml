id: name-error
kind: exception
topic: Errors
name: NameError
summary: A name is used that Python does not know.
example:
  code: |
    price = 4
    print(total)
  expectedError: 'NameError: name ''total'' is not defined'
mistake: Look for a misspelling, missing quotes, or a name used before it has a value.
relatedIds: [variable, scope, import]
stepId: reading-an-error/name-error
aliases: [not defined, undefined variable, ReferenceError, cannot find symbol, '#NAME?']
