id: word-game-finish
title: Finishing the word game
xp: 20
steps:
  - id: minimal-state
    kind: text
    title: Remember as little as you can
    body: |
      What a program remembers as it runs is called its **state**. This
      game could keep a turn number, a list of clues, the untried
      letters and a flag for winning. That is four things to update on
      every turn, and four chances to forget.

      It needs only two: the **secret** and the **history** of guesses.
      Everything else can be worked out from those when you need it. The
      number of turns taken, for instance, is just `len(history)`.

  - id: stale-value
    kind: quiz
    format: order-lines
    title: Keep the count fresh
    body: A player has six turns, and now makes a second guess. Show how many are left.
    code: |
      history = ["crane"]
      history.append("moist")
      left = 6 - len(history)
      print(left, "left")
    expectedOutput: '4 left'
    explanation: A stored count doesn't follow the list when it changes. Work it out from `len(history)` when you need it, and it can't go stale.

  - id: print-board
    kind: exercise
    title: Draw the board
    basedOn: word-game-turns/list-untried
    body: |
      Rebuild the board from the state. **Print** a line for each guess:
      its number, the word and its clue, with single spaces between.

      `print_board(["cargo", "crisp"], "crane")` prints:

      ```output
      1 cargo Car..
      2 crisp CR...
      ```
    starterCode: |
      def print_board(history, secret):
          """Print guesses and clues."""
          # Print one line per guess.
    solution: |
      def print_board(history, secret):
          """Print guesses and clues."""
          for turn, word in enumerate(history, 1):
              clue = build_clue(word, secret)
              print(turn, word, clue)
    incorrectSolutions:
      - |
        def print_board(history, secret):
            for turn, word in enumerate(history, 1):
                print(turn, word, build_clue(secret, word))
    tests:
      - testCode: |
          history = ["cargo", "crisp"]
          print_board(history, "crane")
        expectedStdout: "1 cargo Car..\n2 crisp CR..."
      - testCode: print_board(["melon"], "lemon")
        expectedStdout: 1 melon mElON
      - testCode: print_board(["mouth", "tiger"], "tiger")
        expectedStdout: "1 mouth ...t.\n2 tiger TIGER"
        hidden: true
    hints:
      - The clues aren't stored anywhere. Ask `build_clue` for each one.
      - '`enumerate(history, 1)` numbers the words from 1.'
      - 'In the loop, `print(turn, word, build_clue(word, secret))`.'

  - id: is-game-over
    kind: exercise
    title: Fix the endless game
    basedOn: print-board
    body: |
      The game is over when the secret has been guessed, and also when
      `MAX_TURNS` guesses have been made. So
      `is_game_over(["crane"], "crane")` should be `True`.

      This version never lets anyone go home. Its last line has **two**
      mistakes.
    starterCode: |
      MAX_TURNS = 6

      def is_game_over(history, secret):
          has_won = secret in history
          turns = len(history)
          # Fix the line below.
          return has_won and turns > MAX_TURNS
    solution: |
      MAX_TURNS = 6

      def is_game_over(history, secret):
          has_won = secret in history
          turns = len(history)
          return has_won or turns >= MAX_TURNS
    incorrectSolutions:
      - |
        def is_game_over(history, secret):
            return secret in history or len(history) > 6
    tests:
      - testCode: print(is_game_over(["crane"], "crane"))
        expectedStdout: 'True'
      - testCode: |
          for turns in [5, 6]:
              history = ["wrong"] * turns
              print(is_game_over(history, "crane"))
        expectedStdout: "False\nTrue"
      - { testCode: 'print(is_game_over([], "lemon"))', expectedStdout: 'False', hidden: true }
    hints:
      - Must both things be true, or is either one enough?
      - Now try the boundary. After exactly six guesses, is `turns > MAX_TURNS` true?
      - Use `or` to join the conditions and `>=` to compare.

  - id: game-loop
    kind: code
    title: The game loop
    body: |
      Nearly every game, from this one to the biggest, runs on the same
      **game loop**. Until the game is over: read the player's move,
      update the state, show the result.

      Here it is at its smallest. The whole state is one number.
    code: |
      matches = 5
      while matches > 0:
          move = int(input("Take: "))
          matches -= move
          print(matches, "left")
      print("Game over")
    stdin: "3\n2"
    expectedOutput: |
      Take: 3
      2 left
      Take: 2
      0 left
      Game over

  - id: whole-game
    kind: exercise
    title: Play the word game
    basedOn: is-game-over
    snippetTitle: Five-letter word game
    body: |
      Write the game loop. Until `is_game_over` says so, get a word from
      `read_word`, add it to `history`, print the board, then print
      `Left:` and the untried letters. Every turn does this, even the
      winning one. Here the secret is `lemon`:

      ```output
      1 melon mElON
      Left: abcdfghijkpqrstuvwxyz
      ```

      > Once you have saved it, ask someone to add words to `WORDS` while you look away.
    starterCode: |
      WORDS = """
      crane tiger plumb ghost lemon
      brick sword flute mango quilt
      daisy hatch river spoon vault
      whale yeast olive knife jewel
      """.split()

      def main():
          secret = random.choice(WORDS)
          history = []
          print("Guess the five-letter word")
          print("A: right, a: move it, .: no")
          # Write the game loop.
          if secret in history:
              print("Solved in", len(history))
          else:
              print("It was", secret)

      main()
    solution: |
      WORDS = """
      crane tiger plumb ghost lemon
      brick sword flute mango quilt
      daisy hatch river spoon vault
      whale yeast olive knife jewel
      """.split()

      def main():
          secret = random.choice(WORDS)
          history = []
          print("Guess the five-letter word")
          print("A: right, a: move it, .: no")
          while not is_game_over(history, secret):
              history.append(read_word(history))
              print_board(history, secret)
              print("Left:", format_untried(history))
          if secret in history:
              print("Solved in", len(history))
          else:
              print("It was", secret)

      main()
    incorrectSolutions:
      - |
        secret = "lemon"
        history = []
        print("Guess the five-letter word")
        print("A: right, a: move it, .: no")
        while not is_game_over(history, secret):
            print_board(history, secret)
            history.append(read_word(history))
            print("Left:", format_untried(history))
        print("Solved in", len(history))
    tests:
      - stdin: "melon\nlemon"
        setupCode: import random; random.seed(1)
        expectedStdout: |
          Guess the five-letter word
          A: right, a: move it, .: no
          1 melon mElON
          Left: abcdfghijkpqrstuvwxyz
          1 melon mElON
          2 lemon LEMON
          Left: abcdfghijkpqrstuvwxyz
          Solved in 2
      - stdin: tiger
        setupCode: import random; random.seed(2)
        expectedStdout: |
          Guess the five-letter word
          A: right, a: move it, .: no
          1 tiger TIGER
          Left: abcdfhjklmnopqsuvwxyz
          Solved in 1
      - stdin: "about\nabove\nafter\nagain\nalone\namong"
        testCode: print("Stopped after six wrong guesses")
        expectedStdout: Stopped after six wrong guesses
      - stdin: "harp\nFlute"
        setupCode: import random; random.seed(3)
        expectedStdout: |
          Guess the five-letter word
          A: right, a: move it, .: no
          Use 5 letters
          1 flute FLUTE
          Left: abcdghijkmnopqrsvwxyz
          Solved in 1
        hidden: true
    hints:
      - Read, update, show. You have already written a function for each hard part.
      - 'The loop starts `while not is_game_over(history, secret):`.'
      - 'Inside it, `history.append(read_word(history))`, then call `print_board`, then `print("Left:", format_untried(history))`.'

cards:
  - id: state
    stepId: minimal-state
    front: What is a program's **state**?
    back: The values that it remembers as it runs, such as the guesses made so far in a game.
  - id: derive-values
    stepId: stale-value
    front: Why is `len(guesses)` safer than keeping a separate `guess_count` variable?
    back: It can't go out of date. A separate counter is wrong as soon as you forget to update it.
  - id: game-loop
    stepId: game-loop
    front: Which three steps does a game loop repeat?
    back: Read the player's move, update the state, show the result.
