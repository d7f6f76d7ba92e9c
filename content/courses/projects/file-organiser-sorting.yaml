id: file-organiser-sorting
title: Sorting files by type
xp: 20
steps:
  - id: look-plan-act
    kind: text
    title: The downloads folder
    body: |
      Everyone has one: years of photos, bills and songs in a single heap.
      Your program will file each in a folder for its type. Programmers
      call a folder a **directory**.

      ```diagram
      kind: tree
      paths: [inbox/docs/bill.pdf, inbox/images/cat.jpg]
      ```

      This is your first program that could do real damage, so build it in
      order of risk:

      1. **Look** at the files.
      2. **Plan** the moves, and show the plan.
      3. **Move** them, with a way back.

      > The files here are samples, made afresh for every run. Nothing on your phone is touched.

  - id: awkward-names
    kind: code
    title: Ask Python, don't guess
    body: |
      A path's `suffix` is its extension, and its `stem` is the name
      before that. But what about two dots, or none? When you aren't sure
      how a tool treats an odd case, a tiny experiment is quicker than a
      bug.
    code: |
      from pathlib import Path

      names = ["cat.JPG", "cv.v2.pdf", "README"]
      for name in names:
          path = Path(name)
          print([path.stem, path.suffix])
    expectedOutput: |
      ['cat', '.JPG']
      ['cv.v2', '.pdf']
      ['README', '']

  - id: parts-of-a-path
    kind: quiz
    format: match-pairs
    title: Take a path apart
    code: |
      from pathlib import Path
      path = Path("inbox/tax.old.csv")
    pairs:
      - [path.name, '"tax.old.csv"']
      - [path.stem, '"tax.old"']
      - [path.suffix, '".csv"']
    explanation: Only the last dot starts the suffix. The stem and the suffix together make the name.

  - id: get-category
    kind: exercise
    title: What kind of file is it?
    body: |
      Return the category whose set holds the path's suffix, ignoring
      capitals. If none does, return `"other"`.

      `get_category(Path("cat.JPG"))` returns `"images"`.
    starterCode: |
      from pathlib import Path

      TYPES = {
          "images": {".jpg", ".png"},
          "docs": {".pdf", ".txt", ".csv"},
          "music": {".mp3", ".wav"},
      }

      def get_category(path):
          """Classify path by its suffix."""
          # Search TYPES for the suffix.
    solution: |
      from pathlib import Path

      TYPES = {
          "images": {".jpg", ".png"},
          "docs": {".pdf", ".txt", ".csv"},
          "music": {".mp3", ".wav"},
      }

      def get_category(path):
          """Classify path by its suffix."""
          suffix = path.suffix.lower()
          for category in TYPES:
              if suffix in TYPES[category]:
                  return category
          return "other"
    incorrectSolutions:
      - |
        from pathlib import Path

        def get_category(path):
            types = {".jpg": "images", ".pdf": "docs"}
            types[".wav"] = "music"
            return types.get(path.suffix, "other")
    tests:
      - { testCode: 'print(get_category(Path("cat.JPG")))', expectedStdout: images }
      - { testCode: 'print(get_category(Path("README")))', expectedStdout: other }
      - testCode: |
          print(get_category(Path("cv.v2.pdf")))
          print(get_category(Path("hum.wav")))
        expectedStdout: "docs\nmusic"
        hidden: true
    hints:
      - Put the suffix in lower case, then try each category in turn.
      - Return `"other"` only after the loop has tried them all.
      - 'Under `for category in TYPES:`, test `if path.suffix.lower() in TYPES[category]:`.'

  - id: directory-order
    kind: quiz
    title: Which comes first?
    body: '`Path("inbox").iterdir()` gives you everything in a directory, one path at a time. What order can you rely on?'
    choices:
      - Alphabetical order
      - None, since the order can vary
      - Oldest file first
      - Directories, then files
    correctIndex: 1
    explanation: The order varies from one computer to another. Use `sorted()` and your program behaves the same way every time.
    choiceExplanations:
      - A file manager sorts the names for you. `iterdir()` does no such work.
      - ''
      - It can look that way on one computer, but nothing promises it.
      - That is a file manager's habit. Python doesn't group them.

  - id: list-files
    kind: exercise
    title: Only the loose files
    basedOn: get-category
    body: |
      This version lists too much. Return a **sorted** list of the paths
      that pass two tests:

      - `path.is_file()` is true, so directories are left alone.
      - `path.name` doesn't start with a dot. Those are hidden files,
        which other programs rely on.

      In the sample `inbox`, that leaves `bill.pdf` and `cat.jpg`.
    inputFiles:
      inbox/cat.jpg: a photo of a cat
      inbox/bill.pdf: the gas bill
      inbox/.settings: view=list
      inbox/docs/cv.pdf: already filed
    starterCode: |
      def list_files(directory):
          """List the visible files."""
          # Filter and sort these paths.
          return list(directory.iterdir())
    solution: |
      def list_files(directory):
          """List the visible files."""
          return sorted(
              path
              for path in directory.iterdir()
              if path.is_file()
              and not path.name.startswith(".")
          )
    incorrectSolutions:
      - |
        def list_files(directory):
            paths = directory.iterdir()
            return sorted(path for path in paths if path.is_file())
    tests:
      - testCode: &print-names |
          for path in list_files(Path("inbox")):
              print(path.name)
        expectedStdout: "bill.pdf\ncat.jpg"
      - testCode: print(len(list_files(Path("inbox/docs"))))
        expectedStdout: '1'
      - inputFiles: { inbox/zoo: no suffix, inbox/ant.png: a photo }
        testCode: *print-names
        expectedStdout: "ant.png\nbill.pdf\ncat.jpg\nzoo"
        hidden: true
    hints:
      - Loop over `directory.iterdir()`, keep what passes both tests, and sort the result.
      - The second test is `not path.name.startswith(".")`.
      - '`sorted(path for path in directory.iterdir() if ... and ...)`'

  - id: split-and-rejoin
    kind: quiz
    title: What does this print?
    body: There are two spaces between the words, and one at the end.
    code: |
      stem = "tax  return "
      print("-".join(stem.split()))
    isOutputPrediction: true
    choices: [tax--return-, tax-return, tax-return-, taxreturn]
    correctIndex: 1
    explanation: With no argument, `split()` treats any run of spaces as one gap and ignores both ends.
    choiceExplanations:
      - That is what `replace(" ", "-")` would give.
      - ''
      - '`join` puts dashes only between items, and `split()` leaves no empty item at the end.'
      - The string before `.join` goes between the words.

  - id: clean-name
    kind: exercise
    title: Tidy the name
    basedOn: list-files
    body: |
      Return a neater file name, as a string. It is all lower case, and in
      the stem each run of spaces or underscores becomes one dash, except
      at either end, where it is dropped.

      `clean_name(Path("Tax_Return 2026.PDF"))` returns
      `"tax-return-2026.pdf"`.
    starterCode: |
      def clean_name(path):
          """Return a normalised name."""
          # Rebuild it from stem and suffix.
    solution: |
      def clean_name(path):
          """Return a normalised name."""
          stem = path.stem.replace("_", " ")
          stem = "-".join(stem.split())
          return (stem + path.suffix).lower()
    incorrectSolutions:
      - |
        def clean_name(path):
            name = path.name.lower()
            return name.replace("_", "-").replace(" ", "-")
    tests:
      - testCode: |
          path = Path("Tax_Return 2026.PDF")
          print(clean_name(path))
        expectedStdout: tax-return-2026.pdf
      - { testCode: 'print(clean_name(Path("My  Cat .jpg")))', expectedStdout: my-cat.jpg }
      - { testCode: 'print(clean_name(Path("inbox/TO__DO")))', expectedStdout: to-do, hidden: true }
    hints:
      - Turn the underscores into spaces first, and you have only one kind of gap to deal with.
      - Split the stem into words and join them with dashes.
      - 'With `words = path.stem.replace("_", " ").split()`, build `"-".join(words) + path.suffix` and lower it.'

cards:
  - id: stem-and-suffix
    stepId: awkward-names
    front: What are the `stem` and `suffix` of `Path("cv.v2.pdf")`?
    back: '`"cv.v2"` and `".pdf"`. The suffix starts at the last dot, and includes it.'
  - id: iterdir-order
    stepId: directory-order
    front: Why wrap `directory.iterdir()` in `sorted()`?
    back: It gives paths in no guaranteed order, so results could otherwise differ between computers.
