id: word-game-turns
title: Checking a player's word
xp: 20
steps:
  - id: guard-clauses
    kind: code
    title: One rule at a time
    body: |
      Your clues assume a tidy five-letter word. Real players type
      anything, so each guess must pass some rules first.

      Nesting an `if` for each rule soon runs off the screen. Instead,
      test for one problem and leave at once. Each early exit is a
      **guard clause**. Whatever reaches the last line has passed them
      all.
    code: |
      def check_pin(pin):
          if not pin.isdigit():
              return "Digits only"
          if len(pin) != 4:
              return "Use 4 digits"
          return None

      print(check_pin("12a4"))
      print(check_pin("123"))
      print(check_pin("2580"))
    expectedOutput: |
      Digits only
      Use 4 digits
      None

  - id: two-problems
    kind: quiz
    title: What does this print?
    body: This name breaks both rules.
    code: |
      def check_name(name):
          if len(name) < 3:
              return "Too short"
          if not name.isalpha():
              return "Letters only"
          return "Fine"

      print(check_name("R2"))
    isOutputPrediction: true
    choices: [Too short, Letters only, "Too short\nLetters only", Fine]
    correctIndex: 0
    explanation: The first guard that fires ends the function. The order of your guards decides which message people see.
    choiceExplanations:
      - ''
      - That rule is broken too, but does Python get that far?
      - One call gives back one result.
      - The last line runs only when no guard has returned.

  - id: find-problem
    kind: exercise
    title: Say what is wrong
    basedOn: word-game-clues/build-clue
    body: |
      `history` is the list of earlier guesses. Return the message for
      the **first** problem with `word`, or `None` if it has none:

      1. It isn't all letters: `"Letters only"`
      2. Its length isn't 5: `"Use 5 letters"`
      3. It is in `history`: `"Already tried"`

      `find_problem("cat", [])` returns `"Use 5 letters"`.
    starterCode: |
      def find_problem(word, history):
          """Return a message or None."""
          # Write three guard clauses.
    solution: |
      def find_problem(word, history):
          """Return a message or None."""
          if not word.isalpha():
              return "Letters only"
          if len(word) != 5:
              return "Use 5 letters"
          if word in history:
              return "Already tried"
          return None
    incorrectSolutions:
      - |
        def find_problem(word, history):
            if not word.isalpha():
                return "Letters only"
            if len(word) < 5:
                return "Use 5 letters"
            if word in history:
                return "Already tried"
    tests:
      - testCode: |
          print(find_problem("cat", []))
          print(find_problem("r2d2", []))
        expectedStdout: "Use 5 letters\nLetters only"
      - testCode: |
          tried = ["crane"]
          print(find_problem("crane", tried))
          print(find_problem("lemon", tried))
        expectedStdout: "Already tried\nNone"
      - testCode: print(find_problem("banana", []))
        expectedStdout: Use 5 letters
        hidden: true
    hints:
      - Write the guards in the order of the list, each with its own `return`.
      - The three tools are `isalpha()`, `len()` and `in`.
      - 'The first is `if not word.isalpha():`. The second needs `!= 5`, to catch long words too.'

  - id: normalise
    kind: text
    title: Tidy it at the door
    body: |
      Phone keyboards love to add a capital at the start and a space at
      the end. To Python, that makes a different word.

      ```python
      print("Crane " == "crane")
      ```

      ```output
      False
      ```

      To **normalise** input is to put it into one standard form. Do it
      once, the moment the text arrives and before any checks. Then no
      other function has to think about it.

  - id: read-word
    kind: exercise
    title: Fix the fussy prompt
    basedOn: find-problem
    body: |
      Two bug reports have come in. `lemon` with a space after it is
      refused. And `Crane` is accepted even when `crane` has been tried.

      They share one cause. Fix `read_word` so that it ignores capitals
      and spaces at either end, and still returns the word in lower case.
    starterCode: |
      def read_word(history):
          """Ask for a valid new word."""
          while True:
              # Fix the order of the steps.
              word = input("Word: ")
              problem = find_problem(word, history)
              if problem is None:
                  return word.strip().lower()
              print(problem)
    solution: |
      def read_word(history):
          """Ask for a valid new word."""
          while True:
              word = input("Word: ")
              word = word.strip().lower()
              problem = find_problem(word, history)
              if problem is None:
                  return word
              print(problem)
    incorrectSolutions:
      - |
        def read_word(history):
            while True:
                word = input("Word: ").strip()
                problem = find_problem(word, history)
                if problem is None:
                    return word.lower()
                print(problem)
    tests:
      - stdin: "Crane\nmelon"
        testCode: print(read_word(["crane"]))
        expectedStdout: "Already tried\nmelon"
      - { stdin: 'lemon ', testCode: 'print(read_word([]))', expectedStdout: lemon }
      - stdin: "hi\n TIGER"
        testCode: print(read_word([]))
        expectedStdout: "Use 5 letters\ntiger"
        hidden: true
    hints:
      - Which version of the word does `find_problem` get to see?
      - The word is normalised only on the way out. That has to happen before the check.
      - 'Straight after the `input` line, add `word = word.strip().lower()`.'

  - id: letters-from-words
    kind: quiz
    format: match-pairs
    title: Words or letters?
    code: |
      words = ["level", "lever"]
      text = "".join(words)
    pairs:
      - [len(set(words)), '2']
      - [len(text), '10']
      - [len(set(text)), '4']
      - ['len(set(words[0]))', '3']
    explanation: A set made from a list holds its words. A set made from a string holds its letters, once each.

  - id: list-untried
    kind: exercise
    title: Which letters are left?
    basedOn: read-word
    body: |
      Players need to see which letters they haven't tried. Return them
      as one string, in alphabetical order. The whole alphabet is in
      `string.ascii_lowercase`.

      `format_untried(["crane", "moist"])` returns:

      ```output
      bdfghjklpquvwxyz
      ```
    starterCode: |
      def format_untried(history):
          """Join the unused letters."""
          # Filter the alphabet.
    solution: |
      def format_untried(history):
          """Join the unused letters."""
          letters = set(string.ascii_lowercase)
          used = set("".join(history))
          return "".join(sorted(letters - used))
    incorrectSolutions:
      - |
        def format_untried(history):
            letters = set(string.ascii_lowercase)
            return "".join(sorted(letters - set(history)))
    tests:
      - testCode: |
          history = ["crane", "moist"]
          print(format_untried(history))
        expectedStdout: bdfghjklpquvwxyz
      - testCode: print(format_untried(["fuzzy"]))
        expectedStdout: abcdeghijklmnopqrstvwx
      - testCode: print(format_untried([]))
        expectedStdout: abcdefghijklmnopqrstuvwxyz
        hidden: true
    hints:
      - Gather the letters that were used, then keep the rest of the alphabet.
      - Subtract one set from another with `-`. A set has no order, so sort before you join.
      - 'With `used = set("".join(history))`, join up `sorted(set(string.ascii_lowercase) - used)`.'

cards:
  - id: guard-clause
    stepId: guard-clauses
    front: What is a **guard clause**?
    back: An `if` near the top of a function that deals with one problem and leaves at once, so the rest needs no nesting.
  - id: normalise-first
    stepId: normalise
    front: Do you normalise input, with `strip()` and `lower()` for example, before or after checking it?
    back: Before. The checks should see exactly the value that the rest of the program will use.
