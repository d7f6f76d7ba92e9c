id: try
kind: keyword
topic: Errors
name: try
signature: 'try:'
summary: Runs code that might fail, with a plan for when it does.
example:
  code: |
    try:
        age = int("ten")
    except ValueError:
        print("Digits only, please")
  expectedOutput: Digits only, please
mistake: Keep the block small, so that it cannot hide a different fault.
relatedIds: [except, finally, raise]
stepId: try-and-except/plan-b
aliases: [try catch, try except, error handling, handle an error, stop a crash, IFERROR, on error]
concepts: ['syntax:try']
