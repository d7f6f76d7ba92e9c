id: what-a-job-needs
title: What a job also needs
xp: 10
steps:
  - id: the-honest-answer
    kind: text
    title: Is this enough for a job?
    body: |
      To save hours in the job that you have, yes. To be hired as a programmer,
      not yet. Junior posts draw many applicants, and most people need months
      more practice, on a computer. Employers also look for:

      - Git and the terminal
      - tests for your code
      - SQL, which you'll start in Real Projects
      - one field's tools, such as Django for websites or pandas for data
      - things that you have built

      > Read ten adverts for the job that you want, and learn what keeps coming up.

  - id: pytest
    kind: text
    title: Testing with pytest
    body: |
      You've met `unittest`. Many teams prefer **pytest**, a package in which a
      test is a plain function with a plain `assert`. This is `test_tips.py`:

      ```python
      from tips import add_tip

      def test_adds_a_tenth():
          assert add_tip(50) == 55
      ```

      On a computer, run `pip install pytest`, then `pytest`. It finds the files
      and functions whose names start with `test_`, and runs them all. When one
      fails, it shows both values, as in `assert 60 == 55`.

  - id: write-a-test
    kind: quiz
    format: fill-gaps
    title: A test that can fail
    body: This app has no pytest, so we call the test ourselves. Make it catch the bug.
    code: |
      def double_price(price):
          return price + 2
      def test_doubles():
          price = ____
          expected = price * 2
          result = double_price(price)
          ____ result == expected
      try:
          test_doubles()
      except AssertionError:
          print("Bug caught")
    answer: ['5', assert]
    distractors: ['2', return]
    expectedOutput: Bug caught
    explanation: A test needs an `assert`, and an example that the bug gets wrong. With 2, adding and doubling happen to agree.

  - id: catch-the-bugs
    kind: exercise
    title: Test the edges
    body: |
      `get_fare(age)` should be 0 for under 5s, 2 from 5 to 15, and 4 from 16.

      Add pytest-style tests. They must pass while `fares.py` is correct, and at
      least one must fail if either boundary slips by a year, up or down.

      Our `runner.py` stands in for pytest. Check tries your tests on the
      correct function and on four faulty ones.
    inputFiles:
      fares.py: |
        def get_fare(age):
            if age < 5:
                return 0
            return 2 if age < 16 else 4
      runner.py: |
        def run_tests(names):
            function_type = type(run_tests)
            for name, test in names.items():
                if type(test) is not function_type:
                    continue
                if name.startswith("test"):
                    try:
                        test()
                    except AssertionError:
                        return "a test fails"
            return "all tests pass"
    starterCode: |
      from fares import get_fare

      def test_age_4_is_free():
          assert get_fare(4) == 0
    solution: |
      from fares import get_fare

      def test_age_4_is_free():
          assert get_fare(4) == 0

      def test_age_5_is_a_child():
          assert get_fare(5) == 2

      def test_age_15_is_a_child():
          assert get_fare(15) == 2

      def test_age_16_is_an_adult():
          assert get_fare(16) == 4
    otherSolutions:
      - |
        import fares
        def test_every_age():
            expected = [0] * 5 + [2] * 11 + [4] * 4
            assert [fares.get_fare(age) for age in range(20)] == expected
    incorrectSolutions:
      - |
        from fares import get_fare
        def test_typical_ages():
            assert get_fare(4) == 0
            assert get_fare(10) == 2
            assert get_fare(40) == 4
    tests:
      - testCode: |
          from runner import run_tests
          print("Correct fares:", run_tests(globals()))
        expectedStdout: 'Correct fares: all tests pass'
      - inputFiles: { fares.py: "def get_fare(age):\n    return 0 if age < 6 else 2 if age < 16 else 4\n" }
        testCode: |
          from runner import run_tests
          print("Age 5 goes free:", run_tests(globals()))
        expectedStdout: 'Age 5 goes free: a test fails'
      - inputFiles: { fares.py: "def get_fare(age):\n    return 0 if age < 5 else 2 if age < 15 else 4\n" }
        testCode: |
          from runner import run_tests
          print("Age 15 pays 4:", run_tests(globals()))
        expectedStdout: 'Age 15 pays 4: a test fails'
      - inputFiles: { fares.py: "def get_fare(age):\n    return 0 if age < 4 else 2 if age < 16 else 4\n" }
        testCode: |
          from runner import run_tests
          print("Age 4 pays 2:", run_tests(globals()))
        expectedStdout: 'Age 4 pays 2: a test fails'
        hidden: true
      - inputFiles: { fares.py: "def get_fare(age):\n    return 0 if age < 5 else 2 if age < 17 else 4\n" }
        testCode: |
          from runner import run_tests
          print("Age 16 pays 2:", run_tests(globals()))
        expectedStdout: 'Age 16 pays 2: a test fails'
        hidden: true
    hints:
      - An age in the middle of a band says nothing about its edges. Test the age on each side of each boundary.
      - Age 4 is done. That leaves 5, 15 and 16, in functions whose names start with `test_`.
      - 'One is `def test_age_5_is_a_child():`, with `assert get_fare(5) == 2` inside.'

  - id: portfolio
    kind: text
    title: Show what you can do
    body: |
      A **portfolio** is work that an employer can look at, usually on GitHub.
      Two or three finished projects beat twenty copied tutorials. Each should:

      - solve a real problem, however small
      - have a README that says what it does and how to run it
      - have tests, and a history of small commits
      - be code that you can explain, line by line, even if an AI tool helped

      > Automating part of your present job counts as experience. Ask first, and never publish your employer's code or data.

  - id: interviews
    kind: text
    title: The interview
    body: |
      Expect to talk through a project, find a bug in someone's code, and solve
      a small problem, live or at home. They're watching how you work:

      1. Ask about anything unclear, such as empty or invalid input.
      2. Work an example by hand.
      3. Say your plan aloud, and write the simple version.
      4. Test the edges before you say that it's done.

      "I don't know, but here's how I'd find out" is a good answer.

      > The interview challenges in Practice are made for this. Try them aloud.

  - id: review-some-code
    kind: quiz
    format: select-line
    title: Review a colleague's code
    body: This should say whether every shift has someone on it.
    code: |
      def is_covered(shifts):
          for names in shifts:
              if not names:
                  return False
              return True
      print(is_covered([["Al"]]))
      print(is_covered([["Al"], []]))
    expectedOutput: "True\nFalse"
    actualOutput: "True\nTrue"
    corrections:
      - { line: 5, code: '    return True' }
    explanation: '`return True` is inside the loop, so only the first shift is looked at. A test with just one shift would never notice.'

  - id: interview-task
    kind: exercise
    title: An interview task
    body: |
      "Staff type times like `1h 30m`. Write `parse_minutes(text)` to return the
      minutes as an int."

      You ask some questions, and learn:

      - There are one or more parts, separated by spaces. Extra spaces are
        fine.
      - A part is digits, then `h` or `m`, in either case.
      - They can come in either order, but each unit only once.
      - Anything else, even empty text, raises `ValueError`.
    starterCode: |
      def parse_minutes(text):
          # Simple version first, then edges
          pass
    solution: |
      def parse_minutes(text):
          parts = text.lower().split()
          if not parts:
              raise ValueError("text is empty")

          unit_sizes = {"h": 60, "m": 1}
          minutes = {}
          for part in parts:
              digits, unit = part[:-1], part[-1]
              if not digits.isdigit():
                  raise ValueError(f"Bad number: {part}")
              if unit not in unit_sizes or unit in minutes:
                  raise ValueError(f"Bad unit: {part}")
              minutes[unit] = int(digits) * unit_sizes[unit]
          return sum(minutes.values())
    otherSolutions:
      - |
        import re
        def parse_minutes(text):
            text = text.strip().lower()
            if not re.fullmatch(r"\d+h( +\d+m)?|\d+m( +\d+h)?", text):
                raise ValueError(text)
            parts = re.findall(r"(\d+)(.)", text)
            return sum(int(n) * (60 if unit == "h" else 1) for n, unit in parts)
    incorrectSolutions:
      - |
        def parse_minutes(text):
            total = 0
            for part in text.lower().split():
                total += int(part[:-1]) * (60 if part[-1] == "h" else 1)
            return total
    tests:
      - { testCode: print(parse_minutes("1h 30m")), expectedStdout: '90' }
      - testCode: |
          for text in ["", "90", "1h 2h"]:
              try:
                  print(repr(text), parse_minutes(text))
              except ValueError:
                  print(repr(text), "refused")
        expectedStdout: "'' refused\n'90' refused\n'1h 2h' refused"
      - testCode: |
          for text in [" 5M   12H ", "0m", "135m"]:
              print(repr(text), parse_minutes(text))
        expectedStdout: "' 5M   12H ' 725\n'0m' 0\n'135m' 135"
        hidden: true
      - testCode: |
          for text in ["  ", "-5m", "h", "1h 3s", "0m 5M"]:
              try:
                  print(repr(text), parse_minutes(text))
              except ValueError:
                  print(repr(text), "refused")
        expectedStdout: "'  ' refused\n'-5m' refused\n'h' refused\n'1h 3s' refused\n'0m 5M' refused"
        hidden: true
    hints:
      - Get `1h 30m` working first. Then turn each of the other rules into a check that raises.
      - '`text.lower().split()` gives the parts. In each, `part[:-1]` should be digits, and `part[-1]` is the unit.'
      - Keep a dictionary from each unit to its minutes. Raise `ValueError` if `not digits.isdigit()`, if the unit is unknown, or if it's already in there.

cards:
  - id: pytest-test
    stepId: pytest
    front: What does a test look like in **pytest**?
    back: A function whose name starts with `test_`, with a plain `assert` inside.
  - id: boundary-tests
    stepId: catch-the-bugs
    front: A rule applies from age 16. Which two ages should you test?
    back: 15 and 16, one on each side of the boundary.
  - id: ask-first
    stepId: interviews
    front: An interviewer gives you a problem. What do you do before you write any code?
    back: Ask about unclear cases, work an example by hand, and say your plan aloud.
