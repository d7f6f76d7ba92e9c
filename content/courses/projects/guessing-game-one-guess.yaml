id: guessing-game-one-guess
title: Planning a guessing game
xp: 20
steps:
  - id: plan
    kind: text
    title: Start with a sentence
    body: |
      Nobody writes a whole program in one go. Programmers describe it
      in plain words first, then hunt for the verbs:

      The computer **picks** a secret number. It **reads** a guess and
      **compares** it with the secret, until you win or run out of
      tries. Then it **scores** the round.

      Each verb becomes a small function that you can test by itself.
      Three lessons from now, they will add up to a game.

      > Each exercise starts from your own program so far. A comment near the bottom shows where your new piece goes.

  - id: compare-guess
    kind: exercise
    title: Higher or lower?
    body: |
      Begin at the heart of the game. Finish `compare_guess` so that it
      **returns** `"Too low"`, `"Too high"` or `"Correct"`.

      With a guess of 30 and a secret of 42, `compare_guess(30, 42)`
      returns `"Too low"`.

      Imports belong at the top of a file, so `random` is already there
      for later.
    starterCode: |
      import random

      def compare_guess(guess, secret):
          """Return the clue for guess."""
          # Return one of the three clues.
    solution: |
      import random

      def compare_guess(guess, secret):
          """Return the clue for guess."""
          if guess < secret:
              return "Too low"
          if guess > secret:
              return "Too high"
          return "Correct"
    incorrectSolutions:
      - |
        def compare_guess(guess, secret):
            if guess < secret:
                return "Too low"
            return "Too high"
    tests:
      - { testCode: 'print(compare_guess(30, 42))', expectedStdout: Too low }
      - { testCode: 'print(compare_guess(43, 42))', expectedStdout: Too high }
      - { testCode: 'print(compare_guess(7, 7))', expectedStdout: Correct, hidden: true }
    hints:
      - A guess is below the secret, above it or equal to it.
      - Use an `if` for each of the first two cases, and `return` rather than `print`.
      - 'Start with `if guess < secret:` and, under it, `return "Too low"`.'

  - id: edges
    kind: code
    title: Bugs live at the edges
    body: |
      This function should accept any roll of a die. Test it with 3 and
      it looks fine. Test the **boundary values**, the ones on each
      limit and just outside it, and the truth comes out: it rejects
      a six.
    code: |
      def is_valid_roll(roll):
          return roll in range(1, 6)

      for roll in [0, 1, 6, 7]:
          print(roll, is_valid_roll(roll))
    expectedOutput: |
      0 False
      1 True
      6 False
      7 False

  - id: choose-test-values
    kind: quiz
    title: Choose your tests
    body: A railcard is for ages 16 to 25. Which four ages are most likely to expose a `<` that should be `<=`?
    choices: ['18, 20, 22, 24', '0, 10, 50, 100', '15, 16, 25, 26', '14, 17, 24, 27']
    correctIndex: 2
    explanation: '`<` and `<=` disagree only on the limit itself, so test each limit and its neighbour outside.'
    choiceExplanations:
      - All four are comfortably inside, where `<` and `<=` agree.
      - All four are far outside, so both versions reject them.
      - ''
      - Close, but for which ages do `<` and `<=` give different answers?

  - id: parse-guess
    kind: exercise
    title: Fix the gatekeeper
    basedOn: compare-guess
    body: |
      To **parse** text is to turn it into a value. `parse_guess` should
      return the whole number in `text` if it is from 1 to `highest`,
      both included. For anything else it should return `None`.

      So `parse_guess("7", 10)` is `7` and `parse_guess("cat", 10)` is
      `None`. Those two work, but two boundary values don't. Fix them.
    starterCode: |
      def parse_guess(text, highest):
          """Return a number or None."""
          try:
              guess = int(text)
          except ValueError:
              return None
          # Fix the condition below.
          if 0 <= guess < highest:
              return guess
          return None
    solution: |
      def parse_guess(text, highest):
          """Return a number or None."""
          try:
              guess = int(text)
          except ValueError:
              return None
          if 1 <= guess <= highest:
              return guess
          return None
    incorrectSolutions:
      - |
        def parse_guess(text, highest):
            if text.isdigit() and 0 <= int(text) <= highest:
                return int(text)
    tests:
      - testCode: |
          print(parse_guess("7", 10))
          print(parse_guess("cat", 10))
        expectedStdout: "7\nNone"
      - testCode: |
          print(parse_guess("10", 10))
          print(parse_guess("11", 10))
        expectedStdout: "10\nNone"
      - testCode: |
          print(parse_guess("0", 50))
          print(parse_guess("1", 50))
        expectedStdout: "None\n1"
        hidden: true
    hints:
      - With `highest` at 10, work out the condition for 0, 1, 10 and 11.
      - It lets 0 in and keeps `highest` out. Both ends need a change.
      - 'The line starts `if 1 <= guess`, and needs `<=` on the other side too.'

  - id: read-guess
    kind: exercise
    title: Ask until it makes sense
    basedOn: parse-guess
    body: |
      A slip of the thumb shouldn't cost a try. Make `read_guess` ask
      with `input()`, using any prompt, until `parse_guess` accepts the
      answer. Then return the number.

      After each bad answer, print a reminder. When `highest` is 10:

      ```output
      Type 1 to 10
      ```
    starterCode: |
      def read_guess(highest):
          """Ask for a valid guess."""
          # Loop until the guess is valid.
    solution: |
      def read_guess(highest):
          """Ask for a valid guess."""
          while True:
              text = input("Guess: ")
              guess = parse_guess(text, highest)
              if guess is not None:
                  return guess
              print(f"Type 1 to {highest}")
    incorrectSolutions:
      - |
        def read_guess(highest):
            guess = parse_guess(input(), highest)
            if guess is None:
                print(f"Type 1 to {highest}")
                guess = parse_guess(input(), highest)
            return guess
    tests:
      - { stdin: '4', testCode: 'print(read_guess(10))', expectedStdout: '4' }
      - { stdin: "ten\n10", testCode: 'print(read_guess(10))', expectedStdout: "Type 1 to 10\n10" }
      - stdin: "0\n51\n25"
        testCode: print(read_guess(50) + 1)
        expectedStdout: "Type 1 to 50\nType 1 to 50\n26"
        hidden: true
    hints:
      - You can't know how many bad answers will come, so loop until a good one does.
      - Inside `while True:`, pass the input to `parse_guess`. A `return` ends the loop too.
      - 'After `guess = parse_guess(input("Guess: "), highest)`, return `guess` if it `is not None`. Otherwise print the reminder.'

cards:
  - id: find-functions
    stepId: plan
    front: You have an idea for a program. What is a quick way to find the functions it needs?
    back: Describe it in plain sentences and pick out the verbs. Each is a candidate for one small function.
  - id: boundary-values
    stepId: edges
    front: A function should accept the numbers 1 to 10. Which four values test it best?
    back: 0, 1, 10 and 11. These are the **boundary values**, on each limit and just outside it.
