id: indentation-error
kind: exception
topic: Errors
name: IndentationError
summary: A line starts with too many spaces, or too few.
example:
  code: |
    print("Boil water")
      print("Add tea")
  expectedError: 'IndentationError: unexpected indent'
relatedIds: [indentation, syntax-error, pass]
stepId: reading-an-error/indentation-error
aliases: [unexpected indent, expected an indented block, unindent does not match, TabError]
