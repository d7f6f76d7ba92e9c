id: decimal
kind: module
topic: Numbers
name: decimal
signature: import decimal
summary: Decimal sums without the tiny errors of floats.
example:
  code: |
    from decimal import Decimal
    print(0.1 * 3)
    print(Decimal("0.1") * 3)
  expectedOutput: |
    0.30000000000000004
    0.3
relatedIds: [decimal-decimal, float]
stepId: expense-report-loading/decimal
aliases: [exact decimals, floating point error]
