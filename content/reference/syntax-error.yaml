id: syntax-error
kind: exception
topic: Errors
name: SyntaxError
summary: Python cannot read the code, so none of it runs.
example:
  code: |
    print("Start")
    print("Hello"
  expectedError: 'SyntaxError: ''('' was never closed'
mistake: The real slip may be just before the spot that Python marks.
relatedIds: [indentation-error, traceback]
stepId: reading-an-error/syntax-error
aliases: [invalid syntax, missing colon, bracket never closed, unterminated string, parse error]
