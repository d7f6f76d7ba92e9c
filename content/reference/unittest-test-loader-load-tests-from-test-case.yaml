id: unittest-test-loader-load-tests-from-test-case
kind: method
topic: Testing
name: loadTestsFromTestCase
owner: unittest.TestLoader
signature: loader.loadTestsFromTestCase(test_class)
summary: Gathers the tests of a class into a suite that you can run.
parameters:
  test_class: A subclass of `TestCase`.
example:
  code: |
    import unittest
    class Tests(unittest.TestCase):
        def test_tip(self): pass

    loader = unittest.TestLoader()
    load = loader.loadTestsFromTestCase
    print(load(Tests).countTestCases())
  expectedOutput: '1'
relatedIds: [unittest-test-loader, unittest-test-result]
stepId: library-loans-tests/arrange-act-assert
aliases: [test suite, collect tests]
