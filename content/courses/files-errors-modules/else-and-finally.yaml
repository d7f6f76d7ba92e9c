id: else-and-finally
title: else and finally
xp: 10
introducedConcepts: [syntax:finally]
steps:
  - id: keep-try-small
    kind: text
    title: Keep the try small
    body: |
      The more lines you put under `try`, the more likely you are to catch
      an exception that you never meant to.

      ```python
      sizes = [38, 40, 42]
      try:
          size = int("44")
          print(sizes.index(size))
      except ValueError:
          print("That's not a number")
      ```

      ```output
      That's not a number
      ```

      But 44 is a number! It was `index()` that raised the `ValueError`, and
      the message sends you looking in the wrong place.

  - id: else-block
    kind: code
    title: If nothing went wrong
    body: |
      Leave only the risky line under `try`, and move what depends on it into
      an `else` block, after the `except`.

      `else` runs only if the `try` block raised nothing. An exception inside
      `else` isn't caught by the `except` above it, so other problems show up
      as what they are.

      ```diagram
      kind: flow
      startLine: 2
      caption: The route when someone types 42.
      ```
    code: |
      sizes = [38, 40, 42]
      try:
          size = int(input("Size: "))
      except ValueError:
          print("That's not a number")
      else:
          print("Shelf", sizes.index(size))
    stdin: '42'
    expectedOutput: |
      Size: 42
      Shelf 2

  - id: egg-boxes
    kind: exercise
    title: One crash leads to another
    body: |
      This reads a number of egg boxes. For `3` it prints `18 eggs`. For
      `lots` it should print only `Numbers only`, but it goes on to crash
      with a `NameError`, because `boxes` was never set.

      Fix it with an `else`.
    starterCode: |
      try:
          boxes = int(input("Boxes: "))
      except ValueError:
          print("Numbers only")
      print(boxes * 6, "eggs")
    solution: |
      try:
          boxes = int(input("Boxes: "))
      except ValueError:
          print("Numbers only")
      else:
          print(boxes * 6, "eggs")
    incorrectSolutions:
      - |
        boxes = 0
        try:
            boxes = int(input("Boxes: "))
        except ValueError:
            print("Numbers only")
        print(boxes * 6, "eggs")
    tests:
      - { stdin: '3', expectedStdout: 18 eggs }
      - { stdin: lots, expectedStdout: Numbers only }
      - { stdin: '0', expectedStdout: 0 eggs, hidden: true }
    expectedConcepts:
      anyOf: [syntax:finally]
      message: That works. Can you do it with an `else` block after the `except`?
    hints:
      - The last line makes sense only when the conversion has worked.
      - '`else:` lines up with `try:` and `except`.'
      - 'Add `else:` above the last line, and indent that line under it.'

  - id: finally-block
    kind: code
    title: Whatever happens
    body: |
      Some jobs must be done however things turn out, such as switching off
      a machine or closing a file. They go in a `finally` block, which comes
      last.

      Nothing catches the exception here, so the program does crash. But on
      its way out, Python still turns the oven off.
    code: |
      def bake_rolls(grams, rolls):
          print("Oven on")
          try:
              print(grams // rolls, "g each")
          finally:
              print("Oven off")

      bake_rolls(800, 10)
      bake_rolls(800, 0)
    expectedOutput: |
      Oven on
      80 g each
      Oven off
      Oven on
      Oven off
    expectedError: 'ZeroDivisionError: division by zero'

  - id: all-four
    kind: quiz
    format: order-lines
    title: All four blocks
    leadingCode: |
      try:
          pin = int("0042")
      except ValueError:
    code: |2
          print("Refused")
      else:
          print("Accepted")
      finally:
          print("Take card")
    expectedOutput: |
      Accepted
      Take card
    explanation: '`int("0042")` succeeds, so `except` is skipped and `else` runs. `finally` comes last, and runs either way.'

  - id: finally-after-return
    kind: quiz
    title: Can return escape it?
    body: '`finally` runs however the `try` block is left. So what does this print?'
    code: |
      def fetch_ring():
          try:
              return "Ring"
          finally:
              print("Safe locked")

      print(fetch_ring())
    isOutputPrediction: true
    choices: [Ring, Safe locked, "Ring\nSafe locked", "Safe locked\nRing"]
    correctIndex: 3
    explanation: Python holds on to the return value, runs `finally`, and only then hands the value back to be printed.
    choiceExplanations:
      - Not even `return` can skip a `finally` block.
      - The value isn't thrown away. The function still returns it.
      - "`return` doesn't print. Which line prints `Ring`, and when does it get that value?"
      - ''

  - id: stuck-printer
    kind: exercise
    title: The printer that stays busy
    body: |
      `print_copies("2")` prints `Copies: 2`, and the printer is busy only
      while it works. But after a bad job such as `"two"`, `busy` stays
      `True` for ever.

      Make sure that `busy` always goes back to `False`. **Don't catch** the
      `ValueError`, because the caller needs to hear about it.
    starterCode: |
      class Printer:
          def __init__(self):
              self.busy = False

          def print_copies(self, text):
              self.busy = True
              print("Copies:", int(text))
              self.busy = False
    solution: |
      class Printer:
          def __init__(self):
              self.busy = False

          def print_copies(self, text):
              self.busy = True
              try:
                  print("Copies:", int(text))
              finally:
                  self.busy = False
    incorrectSolutions:
      - |
        class Printer:
            def print_copies(self, text):
                try:
                    print("Copies:", int(text))
                except ValueError:
                    pass
                self.busy = False
      - |
        class Printer:
            def __init__(self):
                self.busy = False

            def print_copies(self, text):
                print("Copies:", int(text))
    tests:
      - testCode: |
          office = Printer()
          try:
              office.print_copies("two")
          except ValueError:
              print("Job failed")
          print("Busy:", office.busy)
        expectedStdout: "Job failed\nBusy: False"
      - testCode: |
          office = Printer()
          office.print_copies("2")
          print("Busy:", office.busy)
        expectedStdout: "Copies: 2\nBusy: False"
      - { testCode: 'Printer().print_copies("30")', expectedStdout: 'Copies: 30', hidden: true }
      - testCode: |
          # Record each value assigned to busy
          values = []
          Printer.busy = property(
              lambda self: values[-1],
              lambda self, new: values.append(new),
          )
          Printer().print_copies("5")
          print("Was busy:", True in values)
        expectedStdout: |
          Copies: 5
          Was busy: True
        hidden: true
    expectedConcepts:
      anyOf: [syntax:finally]
      message: That works. Can you reset `busy` in a `finally` block?
    hints:
      - When `int()` raises an exception, the method's last line is never reached.
      - A `try` can have a `finally` with no `except` at all.
      - 'Put the `print()` under `try:`, and `self.busy = False` under `finally:`.'

cards:
  - id: why-small-try
    stepId: keep-try-small
    front: Why keep a `try` block as short as you can?
    back: So that `except` catches only the failure you expected, and doesn't disguise some other one.
  - id: when-else-runs
    stepId: else-block
    front: When does the `else` block of a `try` statement run?
    back: Only when the `try` block has run to its end without an exception.
  - id: when-finally-runs
    stepId: finally-block
    front: When does a `finally` block run?
    back: Always, whether the `try` block finishes, raises an exception or returns.
