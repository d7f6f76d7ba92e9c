id: unittest-main
kind: function
topic: Testing
name: main
owner: unittest
signature: unittest.main(exit=True)
summary: Finds the tests in your file, runs them and reports the results.
parameters:
  exit=True: '`exit=False` lets the program carry on afterwards.'
example:
  code: |
    import io, sys, unittest
    class Tests(unittest.TestCase):
        def test_sum(self):
            self.assertEqual(2 + 2, 4)
    # Remove this line to see the report
    sys.stderr = io.StringIO()
    run = unittest.main(exit=False)
    print(run.result.wasSuccessful())
  expectedOutput: 'True'
mistake: It ends the program, so the lines after it don't run, unless you give `exit=False`.
relatedIds: [unittest-test-case, name]
stepId: testing-your-code/first-test-case
aliases: [run all tests, test runner]
