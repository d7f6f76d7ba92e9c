id: assertion-error
kind: exception
topic: Errors
name: AssertionError
summary: The condition of an `assert` was false.
example:
  code: |
    stock = -2
    assert stock >= 0, "Negative stock"
  expectedError: 'AssertionError: Negative stock'
relatedIds: [assert, unittest]
stepId: tracking-down-a-bug/assert
aliases: [assertion failed, failed test]
