id: guessing-game-rounds
title: Levels and scores for the guessing game
xp: 20
steps:
  - id: examples-first
    kind: text
    title: Examples before code
    body: |
      One round works. Points and levels will make people want another.

      "Quicker wins score more" is too vague to code, so work out some
      examples by hand. With 7 tries allowed:

      - a win on try 7 scores 10
      - a win on try 6 scores 20
      - a win on try 1 scores 70
      - a loss scores 0

      Now the rule shows itself: 10 points for winning, plus 10 for each
      spare try. Better still, your examples are ready-made tests.

  - id: calculate-score
    kind: exercise
    title: Turn examples into a rule
    basedOn: guessing-game-loop/play-round
    body: |
      Return 10 points for a win, plus 10 for each try that wasn't used.
      `calculate_score(6, 7)` returns `20`.

      After a lost round, `used` is `None` and the score is `0`.
    starterCode: |
      def calculate_score(used, allowed):
          """Return a round's points."""
          # Handle a loss, then a win.
    solution: |
      def calculate_score(used, allowed):
          """Return a round's points."""
          if used is None:
              return 0
          return 10 + 10 * (allowed - used)
    incorrectSolutions:
      - |
        def calculate_score(used, allowed):
            return 10 + 10 * (allowed - used)
    tests:
      - { testCode: 'print(calculate_score(6, 7))', expectedStdout: '20' }
      - { testCode: 'print(calculate_score(None, 7))', expectedStdout: '0' }
      - { testCode: 'print(calculate_score(4, 4))', expectedStdout: '10', hidden: true }
    hints:
      - You can't do sums with `None`, so deal with the loss first.
      - The number of spare tries is `allowed - used`.
      - 'Return 0 `if used is None`. After that, return `10 + 10 * (...)`.'

  - id: settings-as-data
    kind: code
    title: Keep the choices in data
    body: |
      You could write an `elif` for every level, but a dictionary is
      easier to extend. Here the prompt and the lookup both come from
      `SIZES`, so they can never disagree.

      Capitals mark a **constant**: a setting that the program reads
      but never changes.

      > Add a `"huge"` size. How many lines did you have to touch?
    code: |
      SIZES = {"small": 250, "large": 400}

      menu = "/".join(SIZES)
      size = input(f"{menu}: ")
      print(SIZES[size], "ml")
    stdin: large
    expectedOutput: |
      small/large: large
      400 ml

  - id: choose-level
    kind: exercise
    title: Choose a level
    basedOn: calculate-score
    body: |
      Complete the loop. If `name` is in `LEVELS`, return that level's
      highest number, such as `10` for `easy`. If it is `quit`, return
      `None`. For anything else, print this and let the loop ask again:

      ```output
      No such level
      ```
    starterCode: |
      LEVELS = {
          "easy": 10,
          "normal": 100,
          "hard": 1000,
      }

      def choose_level():
          """Return a limit or None."""
          menu = "/".join(LEVELS)
          while True:
              name = input(f"{menu}/quit: ")
              name = name.strip().lower()
              # Handle the three cases.
    solution: |
      LEVELS = {
          "easy": 10,
          "normal": 100,
          "hard": 1000,
      }

      def choose_level():
          """Return a limit or None."""
          menu = "/".join(LEVELS)
          while True:
              name = input(f"{menu}/quit: ")
              name = name.strip().lower()
              if name in LEVELS:
                  return LEVELS[name]
              if name == "quit":
                  return None
              print("No such level")
    incorrectSolutions:
      - |
        LEVELS = {"easy": 10, "normal": 100, "hard": 1000}

        def choose_level():
            return LEVELS.get(input().strip().lower())
      - |
        LEVELS = {
            "easy": 10,
            "normal": 100,
            "hard": 1000,
        }

        def choose_level():
            """Return a limit or None."""
            menu = "/".join(LEVELS)
            while True:
                name = input(f"{menu}/quit: ")
                name = name.strip().lower()
                if name in LEVELS:
                    return LEVELS[name]
                if name <= "quit":
                    return None
                print("No such level")
    tests:
      - { stdin: easy, testCode: 'print(choose_level())', expectedStdout: '10' }
      - { stdin: quit, testCode: 'print(choose_level())', expectedStdout: None }
      - stdin: "tricky\nHard"
        testCode: print(choose_level())
        expectedStdout: "No such level\n1000"
        hidden: true
      - stdin: "expert\nnormal"
        testCode: print(choose_level())
        expectedStdout: "No such level\n100"
        hidden: true
    hints:
      - Two of the cases leave the function. The third only prints.
      - '`name in LEVELS` tells you whether the lookup is safe.'
      - 'Write `if name in LEVELS:` with `return LEVELS[name]`, a second `if` for `"quit"`, then the `print`.'

  - id: running-total
    kind: quiz
    format: order-lines
    title: Keep the best round
    body: Three rounds earn 30, 50 and 20 points. Show the record after each.
    code: |
      best = 0
      for points in [30, 50, 20]:
          best = max(best, points)
          print("Best:", best)
    expectedOutput: |
      Best: 30
      Best: 50
      Best: 50
    explanation: Whatever must last from round to round is created above the loop. Each pass updates it, then shows it.

  - id: whole-game
    kind: exercise
    title: Put the game together
    basedOn: choose-level
    snippetTitle: Guessing game
    body: |
      `play_level` joins up your functions and returns a round's points.
      Finish `main`. Keep calling `choose_level()` until it returns
      `None`. Play each chosen level, add its points to `total` and
      print the total so far.

      An easy round won first time, followed by `quit`, prints:

      ```output
      1 to 10, 4 tries
      Correct
      Total: 40
      Thanks for playing
      ```

      > Tap Run and take on hard. Once it passes, save it as a snippet and hand your phone to a friend.
    starterCode: |
      def play_level(highest):
          """Return the points won."""
          secret = pick_secret(highest)
          allowed = count_tries(highest)
          print(f"1 to {highest}, {allowed} tries")
          used = play_round(secret, highest)
          if used is None:
              print("It was", secret)
          return calculate_score(used, allowed)

      def main():
          total = 0
          # Play until the player quits.
          print("Thanks for playing")

      main()
    solution: |
      def play_level(highest):
          """Return the points won."""
          secret = pick_secret(highest)
          allowed = count_tries(highest)
          print(f"1 to {highest}, {allowed} tries")
          used = play_round(secret, highest)
          if used is None:
              print("It was", secret)
          return calculate_score(used, allowed)

      def main():
          total = 0
          while True:
              highest = choose_level()
              if highest is None:
                  break
              total += play_level(highest)
              print("Total:", total)
          print("Thanks for playing")

      main()
    incorrectSolutions:
      - |
        highest = choose_level()
        while highest is not None:
            secret = pick_secret(highest)
            allowed = count_tries(highest)
            print(f"1 to {highest}, {allowed} tries")
            used = play_round(secret, highest)
            if used is None:
                print("It was", secret)
            print("Total:", calculate_score(used, allowed))
            highest = choose_level()
        print("Thanks for playing")
    tests:
      - stdin: "easy\n3\nquit"
        setupCode: &seed import random; random.seed(1)
        expectedStdout: "1 to 10, 4 tries\nCorrect\nTotal: 40\nThanks for playing"
      - stdin: "easy\n5\n3\nnormal\n73\nquit"
        setupCode: *seed
        expectedStdout: |
          1 to 10, 4 tries
          Too high
          Correct
          Total: 30
          1 to 100, 7 tries
          Correct
          Total: 100
          Thanks for playing
      - { stdin: quit, expectedStdout: Thanks for playing, hidden: true }
    hints:
      - Each pass chooses a level, stops if the player quit, plays, and prints the total.
      - Use `while True:`. Keep the result of `choose_level()` in a variable, so that you ask only once each pass.
      - 'After `highest = choose_level()`, `break` if it is `None`. Then `total += play_level(highest)` and `print("Total:", total)`.'

cards:
  - id: examples-first
    stepId: examples-first
    front: Why work out a few examples by hand before you code a rule?
    back: They force you to make the rule exact, and afterwards they serve as its tests.
  - id: constants
    stepId: settings-as-data
    front: Why build both a menu and its lookup from one constant dictionary, such as `LEVELS`?
    back: The two can never disagree, and a new choice takes just one new entry.
