id: unittest-test-result-was-successful
kind: method
topic: Testing
name: wasSuccessful
owner: unittest.TestResult
signature: result.wasSuccessful()
summary: True when no test so far has failed or raised an error.
example:
  code: |
    from unittest import TestCase
    class Tests(TestCase):
        def test_sum(self):
            self.assertEqual(2 + 2, 5)

    result = Tests("test_sum").run()
    print(result.wasSuccessful())
  expectedOutput: 'False'
relatedIds: [unittest-test-result]
aliases: [did the tests pass, all green]
