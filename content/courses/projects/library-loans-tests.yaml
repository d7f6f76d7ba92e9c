id: library-loans-tests
title: Testing the library
xp: 20
steps:
  - id: arrange-act-assert
    kind: code
    title: Now you write the tests
    body: |
      A good test has three beats. **Arrange** a situation, **act** once, and
      **assert** what should be true. Shared arranging goes in `setUp`, which
      `unittest` calls before **each** test.

      The last lines load one class's tests and gather the outcome in a
      `TestResult`, so a program can check itself and carry on.
    code: |
      import unittest

      class ShelfTest(unittest.TestCase):
          def setUp(self):
              self.shelf = ["Emma", "Kim"]

          def test_pop_gives_last(self):
              title = self.shelf.pop()
              self.assertEqual(title, "Kim")

      loader = unittest.TestLoader()
      suite = loader.loadTestsFromTestCase(
          ShelfTest
      )
      result = suite.run(unittest.TestResult())
      print(result.testsRun)
      print(result.wasSuccessful())
    expectedOutput: |
      1
      True

  - id: fresh-set-up
    kind: quiz
    title: What does the next test see?
    body: '`setUp` creates a shelf of two books. One test removes a book, and then another test starts. How many are on its shelf?'
    choices: [One, Two, Three, It depends on their order]
    correctIndex: 1
    explanation: '`setUp` runs afresh for every test, so tests can''t disturb each other and can run in any order.'
    choiceExplanations:
      - That would be so if the tests shared one list. How often does `setUp` run?
      - ''
      - '`setUp` makes a new list. It doesn''t add to the old one.'
      - That is the very problem that `setUp` exists to prevent.

  - id: test-late-fine
    kind: exercise
    title: Test the fine
    basedOn: library-loans-rules/return-book
    body: |
      `setUp` lends Emma, due on 15 May 2026. Finish the test: return Emma on
      **18 May** and assert that the fine is exactly `60`.

      A test is worth having only if it can fail. So yours will be run against
      the real library, where it must pass, and against broken ones, where it
      must not.
    starterCode: |
      def run_tests():
          """Return True if all tests pass."""
          loader = unittest.TestLoader()
          suite = loader.loadTestsFromTestCase(
              LibraryTest
          )
          result = unittest.TestResult()
          suite.run(result)
          return result.wasSuccessful()

      class LibraryTest(unittest.TestCase):
          def setUp(self):
              self.day = date(2026, 5, 1)
              self.library = Library(["Emma"])
              self.library.lend_book(
                  "Emma", "Ana", self.day
              )

          def test_late_fine(self):
              """3 days late costs 60p."""
              # Act, then assert.
    solution: |
      def run_tests():
          """Return True if all tests pass."""
          loader = unittest.TestLoader()
          suite = loader.loadTestsFromTestCase(
              LibraryTest
          )
          result = unittest.TestResult()
          suite.run(result)
          return result.wasSuccessful()

      class LibraryTest(unittest.TestCase):
          def setUp(self):
              self.day = date(2026, 5, 1)
              self.library = Library(["Emma"])
              self.library.lend_book(
                  "Emma", "Ana", self.day
              )

          def test_late_fine(self):
              """3 days late costs 60p."""
              fine = self.library.return_book(
                  "Emma", date(2026, 5, 18)
              )
              self.assertEqual(fine, 60)
    incorrectSolutions:
      - |
        def run_tests():
            test = LibraryTest("test_late_fine")
            return test.run().wasSuccessful()

        class LibraryTest(unittest.TestCase):
            def test_late_fine(self):
                loan = Loan("Ana", date(2026, 5, 1))
                fine = loan.calculate_fine(date(2026, 5, 18))
                self.assertTrue(fine > 0)
    tests:
      - testCode: |
          test = LibraryTest()
          test.setUp()
          test.test_late_fine()
          print("Passes on the real library")
        expectedStdout: Passes on the real library
      - testCode: |
          DAILY_FINE = 25  # a deliberate bug
          print("Bug caught:", not run_tests())
        expectedStdout: 'Bug caught: True'
      - testCode: |
          LOAN_DAYS = 15  # a deliberate bug
          print("Wrong date caught:", not run_tests())
        expectedStdout: 'Wrong date caught: True'
        hidden: true
    hints:
      - The library is `self.library`, and `return_book` gives you the fine.
      - Compare with a plain `60`. A test that recalculates the answer can repeat the code's mistake.
      - 'After `fine = self.library.return_book("Emma", date(2026, 5, 18))`, call `self.assertEqual(...)`.'

  - id: assert-raises
    kind: text
    title: When an error is the right answer
    body: |
      Refusals need tests too. But an exception would normally end the test,
      so tell `unittest` that you expect one:

      ```python
      with self.assertRaises(ValueError):
          int("twelve")
      ```

      This passes if the block raises `ValueError`, and **fails if nothing is
      raised**. Keep the block to the one call that should fail. Otherwise a
      different line could raise the error and pass the test by accident.

  - id: test-refusal
    kind: exercise
    title: Test a refusal
    basedOn: test-late-fine
    body: |
      Ana already has Emma. Assert that lending Emma to Raj on `self.day`
      raises `LoanError`.

      Your test must pass on the real library, and fail on one that has lost
      its guard or raises some other error.
    starterCode: |2
          def test_lending_twice(self):
              """A lent title is refused."""
              # Expect a LoanError.
    solution: |2
          def test_lending_twice(self):
              """A lent title is refused."""
              with self.assertRaises(LoanError):
                  self.library.lend_book(
                      "Emma", "Raj", self.day
                  )
    incorrectSolutions:
      - |2
            def test_lending_twice(self):
                try:
                    self.library.lend_book("Emma", "Raj", self.day)
                except LoanError:
                    pass
    tests:
      - testCode: |
          test = LibraryTest()
          test.setUp()
          test.test_lending_twice()
          print("Passes on the real library")
        expectedStdout: Passes on the real library
      - testCode: |
          def lend_always(self, title, name, day):
              self.loans[title] = Loan(name, day)

          Library.lend_book = lend_always
          print("Bug caught:", not run_tests())
        expectedStdout: 'Bug caught: True'
      - testCode: |
          def lend_or_crash(self, title, name, day):
              if title in self.loans:
                  raise KeyError(title)
              self.loans[title] = Loan(name, day)

          Library.lend_book = lend_or_crash
          print("Wrong error caught:", not run_tests())
        expectedStdout: 'Wrong error caught: True'
        hidden: true
    hints:
      - '`setUp` has made the first loan. Your test only attempts the second.'
      - 'Open a block with `with self.assertRaises(LoanError):`.'
      - 'Inside it, call `self.library.lend_book("Emma", "Raj", self.day)`.'

  - id: test-never-runs
    kind: quiz
    title: Spot the error
    body: The second assertion is plainly false, yet no failure is ever reported. Why not?
    code: |
      import unittest

      class FineTest(unittest.TestCase):
          def test_one_day(self):
              self.assertEqual(1 * 20, 20)

              def test_two_days(self):
                  self.assertEqual(2 * 20, 9)
    choices:
      - The class has no `setUp` method to call
      - The method doesn't return its result
      - The second test is defined inside the first
    correctIndex: 2
    explanation: Indented that far, it is a local function that nothing calls, not a method. Make each new test fail once, to prove that it runs.
    choiceExplanations:
      - '`setUp` is optional.'
      - A failed assertion raises an exception, so there is nothing to return.
      - ''

  - id: whole-library
    kind: exercise
    title: Open the front desk
    basedOn: test-refusal
    snippetTitle: Library loans
    body: |
      The desk runs your tests, then takes commands such as `lend emma ana`.
      Because you never tied the rules to the clock, it can even offer
      `wait 17`, which jumps 17 days ahead.

      Add the missing case, `return` and a title. It takes the book back and
      prints the fine, even if that is 0. The words arrive capitalised, as in
      `["Return", "Emma"]`.

      ```output
      Fine: 60p
      ```
    starterCode: |
      TITLES = ["Dracula", "Emma", "Heidi", "Kim"]
      HELP = """shelf, lend TITLE NAME,
      return TITLE, wait DAYS, quit"""

      def run_command(library, words, today):
          match words:
              case ["Shelf"]:
                  titles = library.list_available()
                  print(", ".join(titles) or "All out")
              case ["Lend", title, name]:
                  library.lend_book(title, name, today)
                  print(name, "has", title)
              # Add the Return case.
              case _:
                  print(HELP)

      def add_days(today, text):
          if not text.isdigit() or len(text) > 4:
              print(HELP)
              return today
          print("Days passed:", text)
          return today + timedelta(days=int(text))

      def main():
          print("Tests pass:", run_tests())
          library = Library(TITLES)
          today = date.today()
          while True:
              text = input("Command or help: ")
              words = text.title().split()
              match words:
                  case ["Quit"]:
                      break
                  case ["Wait", days]:
                      today = add_days(today, days)
                      continue
              try:
                  run_command(library, words, today)
              except LoanError as error:
                  print(error)

      main()
    solution: |
      TITLES = ["Dracula", "Emma", "Heidi", "Kim"]
      HELP = """shelf, lend TITLE NAME,
      return TITLE, wait DAYS, quit"""

      def run_command(library, words, today):
          match words:
              case ["Shelf"]:
                  titles = library.list_available()
                  print(", ".join(titles) or "All out")
              case ["Lend", title, name]:
                  library.lend_book(title, name, today)
                  print(name, "has", title)
              case ["Return", title]:
                  fine = library.return_book(title, today)
                  print(f"Fine: {fine}p")
              case _:
                  print(HELP)

      def add_days(today, text):
          if not text.isdigit() or len(text) > 4:
              print(HELP)
              return today
          print("Days passed:", text)
          return today + timedelta(days=int(text))

      def main():
          print("Tests pass:", run_tests())
          library = Library(TITLES)
          today = date.today()
          while True:
              text = input("Command or help: ")
              words = text.title().split()
              match words:
                  case ["Quit"]:
                      break
                  case ["Wait", days]:
                      today = add_days(today, days)
                      continue
              try:
                  run_command(library, words, today)
              except LoanError as error:
                  print(error)

      main()
    incorrectSolutions:
      - |
        print("Tests pass:", run_tests())
        library = Library(["Emma"])
        today = date(2026, 5, 1)
        while True:
            match input().title().split():
                case ["Quit"]:
                    break
                case ["Lend", title, name]:
                    library.lend_book(title, name, today)
                    print(name, "has", title)
                case ["return", title]:
                    fine = library.return_book(title, today)
                    print(f"Fine: {fine}p")
    tests:
      - stdin: "lend emma ana\nwait 17\nreturn emma\nquit"
        expectedStdout: "Tests pass: True\nAna has Emma\nDays passed: 17\nFine: 60p"
      - stdin: "return kim\nlend kim raj\nreturn kim\nshelf\nquit"
        expectedStdout: |
          Tests pass: True
          Not on loan
          Raj has Kim
          Fine: 0p
          Dracula, Emma, Heidi, Kim
      - stdin: "lend heidi eve\nwait 365\nreturn heidi\nquit"
        expectedStdout: "Tests pass: True\nEve has Heidi\nDays passed: 365\nFine: 500p"
        hidden: true
    hints:
      - Follow the `Lend` case. `main` already catches any `LoanError`.
      - 'The pattern is `case ["Return", title]:`, with a capital R.'
      - 'Get `fine = library.return_book(title, today)`, then print it with an f-string.'

cards:
  - id: arrange-act-assert
    stepId: arrange-act-assert
    front: What are the three parts of a well-shaped test?
    back: '**Arrange** the situation, **act** once, and **assert** the result.'
  - id: assert-raises
    stepId: assert-raises
    front: In `unittest`, how do you check that a call raises `ValueError`?
    back: 'Put the call inside `with self.assertRaises(ValueError):`. The test fails if nothing is raised.'
  - id: see-it-fail
    stepId: test-never-runs
    front: Why break your code on purpose after you write a test?
    back: To see the test fail. That proves that it runs, and that it can detect the bug.
