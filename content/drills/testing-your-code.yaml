id: testing-your-code
items:
  - id: write-a-test
    format: fill-gaps
    body: Write a test that passes. The last line runs it.
    code: |
      import unittest
      class SumTest(unittest.____):
          def test_total(self):
              total = 2 + ____
              self.____(total, 5)
              print("Passed")
      SumTest().test_total()
    answer: [TestCase, '3', assertEqual]
    distractors: [main, assert, '5']
    expectedOutput: Passed
    explanation: A test class inherits `assertEqual()` from `TestCase`. It takes what you got and what you expected.

  - id: arrange-act-assert
    format: order-lines
    body: Test that sorting works. The last line runs the test.
    leadingCode: |
      from unittest import TestCase
      class SortTest(TestCase):
          def test_sort(self):
    code: |2
              row = [2, 1]
              row.sort()
              low = row[0]
              self.assertEqual(low, 1)
    trailingCode: |2
              print("Passed")
      SortTest().test_sort()
    expectedOutput: Passed
    explanation: A test sets up its data, does the thing being tested, and only then checks the result.

  - id: bug-at-the-boundary
    format: select-line
    body: Bags of up to 20 kg are free. The test is right, and it has found a bug.
    code: |
      from unittest import TestCase
      def get_fee(kg):
          return 0 if kg < 20 else 9
      class FeeTest(TestCase):
          def test_limit(self):
              kg = 20
              fee = get_fee(kg)
              self.assertEqual(fee, 0)
              print(kg, "costs", fee)
      FeeTest().test_limit()
    expectedOutput: 20 costs 0
    actualOutput: AssertionError
    corrections:
      - {line: 3, code: '    return 0 if kg <= 20 else 9'}
    explanation: Bugs gather at boundaries, which is why the test tries exactly 20. "Up to 20" needs `<=`.

  - id: pass-or-fail
    format: match-pairs
    code: |
      from unittest import TestCase
      def check_six(value):
          test = TestCase()
          test.assertEqual(value, 6)
          return "Passed"
    pairs:
      - [check_six(2 * 3), '"Passed"']
      - [check_six("6"), AssertionError]
      - [check_six("3"+3), TypeError]
    explanation: '`assertEqual()` is silent when the values are equal, and raises an `AssertionError` when they differ. Code that crashes never reaches the check.'
