id: decimal-invalid-operation
kind: exception
topic: Numbers
name: InvalidOperation
owner: decimal
summary: Raised when `Decimal` is given text that is not a number.
example:
  code: |
    import decimal
    try:
        decimal.Decimal("ten")
    except decimal.InvalidOperation:
        print("Not an amount")
  expectedOutput: Not an amount
mistake: It is not a `ValueError`, so `except ValueError` misses it.
relatedIds: [decimal-decimal, value-error]
stepId: expense-report-loading/parse-amount
aliases: [ConversionSyntax, bad decimal text]
