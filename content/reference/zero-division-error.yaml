id: zero-division-error
kind: exception
topic: Errors
name: ZeroDivisionError
summary: A number was divided by zero.
example:
  code: |
    scores = []
    print(sum(scores) / len(scores))
  expectedError: 'ZeroDivisionError: division by zero'
relatedIds: [division, modulo, try]
stepId: reading-tracebacks/deep-crash
aliases: [divide by zero, division by zero, '#DIV/0!', ArithmeticException]
