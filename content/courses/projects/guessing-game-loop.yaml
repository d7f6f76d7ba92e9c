id: guessing-game-loop
title: A fair round of guessing
xp: 20
steps:
  - id: testing-randomness
    kind: code
    title: How do you test luck?
    body: |
      Your game can read a guess and judge it. Now it needs a secret.

      You can't say what a random function should return, but you can
      say what it is **allowed** to return. Call it a thousand times,
      collect the results in a set and look for anything missing or
      extra. This die has a problem.
    code: |
      import random

      def roll_die():
          return random.choice(range(6))

      seen = set()
      for _ in range(1000):
          seen.add(roll_die())
      print(sorted(seen))
    expectedOutput: |
      [0, 1, 2, 3, 4, 5]

  - id: pick-secret
    kind: exercise
    title: Think of a number
    basedOn: guessing-game-one-guess/read-guess
    body: |
      Write the whole function this time. `pick_secret(highest)` returns
      a random whole number from 1 to `highest`, both included.

      So `pick_secret(3)` may return 1, 2 or 3. The tests call it
      hundreds of times to see what turns up.
    starterCode: |
      # Define pick_secret here.
    solution: |
      def pick_secret(highest):
          return random.randint(1, highest)
    incorrectSolutions:
      - |
        def pick_secret(highest):
            return random.choice(range(1, highest))
    tests:
      - testCode: |
          seen = set()
          for _ in range(500):
              seen.add(pick_secret(3))
          print(sorted(seen))
        setupCode: &seed import random; random.seed(1)
        expectedStdout: '[1, 2, 3]'
      - { testCode: 'print(pick_secret(1))', expectedStdout: '1' }
      - testCode: |
          seen = {pick_secret(8) for _ in range(900)}
          print(min(seen), max(seen), len(seen))
        setupCode: *seed
        expectedStdout: 1 8 8
        hidden: true
    hints:
      - The `random` module is already imported at the top.
      - '`random.randint(a, b)` includes both `a` and `b`.'
      - 'Under `def pick_secret(highest):`, return `random.randint(1, ...)`.'

  - id: halving
    kind: text
    title: How many tries is fair?
    body: |
      A clever player always guesses the middle. Even a wrong guess then
      rules out half of the numbers. Starting with 100, the most that
      can be left after each try is:

      ```output
      50, 25, 12, 6, 3, 1, 0
      ```

      So seven tries are always enough. This is the **binary search** that
      you met in Data Structures. Your game will allow exactly as many tries
      as it needs: careful players always win, and careless ones need luck.

      ```diagram
      kind: cells
      code: numbers = list(range(1, 8))
      value: numbers
      indexes: none
      panels:
        - title: From 1 to 7, guess 4
          highlight: '3'
        - title: Too low, so guess 6
          highlight: '5'
          dim: range(4)
      ```

  - id: double-the-range
    kind: quiz
    title: Twice the numbers
    body: Binary search halves the possible numbers with each guess, so seven tries are enough for 1 to 100. How many does it need for 1 to 200?
    choices: ['8', '10', '14', '49']
    correctIndex: 0
    explanation: The first guess cuts 200 numbers down to 100, and seven more finish the job. Even a million takes only 20.
    choiceExplanations:
      - ''
      - That is more than it needs. How many numbers are left after the first guess?
      - Twice the numbers would be twice the work if you tried them one by one. Here each guess halves them.
      - The work grows far more slowly than that. Think about what one guess does to 200 numbers.

  - id: count-tries
    kind: exercise
    title: Count the halvings
    basedOn: pick-secret
    body: |
      Complete `count_tries`. It returns how many times you must halve
      `highest`, rounding down each time, to reach 0.

      From 10 you get 5, 2, 1, 0. That is four halvings, so
      `count_tries(10)` returns `4`.
    starterCode: |
      def count_tries(highest):
          """Return the tries allowed."""
          remaining = highest
          tries = 0
          # Halve remaining until it is 0.
          return tries
    solution: |
      def count_tries(highest):
          """Return the tries allowed."""
          remaining = highest
          tries = 0
          while remaining > 0:
              remaining = remaining // 2
              tries += 1
          return tries
    incorrectSolutions:
      - |
        def count_tries(highest):
            tries = 0
            while highest > 1:
                highest = highest // 2
                tries += 1
            return tries
    tests:
      - { testCode: 'print(count_tries(10))', expectedStdout: '4' }
      - { testCode: 'print(count_tries(100))', expectedStdout: '7' }
      - { testCode: 'print(count_tries(1))', expectedStdout: '1', hidden: true }
    hints:
      - Keep going for as long as any numbers remain, and count each pass.
      - Use a `while` loop. `//` divides and rounds down.
      - 'Under `while remaining > 0:`, set `remaining` to `remaining // 2` and add 1 to `tries`.'

  - id: early-return
    kind: quiz
    title: What does this print?
    body: Here is a classic slip. Watch the indentation.
    code: |
      def find_win(guesses, secret):
          for guess in guesses:
              if guess == secret:
                  return "won"
              return "lost"

      print(find_win([5, 8, 7], 7))
    isOutputPrediction: true
    choices: [won, "lost\nlost\nwon", None, lost]
    correctIndex: 3
    explanation: The second `return` is inside the loop, so the first wrong guess ends the function. It belongs after the loop.
    choiceExplanations:
      - That was the intention. Does the loop ever get as far as 7?
      - A function returns only once for each call.
      - That would need the function to end without reaching a `return`.
      - ''

  - id: play-round
    kind: exercise
    title: Play one round
    basedOn: count-tries
    body: |
      Allow up to `allowed` tries. On each, get a guess from
      `read_guess` and print the clue from `compare_guess`.

      Return the number of tries used as soon as a guess is right, or
      `None` if they run out. With a secret of 7, guessing 5 and then 7
      returns `2` and prints:

      ```output
      Too low
      Correct
      ```

      > The secret is a parameter so that a test can choose it. Randomness stays in one small function.
    starterCode: |
      def play_round(secret, highest):
          """Return tries used or None."""
          allowed = count_tries(highest)
          # Loop over the tries.
    solution: |
      def play_round(secret, highest):
          """Return tries used or None."""
          allowed = count_tries(highest)
          for used in range(1, allowed + 1):
              guess = read_guess(highest)
              print(compare_guess(guess, secret))
              if guess == secret:
                  return used
          return None
    incorrectSolutions:
      - |
        def play_round(secret, highest):
            for used in range(1, count_tries(highest)):
                guess = read_guess(highest)
                print(compare_guess(guess, secret))
                if guess == secret:
                    return used
    tests:
      - stdin: "5\n7"
        testCode: print(play_round(7, 10))
        expectedStdout: "Too low\nCorrect\n2"
      - stdin: "3\n2"
        testCode: print(play_round(1, 3))
        expectedStdout: "Too high\nToo high\nNone"
      - stdin: "2\noops\n3"
        testCode: print(play_round(3, 3))
        expectedStdout: "Too low\nType 1 to 3\nCorrect\n2"
        hidden: true
    hints:
      - Each try has three steps. Read a guess, print its clue, and stop if it is right.
      - '`range(1, allowed + 1)` numbers the tries from 1. Return `None` after the loop.'
      - 'In the loop, write `guess = read_guess(highest)`, then `print(compare_guess(guess, secret))`, then an `if` that returns the number of this try.'

cards:
  - id: test-random-function
    stepId: testing-randomness
    front: How can you test a function whose result is random?
    back: Call it many times. Check that every result is allowed and that every allowed result appears.
  - id: binary-search
    stepId: halving
    front: What does **binary search** do at each step?
    back: It checks the middle of an ordered range and discards the half that can't hold the answer.
  - id: return-after-loop
    stepId: early-return
    front: A function searches with a loop. Where does its "not found" `return` go?
    back: After the loop. Inside it, the function would give up at the first item that doesn't match.
