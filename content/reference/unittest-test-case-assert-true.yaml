id: unittest-test-case-assert-true
kind: method
topic: Testing
name: assertTrue
owner: unittest.TestCase
signature: self.assertTrue(condition)
summary: Fails a test unless a value counts as true.
parameters:
  condition: The value to check.
example:
  code: |
    from unittest import TestCase
    test = TestCase()  # self, in a test
    test.assertTrue("42".isdigit())
    test.assertTrue("ten".isdigit())
  expectedError: 'AssertionError: False is not true'
mistake: A second argument is only a message. To compare two values, use `assertEqual()`.
relatedIds: [unittest-test-case-assert-equal, truthy]
aliases: [toBeTruthy, assertFalse, test a condition]
