id: finally
kind: keyword
topic: Errors
name: finally
signature: 'finally:'
summary: Runs at the end of a `try`, whether or not anything failed.
example:
  code: |
    try:
        amount = int("lots")
    except ValueError:
        print("Not a number")
    finally:
        print("Take your card")
  expectedOutput: |
    Not a number
    Take your card
relatedIds: [try, except, with]
stepId: else-and-finally/finally-block
aliases: [clean up, always run, ensure, whatever happens]
concepts: ['syntax:finally']
