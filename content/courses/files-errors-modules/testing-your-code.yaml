id: testing-your-code
title: Testing your code
xp: 10
introducedConcepts: [module:unittest]
steps:
  - id: your-own-check-button
    kind: text
    title: Your own Check button
    body: |
      Every time you tap Check, some code runs yours and compares the result with the
      right answer. That is a **test**. In your own projects, you write the tests.

      They pay you back whenever you change something, because in a second you know
      whether the old behaviour still works.

      You could use plain `assert` lines, but the first failure stops the program. The
      `unittest` module runs every test and reports on them all.

  - id: first-test-case
    kind: text
    title: What tests look like
    body: |
      Tests go in a subclass of `unittest.TestCase`. Each is a method whose name starts
      with `test`. In it, `assertEqual()` compares what you got with what you expected.

      ```python
      import unittest

      def add_tip(bill):
          return bill + bill // 10

      class TipTest(unittest.TestCase):
          def test_adds_a_tenth(self):
              total = add_tip(50)
              self.assertEqual(total, 55)

      unittest.main()
      ```

      The last line finds the tests, runs them and ends the program. Its report finishes
      with `OK` or `FAILED`.

  - id: a-failing-test
    kind: code
    title: A test earns its keep
    body: |
      Delivery should be free from 50 upwards. The second test fails, and its message
      gives the reason: it got 4 where it expected 0.

      To suit a small screen, we run these with our own `report.py`, which prints a
      shorter report than `unittest.main()`.

      > Find the bug on line 5, fix it, and run the tests again.
    inputFiles:
      report.py: |
        import unittest

        def run_tests(test_class):
            loader = unittest.TestLoader()
            tests = loader.loadTestsFromTestCase(
                test_class
            )
            for test in tests:
                name = test.id().split(".")[-1]
                try:
                    test.debug()
                except AssertionError as error:
                    print("FAIL", name, error)
                else:
                    print("ok", name)
    code: |
      from unittest import TestCase
      from report import run_tests

      def get_fee(total):
          return 0 if total > 50 else 4

      class FeeTest(TestCase):
          def test_big_order(self):
              self.assertEqual(get_fee(80), 0)

          def test_exactly_50(self):
              self.assertEqual(get_fee(50), 0)

      run_tests(FeeTest)
    expectedOutput: |
      ok test_big_order
      FAIL test_exactly_50 4 != 0

  - id: test-that-never-runs
    kind: quiz
    format: select-line
    title: A test that never runs
    body: 2 + 2 isn't 5, so the second test ought to be reported as a failure. Why isn't it?
    inputFiles:
      report.py: |
        import unittest

        def run_tests(test_class):
            loader = unittest.TestLoader()
            tests = loader.loadTestsFromTestCase(
                test_class
            )
            for test in tests:
                name = test.id().split(".")[-1]
                try:
                    test.debug()
                except AssertionError as error:
                    print("FAIL", name, error)
                else:
                    print("ok", name)
    code: |
      from unittest import TestCase
      from report import run_tests

      class SumTest(TestCase):
          def test_ones(self):
              self.assertEqual(1 + 1, 2)

          def check_twos(self):
              self.assertEqual(2 + 2, 5)

      run_tests(SumTest)
    expectedOutput: |
      ok test_ones
      FAIL test_twos 4 != 5
    actualOutput: ok test_ones
    corrections:
      - { line: 8, code: '    def test_twos(self):' }
    explanation: '`unittest` runs only the methods whose names start with `test`. Any other is passed over without a word.'

  - id: make-them-pass
    kind: exercise
    title: Make the tests pass
    body: |
      `get_surname(name)` should return the last word of a name, or `""` if there are no
      words. So `get_surname("Ana Maria Silva")` is `"Silva"`.

      Tap Run to see which tests fail, then fix the function. Leave the tests as they
      are.
    starterCode: |
      import unittest

      def get_surname(name):
          words = name.split()
          return words[1]

      class NameTest(unittest.TestCase):
          def test_middle_name(self):
              last = get_surname("Jo Ann Li")
              self.assertEqual(last, "Li")

          def test_empty_name(self):
              last = get_surname("")
              self.assertEqual(last, "")

      # exit=False lets the program go on
      unittest.main(exit=False)
    solution: |
      import unittest

      def get_surname(name):
          words = name.split()
          return words[-1] if words else ""

      class NameTest(unittest.TestCase):
          def test_middle_name(self):
              last = get_surname("Jo Ann Li")
              self.assertEqual(last, "Li")

          def test_empty_name(self):
              last = get_surname("")
              self.assertEqual(last, "")

      # exit=False lets the program go on
      unittest.main(exit=False)
    incorrectSolutions:
      - |
        def get_surname(name):
            return name.split()[-1]
      - |
        def get_surname(name):
            return name.split()[-1] if name else ""
    tests:
      - { testCode: 'print(get_surname("Ana Maria Silva"))', expectedStdout: Silva }
      - { testCode: 'print(repr(get_surname("")))', expectedStdout: "''" }
      - { testCode: 'print(get_surname("Sappho"))', expectedStdout: Sappho, hidden: true }
      - testCode: print(repr(get_surname("   ")))
        expectedStdout: "''"
        hidden: true
    hints:
      - In the report, `FAIL` means a wrong answer and `ERROR` means an exception. You have one of each.
      - The last word is `words[-1]`, but an empty list has no last item.
      - 'Return `""` under `if not words:`, and `words[-1]` after that.'

  - id: choose-the-cases
    kind: quiz
    title: Choose your cases
    body: A ride admits children who are at least 120 cm tall. You have time to test two heights. Which pair is most likely to uncover a bug?
    choices: [100 and 140, 119 and 120, 120 and 121, 130 and 150]
    correctIndex: 1
    explanation: Bugs gather at the **boundary**, where the answer changes. Test the last "no" and the first "yes".
    choiceExplanations:
      - Both would pass even if someone had typed `>` instead of `>=`.
      - ''
      - Both expect "yes", so a function that admits everyone would pass.
      - These are far from the limit, and both on the same side of it.

  - id: write-the-tests
    kind: exercise
    title: Now you set the tests
    body: |
      `is_adult(age)` is `True` from 18 upwards. It's correct today, and your tests will
      keep it that way. Add tests to `AgeTest` for both sides of the boundary.

      Check runs them for you, so don't call `unittest.main()`. They must pass now, and
      fail when we swap in a function whose limit is one year too high or too low.
    inputFiles:
      verdict.py: |
        import unittest

        def get_verdict(test_class):
            loader = unittest.TestLoader()
            result = unittest.TestResult()
            loader.loadTestsFromTestCase(
                test_class
            ).run(result)
            if result.testsRun == 0:
                return "no test ran"
            if result.wasSuccessful():
                return "your tests accept it"
            return "your tests reject it"
    starterCode: |
      from unittest import TestCase

      def is_adult(age):
          return age >= 18

      class AgeTest(TestCase):
          # Add your tests here
          pass
    solution: |
      from unittest import TestCase

      def is_adult(age):
          return age >= 18

      class AgeTest(TestCase):
          def test_age_17(self):
              result = is_adult(17)
              self.assertEqual(result, False)

          def test_age_18(self):
              result = is_adult(18)
              self.assertEqual(result, True)
    incorrectSolutions:
      - |
        from unittest import TestCase
        def is_adult(age):
            return age >= 18
        class AgeTest(TestCase):
            def test_ages(self):
                self.assertEqual(is_adult(10), False)
                self.assertEqual(is_adult(18), True)
    tests:
      - testCode: |
          from verdict import get_verdict
          print("From 18:", get_verdict(AgeTest))
        expectedStdout: 'From 18: your tests accept it'
      - testCode: |
          from verdict import get_verdict

          def is_adult(age):
              return age >= 19

          print("From 19:", get_verdict(AgeTest))
        expectedStdout: 'From 19: your tests reject it'
      - testCode: |
          from verdict import get_verdict

          def is_adult(age):
              return age >= 17

          print("From 17:", get_verdict(AgeTest))
        expectedStdout: 'From 17: your tests reject it'
        hidden: true
    hints:
      - Test the oldest age that isn't adult, and the youngest that is.
      - 'Each method''s name must start with `test`, as in `def test_age_17(self):`.'
      - One test calls `self.assertEqual(is_adult(17), False)`. Write its partner for 18.

cards:
  - id: assert-equal
    stepId: first-test-case
    front: In a `unittest` test, how do you check that `total` is 55?
    back: '`self.assertEqual(total, 55)`'
  - id: which-methods-run
    stepId: test-that-never-runs
    front: Which methods of a `TestCase` does `unittest` run as tests?
    back: Those whose names start with `test`.
  - id: boundary-cases
    stepId: choose-the-cases
    front: A rule applies from age 18 upwards. Which two ages are most worth testing?
    back: 17 and 18, one on each side of the boundary.
