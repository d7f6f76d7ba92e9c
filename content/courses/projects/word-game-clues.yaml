id: word-game-clues
title: Clues for a five-letter word game
xp: 20
steps:
  - id: rules
    kind: text
    title: Do the risky part first
    body: |
      You have six guesses to find a five-letter word. Each guess earns
      a clue:

      - a **capital**: right letter, right position
      - a **small letter**: it belongs somewhere else
      - a **dot**: no match

      If the secret is `crane`, the guess `cargo` earns:

      ```diagram
      kind: table
      columns: []
      rows:
        - [secret, c, r, a, 'n', e]
        - [guess, c, a, r, g, o]
        - [clue, C, a, r, ., .]
      highlightRows: [2]
      ```

      You already know how to read input and count turns. Clues are the
      unknown, so build them first. If a plan is going to fail, you want
      to find out early.

  - id: mark-exact
    kind: exercise
    title: Mark the direct hits
    body: |
      Start with the easy half. `mark_exact` returns a **list** with an
      item for each position: the letter as a capital where the two
      words agree, and `"."` elsewhere. Both words are lower case and
      the same length.

      `mark_exact("crisp", "crane")` returns:

      ```output
      ['C', 'R', '.', '.', '.']
      ```
    starterCode: |
      import random
      import string

      def mark_exact(guess, secret):
          """Mark the exact matches."""
          marks = []
          # Add one mark per position.
          return marks
    solution: |
      import random
      import string

      def mark_exact(guess, secret):
          """Mark the exact matches."""
          marks = []
          for letter, target in zip(guess, secret):
              if letter == target:
                  marks.append(letter.upper())
              else:
                  marks.append(".")
          return marks
    incorrectSolutions:
      - |
        def mark_exact(guess, secret):
            return [
                letter.upper() if letter in secret else "."
                for letter in guess
            ]
    tests:
      - testCode: print(mark_exact("crisp", "crane"))
        expectedStdout: "['C', 'R', '.', '.', '.']"
      - testCode: print(mark_exact("melon", "lemon"))
        expectedStdout: "['.', 'E', '.', 'O', 'N']"
      - testCode: print(mark_exact("geese", "those"))
        expectedStdout: "['.', '.', '.', 'S', 'E']"
        hidden: true
    hints:
      - Walk along both words together, comparing one pair of letters at a time.
      - '`zip(guess, secret)` gives you the pairs.'
      - 'Under `for letter, target in zip(guess, secret):`, append `letter.upper()` if they are equal, or else `"."`.'

  - id: tempting-shortcut
    kind: quiz
    title: What does this print?
    body: A word game shows which letters of a guess belong to the secret word. It is tempting just to ask whether each one is `in` the secret.
    code: |
      secret = "crane"
      clue = ""
      for letter in "sleep":
          if letter in secret:
              clue += letter
          else:
              clue += "."
      print(clue)
    isOutputPrediction: true
    choices: ['..e..', '..ee.', '....e', '.....']
    correctIndex: 1
    explanation: Each e passes the test, so the clue suggests two of them. But `crane` has only one. The shortcut misleads the player.
    choiceExplanations:
      - That would be the fair clue. Does anything here remember that the e was already found?
      - ''
      - The clue follows the positions in the guess, not in the secret.
      - '`in` looks through the whole secret, not only at the same position.'

  - id: use-up-letters
    kind: code
    title: Solve it by hand first
    body: |
      How would you do it with letter tiles? You'd take away the direct
      hits and put the secret's **spare** tiles in a pile. A guessed
      letter earns a clue only if it can take a tile from that pile.

      In Python the pile is a list, and `remove()` takes one tile.
    code: |
      spare = ["c", "r", "a", "n", "e"]
      for letter in "ee":
          if letter in spare:
              spare.remove(letter)
              print("found", letter)
          else:
              print("none left")
    expectedOutput: |
      found e
      none left

  - id: find-spare
    kind: exercise
    title: Collect the spare letters
    basedOn: mark-exact
    body: |
      Return a list of the **secret's** letters, in order, from the
      positions where the guess is wrong. Keep any repeats.

      `find_spares("crisp", "crane")` returns:

      ```output
      ['a', 'n', 'e']
      ```
    starterCode: |
      def find_spares(guess, secret):
          """List unmatched letters."""
          # Collect them from secret.
    solution: |
      def find_spares(guess, secret):
          """List unmatched letters."""
          pairs = zip(guess, secret)
          return [
              target
              for letter, target in pairs
              if letter != target
          ]
    incorrectSolutions:
      - |
        def find_spares(guess, secret):
            return [
                target for target in secret
                if target not in guess
            ]
    tests:
      - testCode: print(find_spares("crisp", "crane"))
        expectedStdout: "['a', 'n', 'e']"
      - testCode: print(find_spares("melon", "lemon"))
        expectedStdout: "['l', 'm']"
      - testCode: print(find_spares("angle", "apple"))
        expectedStdout: "['p', 'p']"
        hidden: true
    hints:
      - This time you want the pairs that differ.
      - Use `zip` again, in a loop or a comprehension, and keep the letter that comes from `secret`.
      - '`[target for letter, target in zip(guess, secret) if ...]`'

  - id: why-a-list
    kind: quiz
    title: Why not a set?
    body: A word game keeps the secret word's unmatched letters, and removes one each time it earns a clue. Sets are good at `in` tests. Why would one be the wrong choice for these letters?
    choices:
      - A set can't have items removed from it
      - A set can't record that a letter appears twice
      - A set can hold numbers but not strings
    correctIndex: 1
    explanation: The secret `apple` may have two spare p's, and each can earn a clue. A set would keep only one.
    choiceExplanations:
      - It can, with `remove()` or `discard()`.
      - ''
      - Strings are perfectly at home in a set.

  - id: build-clue
    kind: exercise
    title: Build the whole clue
    basedOn: find-spare
    body: |
      Complete the loop. Where the mark is still `"."` **and** the letter
      is in `spare`, put the small letter in `marks` and remove it from
      `spare`.

      `build_clue("sleep", "crane")` returns `"..e.."`: the first e uses
      up the only spare one.
    starterCode: |
      def build_clue(guess, secret):
          """Return the clue as text."""
          marks = mark_exact(guess, secret)
          spare = find_spares(guess, secret)
          for index, letter in enumerate(guess):
              is_dot = marks[index] == "."
              # Use up a spare letter.
          return "".join(marks)
    solution: |
      def build_clue(guess, secret):
          """Return the clue as text."""
          marks = mark_exact(guess, secret)
          spare = find_spares(guess, secret)
          for index, letter in enumerate(guess):
              is_dot = marks[index] == "."
              if is_dot and letter in spare:
                  marks[index] = letter
                  spare.remove(letter)
          return "".join(marks)
    incorrectSolutions:
      - |
        def build_clue(guess, secret):
            marks = mark_exact(guess, secret)
            spare = find_spares(guess, secret)
            for index, letter in enumerate(guess):
                if letter in spare:
                    marks[index] = letter
                    spare.remove(letter)
            return "".join(marks)
    tests:
      - { testCode: 'print(build_clue("sleep", "crane"))', expectedStdout: '..e..' }
      - { testCode: 'print(build_clue("cargo", "crane"))', expectedStdout: 'Car..' }
      - { testCode: 'print(build_clue("spoon", "apple"))', expectedStdout: '.P...', hidden: true }
    hints:
      - A capital must never be overwritten, and a spare letter can be used only once.
      - You need one `if` with two conditions, and two lines inside it.
      - 'Under `if is_dot and letter in spare:`, assign to `marks[index]` and call `spare.remove(letter)`.'

cards:
  - id: risky-part-first
    stepId: rules
    front: Why build the part of a project that you are least sure about first?
    back: If it forces a change of plan, you find out before other code depends on it.
  - id: remove-one
    stepId: use-up-letters
    front: A list holds `"p"` twice. What does `remove("p")` do?
    back: |
      It removes only the first one.

      ```python
      letters = ["p", "l", "p"]
      letters.remove("p")
      print(letters)
      ```

      ```output
      ['l', 'p']
      ```
