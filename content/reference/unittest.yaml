id: unittest
kind: module
topic: Testing
name: unittest
signature: import unittest
summary: Runs tests that check your code for you.
example:
  code: |
    import unittest
    class SumTest(unittest.TestCase):
        def test_empty(self):
            self.assertEqual(sum([]), 0)

    result = SumTest("test_empty").run()
    print(result.wasSuccessful())
  expectedOutput: 'True'
relatedIds: [unittest-test-case, unittest-main, assert]
stepId: testing-your-code/your-own-check-button
aliases: [unit tests, test my code, JUnit, Jest, pytest, automated testing]
