id: decimal-decimal
kind: class
topic: Numbers
name: Decimal
owner: decimal
signature: Decimal(value)
summary: A number that keeps its decimal digits exactly, as money needs.
parameters:
  value: The number as text, such as `"4.10"`, or a whole number.
example:
  code: |
    from decimal import Decimal
    price = Decimal("1.10")
    print(price * 3)
  expectedOutput: '3.30'
mistake: Give it text. `Decimal(0.1)` copies the float's tiny error.
relatedIds: [float, decimal-invalid-operation, format-spec]
stepId: expense-report-loading/decimal
aliases: [money, BigDecimal, exact prices, currency arithmetic, 0.1 + 0.2]
