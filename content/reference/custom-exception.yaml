id: custom-exception
kind: term
topic: Errors
name: custom exception
signature: 'class NameOfError(Exception):'
summary: An error type of your own, made by inheriting from `Exception`.
example:
  code: |
    class SoldOutError(Exception):
        pass

    try:
        raise SoldOutError("No seats")
    except SoldOutError as error:
        print(error)
  expectedOutput: No seats
relatedIds: [exception, raise, inheritance]
stepId: custom-exceptions/name-the-problem
aliases: [own error type, define an exception, user defined exception, extends Error]
