id: unittest-test-suite-run
kind: method
topic: Testing
name: run
owner: unittest.TestSuite
signature: suite.run(result)
summary: Runs every test in a suite.
parameters:
  result: The `TestResult` that records how they went.
example:
  code: |
    import unittest
    class Tests(unittest.TestCase):
        def test_tip(self): pass
    loader = unittest.TestLoader()
    load = loader.loadTestsFromTestCase
    result = unittest.TestResult()
    load(Tests).run(result)
    print(result.testsRun)
  expectedOutput: '1'
relatedIds: [unittest-test-result, unittest-test-loader-load-tests-from-test-case]
stepId: library-loans-tests/arrange-act-assert
aliases: [run a test suite, run tests from code]
