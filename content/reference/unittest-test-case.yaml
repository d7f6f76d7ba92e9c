id: unittest-test-case
kind: class
topic: Testing
name: TestCase
owner: unittest
signature: unittest.TestCase
summary: The parent of a class whose methods are tests.
example:
  code: |
    from unittest import TestCase
    class AbsTest(TestCase):
        def test_minus(self):
            self.assertEqual(abs(-2), 2)

    result = AbsTest("test_minus").run()
    print(result.wasSuccessful())
  expectedOutput: 'True'
mistake: A method is found as a test only if its name starts with `test`.
relatedIds: [unittest-test-case-assert-equal, unittest-test-case-assert-raises, unittest-test-case-set-up, unittest-main]
stepId: testing-your-code/first-test-case
aliases: [test class, write a test, test case]
