id: raise
kind: keyword
topic: Errors
name: raise
signature: raise ErrorType(message)
summary: Signals a problem by raising an exception.
example:
  code: |
    try:
        raise ValueError("Too low")
    except ValueError as error:
        print("Refused:", error)
  expectedOutput: 'Refused: Too low'
mistake: 'Text alone cannot be raised. Wrap it: `raise ValueError("Too low")`.'
relatedIds: [try, exception, value-error, assert]
stepId: raise/first-raise
aliases: [throw, throw new Error, throw an exception, signal an error, reject bad input]
concepts: ['syntax:raise']
