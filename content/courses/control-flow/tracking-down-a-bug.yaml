id: tracking-down-a-bug
title: Tracking down a bug
xp: 10
introducedConcepts: [builtin:repr, syntax:assert]
steps:
  - id: be-a-detective
    kind: text
    title: Wrong, with no error message
    body: |
      The hardest bugs don't crash. The program runs happily and gives the wrong
      answer. Finding out why is called **debugging**, and it goes much faster
      with a method than with guesses:

      - Find a small input that goes wrong.
      - Work out by hand what should happen.
      - Look at what really happens, with **Step** or a temporary `print()`.
      - Find the first place where the two differ.
      - Change one thing, then test again.

  - id: see-the-invisible
    kind: code
    title: See what is really there
    body: |
      An ordinary `print()` can hide the very clue you need. Spaces at the end
      are invisible, and the string `"12"` looks just like the number `12`.

      `repr()`, short for "representation", shows a value as you would write it
      in code. Strings get their quotes back, so nothing can hide.
    code: |
      city = "Accra "
      print(city)
      print(city == "Accra")
      print(repr(city))
      print(repr("12"), repr(12))
    expectedOutput: "Accra \nFalse\n'Accra '\n'12' 12"

  - id: read-the-evidence
    kind: quiz
    title: Read the evidence
    body: |
      Noor's locker never opens, so she adds line 2 to investigate. It prints
      `'4821'`. What has she learnt?
    code: |
      def open_locker(code):
          print(repr(code))
          if code == 4821:
              print("Open")
    choices:
      - '`code` is a string, not a number'
      - '`code` has a space at the end'
      - The function is never being called
      - '`repr()` has changed what is in `code`'
    correctIndex: 0
    explanation: The quotes give it away. A string never equals a number, so the comparison is always false.
    choiceExplanations:
      - ''
      - A space would show up just before the closing quote.
      - Then line 2 would have printed nothing.
      - '`repr()` only describes a value. The variable stays as it was.'

  - id: see-both-values
    kind: quiz
    format: order-lines
    title: Before and after
    body: Show exactly what `size` holds before it is converted, and then afterwards.
    code: |
      size = "42"
      print("Before", repr(size))
      size = int(size)
      print("After", repr(size))
    expectedOutput: |
      Before '42'
      After 42
    explanation: A `print()` on each side of a line shows what that line does. The quotes from `repr()` tell a string from a number.

  - id: stubborn-quiz
    kind: exercise
    title: Right answer, marked wrong
    body: |
      A pub quiz should accept `nile` with any capitals and any spaces around it.
      Yet `mark_answer(" Nile")` returns `Wrong` instead of `Correct`. A blank
      answer, even one made of spaces, should return `Skipped`.

      Tap **Run** and study what line 3 shows. Fix the bug, then delete that
      temporary `print()`.
    starterCode: |
      def mark_answer(text):
          text.strip().lower()
          print(repr(text))
          if not text:
              return "Skipped"
          if text == "nile":
              return "Correct"
          return "Wrong"
    solution: |
      def mark_answer(text):
          text = text.strip().lower()
          if not text:
              return "Skipped"
          if text == "nile":
              return "Correct"
          return "Wrong"
    incorrectSolutions:
      - |
        def mark_answer(text):
            if not text:
                return "Skipped"
            if "nile" in text.lower():
                return "Correct"
            return "Wrong"
    tests:
      - { testCode: 'print(mark_answer(" Nile"))', expectedStdout: Correct }
      - { testCode: 'print(mark_answer("  "))', expectedStdout: Skipped }
      - { testCode: 'print(mark_answer("juvenile"))', expectedStdout: Wrong, hidden: true }
      - { testCode: 'print(mark_answer("NILE "))', expectedStdout: Correct, hidden: true }
    hints:
      - After line 2, the space and the capital are still there. So what did line 2 achieve?
      - String methods return a new string. They never change the original.
      - Keep the result by starting line 2 with `text =`, and remove line 3.

  - id: cycle-challenge
    kind: exercise
    title: The missing kilometres
    body: |
      Dmitri cycles 1 km on day 1, 2 km on day 2, and so on. `get_distance(3)`
      should return `6`, but it doesn't.

      There are **two** bugs. Try printing `day` and `total` inside the loop to
      find them. Remove that `print()` again before you tap **Check**.
    starterCode: |
      def get_distance(days):
          total = 0
          for day in range(1, days):
              total = +day
          return total
    solution: |
      def get_distance(days):
          total = 0
          for day in range(1, days + 1):
              total += day
          return total
    incorrectSolutions:
      - |
        def get_distance(days):
            total = 0
            for day in range(1, days):
                total += day
            return total
      - |
        def get_distance(days):
            total = 0
            for day in range(1, days + 1):
                total = +day
            return total
    tests:
      - { testCode: 'print(get_distance(3))', expectedStdout: '6' }
      - { testCode: 'print(get_distance(1))', expectedStdout: '1' }
      - { testCode: 'print(get_distance(30))', expectedStdout: '465', hidden: true }
    hints:
      - By hand, the totals after each day are 1, 3 and 6. How many passes do you see, and does the total build up?
      - The range stops a day early. And `total = +day` stores `day` instead of adding it.
      - Use `range(1, days + 1)`, and put the `+` before the `=`.

  - id: assert
    kind: code
    title: Let Python do the checking
    body: |
      Once you know what the answer should be, write it down as code. `assert`
      takes a condition that you believe is true. If it is, nothing happens. If
      not, the program stops with an `AssertionError`. You can add a message
      after a comma.

      Five people need two taxis, so the second check has caught a real bug.

      > Keep your asserts after a fix. They will tell you if the bug ever comes
      > back.
    code: |
      def count_taxis(people):
          return people // 4

      assert count_taxis(4) == 1
      print("4 people: fine")

      taxis = count_taxis(5)
      assert taxis == 2, f"taxis={taxis}"
      print("5 people: fine")
    expectedOutput: |
      4 people: fine
    expectedError: 'AssertionError: taxis=1'

  - id: check-that-catches-it
    kind: quiz
    title: Which check catches the bug?
    body: People aged 18 or over may vote. Which line stops with an `AssertionError`?
    code: |
      def is_voter(age):
          return age > 18
    choices:
      - '`assert is_voter(40)`'
      - '`assert not is_voter(17)`'
      - '`assert is_voter(19)`'
      - '`assert is_voter(18)`'
    correctIndex: 3
    explanation: Only the boundary itself can tell `>` from `>=`. Missing by one is so common that it has a name, the **off-by-one error**.
    choiceExplanations:
      - The function returns `True` for 40, so this passes silently.
      - The function returns `False` for 17, and `not` makes that true.
      - 19 is greater than 18, so this passes.
      - ''

  - id: nobody-left-behind
    kind: exercise
    title: Leave nobody behind
    body: |
      A taxi takes up to 4 people. Fix `count_taxis` so that it returns the
      fewest taxis that will carry everybody, as a whole number. For example, 5
      people need `2`, and 0 people need `0`.

      Keep the asserts. When **Run** shows no `AssertionError`, all three are
      satisfied.
    starterCode: |
      def count_taxis(people):
          taxis = people // 4
          return taxis

      assert count_taxis(0) == 0
      assert count_taxis(4) == 1
      assert count_taxis(5) == 2
    solution: |
      def count_taxis(people):
          taxis = people // 4
          if people % 4 > 0:
              taxis += 1
          return taxis

      assert count_taxis(0) == 0
      assert count_taxis(4) == 1
      assert count_taxis(5) == 2
    incorrectSolutions:
      - |
        def count_taxis(people):
            return people // 4 + 1
      - |
        def count_taxis(people):
            return people // 4 + people % 4
    expectedConcepts:
      anyOf: [syntax:assert]
      message: That works. Can you keep the asserts, so that they tell you if the bug comes back?
    tests:
      - { testCode: 'print(count_taxis(5))', expectedStdout: '2' }
      - { testCode: 'print(count_taxis(11))', expectedStdout: '3' }
      - { testCode: 'print(count_taxis(16))', expectedStdout: '4', hidden: true }
      - { testCode: 'print(count_taxis(0))', expectedStdout: '0', hidden: true }
      - { testCode: 'print(count_taxis(1))', expectedStdout: '1', hidden: true }
    hints:
      - '`people // 4` counts only the full taxis. Who is still on the pavement?'
      - '`people % 4` is the number left over. However many that is, they need one more taxi.'
      - Before the `return`, add 1 to `taxis` under `if people % 4 > 0:`.

cards:
  - id: why-repr
    stepId: see-the-invisible
    front: Why is `print(repr(value))` better than `print(value)` for debugging?
    back: It shows strings in quotes, so you can spot stray spaces and tell `'5'` from `5`.
  - id: assert-false
    stepId: assert
    front: What does `assert total == 10` do?
    back: Nothing if `total` is 10. Otherwise it stops the program with an `AssertionError`.
  - id: test-boundaries
    stepId: check-that-catches-it
    front: Which values are the best tests of a rule such as "18 or over"?
    back: The boundary and its neighbours, here 17, 18 and 19. They expose off-by-one errors.
