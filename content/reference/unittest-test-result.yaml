id: unittest-test-result
kind: class
topic: Testing
name: TestResult
owner: unittest
signature: unittest.TestResult()
summary: Records how tests went, in `testsRun`, `failures` and `errors`.
example:
  code: |
    import unittest
    class Tests(unittest.TestCase):
        def test_sum(self):
            self.assertEqual(2 + 2, 5)
    result = unittest.TestResult()
    Tests("test_sum").run(result)
    print(result.testsRun)
    print(len(result.failures))
  expectedOutput: |
    1
    1
relatedIds: [unittest-test-result-was-successful, unittest-test-loader]
stepId: library-loans-tests/arrange-act-assert
aliases: [testsRun, test failures, test report]
