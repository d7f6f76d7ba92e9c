id: unittest-test-case-assert-equal
kind: method
topic: Testing
name: assertEqual
owner: unittest.TestCase
signature: self.assertEqual(first, second)
summary: Fails a test unless two values are equal.
parameters:
  first: The value that your code gave.
  second: The value that you expected.
example:
  code: |
    from unittest import TestCase
    test = TestCase()  # self, in a test
    test.assertEqual(2 + 2, 4)
    test.assertEqual(2 + 2, 5)
  expectedError: 'AssertionError: 4 != 5'
relatedIds: [unittest-test-case-assert-true, unittest-test-case-assert-raises]
stepId: testing-your-code/first-test-case
aliases: [assertEquals, toEqual, toBe, expected and actual]
