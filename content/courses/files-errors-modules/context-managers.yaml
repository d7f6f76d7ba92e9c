id: context-managers
title: Your own with blocks
xp: 10
introducedConcepts: [module:contextlib]
steps:
  - id: enter-and-exit
    kind: code
    title: What with really does
    body: |
      `with open(...)` closes its file whatever happens. Any job with a "before"
      and an "after" can work that way.

      A **context manager** is an object with two dunder methods. Python calls
      `__enter__` before the block, and `as` names what that returns. It calls
      `__exit__` when the block ends, even after a `return` or an error.

      ```diagram
      kind: graph
      code: |
        steps = {
            "__enter__": ["the block"],
            "the block": ["finishes", "raises"],
            "finishes": ["__exit__"],
            "raises": ["__exit__"],
        }
      value: steps
      ```
    code: |
      class Shop:
          def __enter__(self):
              print("Unlock the door")
              return "the till"

          def __exit__(self, kind, error, trace):
              print("Lock the door")

      with Shop() as place:
          print("Work at", place)
      print("Go home")
    expectedOutput: |
      Unlock the door
      Work at the till
      Lock the door
      Go home

  - id: exit-sees-errors
    kind: code
    title: When the block fails
    body: |
      The three parameters of `__exit__` are the exception's class, the exception
      itself and its traceback. If all went well, they are all `None`.

      So the clean-up can depend on what happened. Afterwards the exception
      carries on as usual, unless `__exit__` returns `True`.

      > Change `"two"` to `"2"`, and the seat is booked.
    code: |
      class Booking:
          def __enter__(self):
              print("Seat held")

          def __exit__(self, kind, error, trace):
              if error is None:
                  print("Seat booked")
              else:
                  print("Seat released")

      try:
          with Booking():
              bags = int("two")
      except ValueError:
          print("Please try again")
    expectedOutput: |
      Seat held
      Seat released
      Please try again

  - id: name-the-methods
    kind: quiz
    format: fill-gaps
    title: Lights on, lights off
    code: |
      class Lamp:
          def ____(self):
              print("On")
          def ____(self, *details):
              print("Off")
      with ____:
          print("Read")
    answer: [__enter__, __exit__, Lamp()]
    distractors: [__init__, Lamp]
    expectedOutput: "On\nRead\nOff"
    explanation: '`with` needs an instance that has both methods. Here `*details` collects the three arguments about the exception.'

  - id: contextmanager
    kind: code
    title: The short way
    body: |
      The `@contextmanager` decorator turns a generator into a context manager.
      The code before `yield` is the set-up. The block runs at the `yield`, and
      `as` names the value yielded. The rest is the clean-up.

      An error in the block is raised at the `yield`, so put the clean-up under
      `finally`.
    code: |
      from contextlib import contextmanager

      @contextmanager
      def borrow_item(shelf):
          item = shelf.pop()
          try:
              yield item
          finally:
              shelf.append(item)

      tools = ["saw", "drill"]
      with borrow_item(tools) as tool:
          print("Using", tool, tools)
      print("Back", tools)
    expectedOutput: |
      Using drill ['saw']
      Back ['saw', 'drill']

  - id: around-the-yield
    kind: quiz
    format: order-lines
    title: Where does the block run?
    leadingCode: |
      from contextlib import contextmanager
    code: |
      @contextmanager
      def write_letter():
          print("Dear Jo,")
          yield
          print("Love, Al")
    trailingCode: |
      with write_letter():
          print("All is well.")
    expectedOutput: |
      Dear Jo,
      All is well.
      Love, Al
    explanation: The generator pauses at `yield` while the block runs, and then carries on to the end.

  - id: restore-a-setting
    kind: exercise
    title: Put it back
    body: |
      Inside `with set_value(settings, key, value):`, an existing key of the
      dictionary has a different value. Afterwards it should have its old value
      again.

      That works, unless the block raises an exception. Fix it, without hiding
      the exception.
    starterCode: |
      from contextlib import contextmanager

      @contextmanager
      def set_value(settings, key, value):
          old_value = settings[key]
          settings[key] = value
          yield
          settings[key] = old_value
    solution: |
      from contextlib import contextmanager

      @contextmanager
      def set_value(settings, key, value):
          old_value = settings[key]
          settings[key] = value
          try:
              yield
          finally:
              settings[key] = old_value
    otherSolutions:
      - |
        class set_value:
            def __init__(self, settings, key, value):
                self.settings, self.new = settings, {key: value}
                self.old = {key: settings[key]}
            def __enter__(self):
                self.settings.update(self.new)
            def __exit__(self, *details):
                self.settings.update(self.old)
    incorrectSolutions:
      - |
        from contextlib import contextmanager
        @contextmanager
        def set_value(settings, key, value):
            old_value = settings[key]
            settings[key] = value
            try:
                yield
            except Exception:
                pass
            settings[key] = old_value
    tests:
      - testCode: |
          radio = {"volume": 7}
          try:
              with set_value(radio, "volume", 0):
                  int("oops")
          except ValueError:
              print("After the error:", radio)
        expectedStdout: "After the error: {'volume': 7}"
      - testCode: |
          oven = {"heat": 180}
          with set_value(oven, "heat", 220):
              print(oven["heat"])
          print(oven["heat"])
        expectedStdout: "220\n180"
      - testCode: |
          screen = {"theme": "dark"}
          try:
              with set_value(screen, "theme", "light"):
                  print(screen["font"])
          except KeyError:
              print(screen["theme"])
        expectedStdout: dark
        hidden: true
    hints:
      - The exception is raised at the `yield`, so the line after it never runs.
      - Put the `yield` inside a `try`.
      - 'Restore the value under `finally:`. It runs either way, and lets the exception carry on.'

  - id: safe-writer
    kind: exercise
    title: All or nothing
    body: |
      If a program crashes while rewriting a file, the old text is already gone.
      Write `SafeWriter`, to be used like this:

      ```python
      with SafeWriter("rota.txt") as file:
          file.write("Mon: Bea")
      ```

      The block writes to a draft, `rota.txt.tmp`. At the end, close the draft.
      If all went well, `os.replace(draft, filename)` puts it in place.

      After an exception, delete the draft, leave the old file alone, and let
      the exception carry on.
    inputFiles:
      rota.txt: 'Mon: Al'
    starterCode: |
      import os

      class SafeWriter:
          # It needs three dunder methods
          pass
    solution: |
      import os

      class SafeWriter:
          def __init__(self, filename):
              self.filename = filename
              self.draft = f"{filename}.tmp"

          def __enter__(self):
              self.file = open(self.draft, "w")
              return self.file

          def __exit__(self, kind, error, trace):
              self.file.close()
              if error is None:
                  os.replace(self.draft, self.filename)
              else:
                  os.remove(self.draft)
    otherSolutions:
      - |
        from contextlib import contextmanager
        from pathlib import Path
        @contextmanager
        def SafeWriter(filename):
            draft = Path(filename + ".tmp")
            try:
                with draft.open("w") as file:
                    yield file
                draft.replace(filename)
            finally:
                draft.unlink(missing_ok=True)
    incorrectSolutions:
      - |
        import os
        class SafeWriter:
            def __init__(self, filename):
                self.filename = filename
            def __enter__(self):
                self.file = open(self.filename + ".tmp", "w")
                return self.file
            def __exit__(self, kind, error, trace):
                self.file.close()
                os.replace(self.filename + ".tmp", self.filename)
    tests:
      - testCode: |
          from pathlib import Path
          with SafeWriter("rota.txt") as file:
              file.write("Mon: Bea")
              print("During:", Path("rota.txt").read_text())
          print("After:", Path("rota.txt").read_text())
        expectedStdout: "During: Mon: Al\nAfter: Mon: Bea"
      - testCode: |
          from pathlib import Path
          try:
              with SafeWriter("rota.txt") as file:
                  file.write("Mo")
                  int("oops")
          except ValueError:
              print("Kept:", Path("rota.txt").read_text())
          print("Draft:", Path("rota.txt.tmp").exists())
        expectedStdout: "Kept: Mon: Al\nDraft: False"
      - testCode: |
          from pathlib import Path
          with SafeWriter("new.txt") as file:
              file.write("Hello")
          print(Path("new.txt").read_text())
          print("Closed:", file.closed)
          print("Draft:", Path("new.txt.tmp").exists())
        expectedStdout: "Hello\nClosed: True\nDraft: False"
        hidden: true
    hints:
      - '`__init__` stores the two names, `__enter__` opens the draft, and `__exit__` decides what becomes of it.'
      - In `__enter__`, keep the open file as `self.file` and return it, so that `as file` gets it.
      - In `__exit__`, call `self.file.close()`. Then use `os.replace()` if `error is None`, and `os.remove()` if not.

cards:
  - id: two-methods
    stepId: enter-and-exit
    front: Which two methods make an object usable in a `with` statement?
    back: '`__enter__` and `__exit__`.'
  - id: as-value
    stepId: enter-and-exit
    front: In `with Shop() as place:`, where does the value of `place` come from?
    back: It is whatever `__enter__` returns.
  - id: finally-round-yield
    stepId: contextmanager
    front: In a `@contextmanager` function, why does the clean-up go under `finally`?
    back: An error in the block is raised at the `yield`, and would skip any ordinary lines after it.
