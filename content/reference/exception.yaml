id: exception
kind: exception
topic: Errors
name: Exception
summary: The parent of all the ordinary errors.
example:
  code: |
    try:
        int("ten")
    except Exception as error:
        print(type(error).__name__)
  expectedOutput: ValueError
mistake: Catching it hides your own bugs too. Name a narrower error where you can.
relatedIds: [try, except, raise, custom-exception, traceback]
stepId: several-exceptions/exception-families
aliases: [error, catch all errors, any error, runtime error, Throwable]
concepts: ['builtin:exceptions']
