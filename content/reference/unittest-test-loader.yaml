id: unittest-test-loader
kind: class
topic: Testing
name: TestLoader
owner: unittest
signature: unittest.TestLoader()
summary: Finds the tests in a class or module.
example:
  code: |
    import unittest
    class Tests(unittest.TestCase):
        def test_tip(self): pass
        def make_bill(self): pass

    loader = unittest.TestLoader()
    list_names = loader.getTestCaseNames
    print(list_names(Tests))
  expectedOutput: '[''test_tip'']'
relatedIds: [unittest-test-loader-load-tests-from-test-case, unittest-test-result]
aliases: [find tests, test discovery]
