id: contact-book-saving
title: Saving contacts without losing any
xp: 20
steps:
  - id: first-run
    kind: text
    title: Three days in a file's life
    body: |
      Your book is made of dictionaries and strings, so JSON can hold it as
      it is. Saving and loading would take a line each, if every day were a
      good one. Plan for the other days too:

      - **The first day.** There is no file yet.
      - **The unlucky day.** The program dies halfway through a save.
      - **The day after.** The file is there, but damaged.

      Asking "what if this step fails?" is much of what separates an
      exercise from a product.

  - id: load-book
    kind: exercise
    title: Load, or start afresh
    basedOn: contact-book-records/find-contacts
    body: |
      `path` is a `Path`. Return the dictionary in that JSON file, or `{}` if
      the file doesn't exist yet. In the sample file, the phone number under
      `"ana"` is `"5550101"`.

      A damaged file is not the same as an empty book, so don't catch the
      `json.JSONDecodeError` that it raises.
    inputFiles:
      book.json: &ana |
        {
          "ana": {
            "name": "Ana",
            "phone": "5550101"
          }
        }
      broken.json: &broken '{"ana": {"name": "An'
    starterCode: |
      def load_book(path):
          """Read the book from path."""
          # Allow for a missing file.
    solution: |
      def load_book(path):
          """Read the book from path."""
          if not path.exists():
              return {}
          text = path.read_text(encoding="utf-8")
          return json.loads(text)
    incorrectSolutions:
      - |
        def load_book(path):
            try:
                return json.loads(path.read_text())
            except Exception:
                return {}
    tests:
      - testCode: |
          book = load_book(Path("book.json"))
          print(book["ana"]["phone"])
        expectedStdout: '5550101'
      - { testCode: 'print(load_book(Path("new.json")))', expectedStdout: '{}' }
      - testCode: |
          try:
              load_book(Path("broken.json"))
          except json.JSONDecodeError:
              print("Damage reported")
        expectedStdout: Damage reported
        hidden: true
    hints:
      - Only one problem is normal here, and that is a missing file.
      - Check `path.exists()`, or catch `FileNotFoundError` and nothing else.
      - 'When the file is there, return `json.loads(path.read_text())`.'

  - id: half-written
    kind: code
    title: A save that destroys
    body: |
      Opening a file with `"w"` empties it **at once**. JSON can't store a
      set, so this save fails partway, and the old data has gone as well. A
      flat battery could do the same.

      The cure is to write a temporary file, then swap it in with
      `temporary.replace(path)`. That swap is **atomic**: it happens
      completely or not at all.
    code: |
      import json
      from pathlib import Path

      path = Path("book.json")
      path.write_text('{"ana": "safe"}')
      try:
          with open(path, "w") as file:
              json.dump({"raj": {1, 2}}, file)
      except TypeError:
          print("Save failed")
      print(path.read_text().strip())
    expectedOutput: |
      Save failed
      {"raj":

  - id: there-and-back
    kind: quiz
    format: order-lines
    title: There and back
    body: Turn the book into JSON, and later load it again. Raj is added too late to be saved.
    leadingCode: |
      import json
    code: |
      book = {"ana": "5550101"}
      text = json.dumps(book)
      book["raj"] = "5550102"
      book = json.loads(text)
    trailingCode: |
      print(list(book))
    expectedOutput: "['ana']"
    explanation: '`dumps()` records the book as it is at that moment. A later change is lost unless you save again.'

  - id: save-book
    kind: exercise
    title: Save it safely
    basedOn: load-book
    body: |
      `with_suffix()` has turned `book.json` into `book.tmp` for you. Write
      the book there as JSON, in any layout. Once that is complete, make it
      replace `path`.

      The first test is a **round trip**: save a book, load it, and check
      that the two are equal.
    inputFiles:
      book.json: *ana
    starterCode: |
      def save_book(book, path):
          """Write the book atomically."""
          temporary = path.with_suffix(".tmp")
          # Write it, then swap it in.
    solution: |
      def save_book(book, path):
          """Write the book atomically."""
          temporary = path.with_suffix(".tmp")
          text = json.dumps(book, indent=2)
          temporary.write_text(text)
          temporary.replace(path)
    incorrectSolutions:
      - |
        def save_book(book, path):
            with open(path, "w") as file:
                json.dump(book, file)
      - |
        def save_book(book, path):
            path.write_text(json.dumps(book))
    tests:
      - testCode: |
          path = Path("book.json")
          book = load_book(path)
          add_contact(book, "Raj", "5550102")
          save_book(book, path)
          loaded = load_book(path)
          print("Loaded:", sorted(loaded))
          print("Same book:", loaded == book)
        expectedStdout: "Loaded: ['ana', 'raj']\nSame book: True"
      - testCode: |
          path = Path("book.json")
          try:
              save_book({"raj": {1, 2}}, path)
          except TypeError:
              print("After a failed save:")
              print(list(load_book(path)))
        expectedStdout: "After a failed save:\n['ana']"
      - testCode: |
          save_book({}, Path("new.json"))
          for name in ["new.json", "new.tmp"]:
              found = Path(name).exists()
              print(name, "exists:", found)
        expectedStdout: "new.json exists: True\nnew.tmp exists: False"
        hidden: true
      - inputFiles:
          book.tmp: left by an earlier crash
        testCode: |
          # The swap uses up an old book.tmp too
          save_book({}, Path("book.json"))
          found = Path("book.tmp").exists()
          print("book.tmp exists:", found)
        expectedStdout: 'book.tmp exists: False'
        hidden: true
    hints:
      - Never write to `path` itself. It is touched only by the final swap.
      - '`json.dumps(book, indent=2)` gives readable text for `temporary.write_text(...)`.'
      - 'The last line is `temporary.replace(path)`.'

  - id: round-trip
    kind: quiz
    title: What does this print?
    body: This contact book stores its contacts under ID numbers, and is saved as JSON and loaded again.
    code: |
      import json

      book = {1: "Ana"}
      loaded = json.loads(json.dumps(book))
      print(loaded.get(1))
    isOutputPrediction: true
    choices: [Ana, KeyError, None, TypeError]
    correctIndex: 2
    explanation: JSON keys are always strings, so `1` comes back as `"1"`. A round-trip test catches quiet changes like that.
    choiceExplanations:
      - That needs the key to come back as an int. Which types can a JSON key have?
      - '`get()` never raises that for a missing key.'
      - ''
      - '`dumps` accepts an int key, but it has to write it in a form that JSON allows.'

  - id: open-book
    kind: exercise
    title: Keep the evidence
    basedOn: save-book
    body: |
      This copes with a damaged file by starting again in silence. The next
      save would then wipe out contacts that someone could have rescued.

      Before returning `{}`, rename the damaged file so that its suffix is
      `.bad`, and say so. For `broken.json`, print:

      ```output
      Damaged: see broken.bad
      ```
    inputFiles:
      book.json: *ana
      broken.json: *broken
    starterCode: |
      def open_book(path):
          """Load, allowing for bad JSON."""
          try:
              return load_book(path)
          except json.JSONDecodeError:
              # Keep the file and say so.
              return {}
    solution: |
      def open_book(path):
          """Load, allowing for bad JSON."""
          try:
              return load_book(path)
          except json.JSONDecodeError:
              backup = path.with_suffix(".bad")
              path.replace(backup)
              print("Damaged: see", backup)
              return {}
    incorrectSolutions:
      - |
        def open_book(path):
            try:
                return load_book(path)
            except json.JSONDecodeError:
                print("Damaged: see", path.with_suffix(".bad"))
                return {}
    tests:
      - testCode: print(open_book(Path("broken.json")))
        expectedStdout: "Damaged: see broken.bad\n{}"
      - { testCode: 'print(list(open_book(Path("book.json"))))', expectedStdout: "['ana']" }
      - inputFiles: { work.json: oops }
        testCode: |
          open_book(Path("work.json"))
          print(Path("work.bad").read_text())
        expectedStdout: "Damaged: see work.bad\noops"
        hidden: true
    hints:
      - Work out the new path, move the file there, then print the message.
      - '`backup = path.with_suffix(".bad")` makes the path, but moves nothing.'
      - 'Follow it with `path.replace(backup)` and `print("Damaged: see", backup)`.'

cards:
  - id: atomic-save
    stepId: half-written
    front: How do you save a file so that a crash halfway can't destroy the old version?
    back: Write a temporary file first, then swap it in with `temporary.replace(path)`.
  - id: round-trip-test
    stepId: save-book
    front: What does a **round-trip** test check?
    back: That saving some data and loading it again gives something equal to the original.
  - id: missing-or-damaged
    stepId: open-book
    front: Why shouldn't a program treat a damaged data file as if it were empty?
    back: Its next save would overwrite data that might have been rescued. Keep the file and tell the user.
