id: pathlib
title: pathlib
xp: 10
introducedConcepts: [module:pathlib]
steps:
  - id: parts-of-a-path
    kind: code
    title: A file's address
    body: |
      Files live in folders, which programmers call **directories**. A **path**
      is the route to a file, such as `trips/rome.txt`. This one starts from the
      **working directory**, where your program is running.

      The `pathlib` module has a class for paths. Its `/` operator joins the
      parts, correctly for any computer, and its properties take a path apart
      again.
    code: |
      from pathlib import Path

      path = Path("trips") / "rome.txt"
      print(path)
      print(path.parent)
      print(path.name)
      print(path.stem)
      print(path.suffix)
    expectedOutput: |
      trips/rome.txt
      trips
      rome.txt
      rome
      .txt

  - id: stem-and-suffix
    kind: quiz
    format: match-pairs
    title: Put the parts together
    code: |
      from pathlib import Path

      photo = Path("pets/cat.jpg")
    pairs:
      - [photo.stem + "2", '"cat2"']
      - [photo.name + "2", '"cat.jpg2"']
      - [photo.suffix + "2", '".jpg2"']
      - [photo + "2", TypeError]
    explanation: The name is the stem plus the suffix, and the suffix includes its dot. Those parts are strings, but the path itself isn't one.

  - id: read-and-write
    kind: code
    title: Read and write in one line
    body: |
      A path can act on its file. `exists()` says whether it's there.
      `write_text()` and `read_text()` open the file, do the job and close it.
      Like mode `"w"`, `write_text()` replaces any old text.

      A directory has to exist before you can write into it. `mkdir()` makes one,
      and `exist_ok=True` means "no error if it's already there".
    code: |
      from pathlib import Path

      notes = Path("notes")
      notes.mkdir(exist_ok=True)

      idea = notes / "idea.txt"
      print(idea.exists())
      idea.write_text("Heated socks")
      print(idea.exists())
      print(idea.read_text())
    expectedOutput: |
      False
      True
      Heated socks

  - id: find-a-recipe
    kind: exercise
    title: Find a recipe
    body: |
      Each recipe is a `.txt` file in the `recipes` directory. The program reads
      the name of a dish. Print the text of its file, or `No recipe` if there is
      no such file.

      For `toast`, print the text of `recipes/toast.txt`:

      ```output
      Grill the bread.
      ```
    inputFiles:
      recipes/toast.txt: |
        Grill the bread.
      recipes/rice.txt: |
        Rinse, then simmer.
    starterCode: |
      from pathlib import Path

      dish = input("Dish: ")
    solution: |
      from pathlib import Path

      dish = input("Dish: ")
      path = Path("recipes") / f"{dish}.txt"
      if path.exists():
          print(path.read_text())
      else:
          print("No recipe")
    incorrectSolutions:
      - |
        from pathlib import Path
        path = Path("recipes") / input("Dish: ")
        print(path.read_text() if path.exists() else "No recipe")
    tests:
      - { stdin: toast, expectedStdout: Grill the bread. }
      - { stdin: trifle, expectedStdout: No recipe }
      - { stdin: eggs, inputFiles: { recipes/eggs.txt: "Boil for 6 minutes.\n" }, expectedStdout: Boil for 6 minutes., hidden: true }
    expectedConcepts:
      anyOf: [library:pathlib]
      noneOf: [library:os]
      message: That works. Can you let a `Path` do all the work?
    hints:
      - Build the path from the directory, the dish and the extension. Then ask whether it exists.
      - '`path = Path("recipes") / f"{dish}.txt"`'
      - 'Under `if path.exists():`, print `path.read_text()`. Add an `else` for the other case.'

  - id: list-a-directory
    kind: code
    title: What's in this directory?
    body: |
      `iterdir()` gives a path for everything in a directory. `glob()` gives only
      those whose names fit a pattern, in which `*` stands for "anything".

      Neither promises any order, so use `sorted()` when the order matters.

      ```diagram
      kind: tree
      paths: [bills/gas.txt, bills/meter.log, bills/water.txt]
      title: bills.glob("*.txt")
      highlight: [gas.txt, water.txt]
      ```

      > This is where Python starts to save you hours. A loop handles 3,000 files as easily as three.
    inputFiles:
      bills/water.txt: |
        31
      bills/gas.txt: |
        58
      bills/meter.log: |
        Read on Monday
    code: |
      from pathlib import Path

      bills = Path("bills")
      print(len(list(bills.iterdir())))

      for path in sorted(bills.glob("*.txt")):
          amount = int(path.read_text())
          print(path.stem, amount)
    expectedOutput: |
      3
      gas 58
      water 31

  - id: choose-a-pattern
    kind: quiz
    format: fill-gaps
    title: Choose a pattern
    body: '`scans` holds `tax-24.pdf`, `tax-25.pdf`, `tax-notes.txt` and `lease.pdf`. Find just the first two.'
    inputFiles:
      scans/tax-24.pdf: |
        Scan
      scans/tax-25.pdf: |
        Scan
      scans/tax-notes.txt: |
        Notes
      scans/lease.pdf: |
        Scan
    code: |
      from pathlib import Path

      found = Path("scans").glob(____)
      for path in sorted(found):
          print(path.____)
    answer: ['"tax*.pdf"', stem]
    distractors: ['"tax*"', '"*.pdf"', name]
    expectedOutput: |
      tax-24
      tax-25
    explanation: The `*` stands for the part that varies, and the text on both sides of it has to match. `stem` leaves off the extension.

  - id: empty-homework
    kind: exercise
    title: Who handed in nothing?
    body: |
      A teacher keeps each pupil's essay in a `.txt` file. Complete
      `find_empty(directory)`, which is given the directory's name as a string.
      Return a **sorted** list of the stems of the `.txt` files that have no text
      at all. Ignore other kinds of file.

      `find_empty("essays")` returns `['dev', 'ruth']`.
    inputFiles:
      essays/ruth.txt: ''
      essays/ama.txt: |
        Volcanoes are hot.
      essays/dev.txt: ''
      essays/marks.log: ''
    starterCode: |
      from pathlib import Path

      def find_empty(directory):
          # Return a sorted list of stems
          pass
    solution: |
      from pathlib import Path

      def find_empty(directory):
          paths = Path(directory).glob("*.txt")
          names = []
          for path in paths:
              if path.read_text() == "":
                  names.append(path.stem)
          return sorted(names)
    incorrectSolutions:
      - |
        from pathlib import Path
        def find_empty(directory):
            return sorted(
                path.stem for path in Path(directory).iterdir()
                if not path.read_text()
            )
    tests:
      - { testCode: 'print(find_empty("essays"))', expectedStdout: "['dev', 'ruth']" }
      - inputFiles: { poems/li.txt: "Rain again.\n" }
        testCode: print(find_empty("poems"))
        expectedStdout: '[]'
      - inputFiles: { maths/mo.txt: '', maths/zac.txt: '', maths/bea.txt: '' }
        testCode: print(find_empty("maths"))
        expectedStdout: "['bea', 'mo', 'zac']"
        hidden: true
    expectedConcepts:
      anyOf: [library:pathlib]
      noneOf: [library:os.listdir, library:glob]
      message: That works. Can you let a `Path` find the files, with its `glob()` method?
    hints:
      - Loop over the text files, collect the stems of the empty ones, and sort at the end.
      - '`Path(directory).glob("*.txt")` gives the paths to loop over.'
      - 'Under `if path.read_text() == "":`, append `path.stem` to your list.'

cards:
  - id: join-paths
    stepId: parts-of-a-path
    front: With `pathlib`, how do you build the path to `rome.txt` in the directory `trips`?
    back: '`Path("trips") / "rome.txt"`'
  - id: suffix-has-a-dot
    stepId: stem-and-suffix
    front: What is `Path("pets/cat.jpg").suffix`?
    back: '`".jpg"`, with the dot.'
  - id: read-text
    stepId: read-and-write
    front: Which method of a `Path` returns the whole of its file as a string?
    back: '`read_text()`. It opens and closes the file for you.'
  - id: glob-pattern
    stepId: list-a-directory
    front: How do you find every `.txt` file in the directory `Path("bills")`?
    back: '`Path("bills").glob("*.txt")`'
