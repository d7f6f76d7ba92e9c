id: except
kind: keyword
topic: Errors
name: except
signature: 'except ErrorType as error:'
summary: Catches an exception raised in the `try` block above it.
example:
  code: |
    try:
        print(60 / 0)
    except ZeroDivisionError as error:
        print("Sorry:", error)
  expectedOutput: 'Sorry: division by zero'
mistake: A bare `except:` catches everything, even a misspelt name. Name the error that you expect.
relatedIds: [try, finally, exception]
stepId: try-and-except/plan-b
aliases: [catch, rescue, catch an exception, get the error message, catch several errors]
