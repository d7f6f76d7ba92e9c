id: lookup-error
kind: exception
topic: Errors
name: LookupError
summary: The parent of `KeyError` and `IndexError`, for catching both.
example:
  code: |
    rota = {"Mon": ["Ana"]}
    try:
        print(rota["Mon"][1])
    except LookupError:
        print("Nobody")
  expectedOutput: Nobody
relatedIds: [key-error, index-error]
stepId: several-exceptions/exception-families
aliases: [missing key or index, exception family]
