id: unittest-test-case-assert-raises
kind: method
topic: Testing
name: assertRaises
owner: unittest.TestCase
signature: self.assertRaises(exception)
summary: Fails a test unless its `with` block raises a certain exception.
parameters:
  exception: The type of exception to expect.
example:
  code: |
    from unittest import TestCase
    test = TestCase()  # self, in a test
    with test.assertRaises(ValueError):
        int("ten")
    print("Passed")
  expectedOutput: Passed
relatedIds: [unittest-test-case-assert-equal, raise]
stepId: library-loans-tests/assert-raises
aliases: [toThrow, assertThrows, test for an error]
