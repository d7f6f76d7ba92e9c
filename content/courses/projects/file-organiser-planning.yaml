id: file-organiser-planning
title: Planning file moves safely
xp: 20
steps:
  - id: overwrite
    kind: code
    title: How to lose a file
    body: |
      `source.rename(target)` moves a file. Before you use a tool like
      that, ask what the worst outcome could be.

      Here it is. Two files go in and one comes out. On macOS and Linux,
      an existing target is **replaced without warning**, and it doesn't go
      to the bin. (Windows raises an error instead.)
    code: |
      from pathlib import Path

      target = Path("notes.txt")
      target.write_text("my novel")
      source = Path("new.txt")
      source.write_text("buy milk")

      source.rename(target)
      print(target.read_text())
    expectedOutput: |
      buy milk

  - id: with-stem
    kind: text
    title: Find a free name
    body: |
      When two files want the same name, that is a **collision**. Browsers
      settle it by adding a number, and so can you. `with_stem()` gives a
      new path with the same directory and suffix:

      ```python
      from pathlib import Path

      path = Path("docs/cv.pdf")
      print(path.with_stem("cv-2"))
      ```

      ```output
      docs/cv-2.pdf
      ```

      A path is only an address. Making one doesn't create or move a file.

  - id: growing-name
    kind: quiz
    title: What does this print?
    body: This is meant to try `cv-2.pdf` and then `cv-3.pdf`.
    code: |
      from pathlib import Path

      path = Path("cv.pdf")
      for number in [2, 3]:
          stem = f"{path.stem}-{number}"
          path = path.with_stem(stem)
      print(path)
    isOutputPrediction: true
    choices: [cv-3.pdf, cv.pdf-2-3, cv-2-3.pdf, cv-2.pdf]
    correctIndex: 2
    explanation: The second pass builds on the first one's result. Keep the original path, and put each attempt in another variable.
    choiceExplanations:
      - That was the aim. What is `path.stem` when the second pass begins?
      - '`with_stem()` keeps the suffix at the end.'
      - ''
      - The loop runs twice before anything is printed.

  - id: find-free-path
    kind: exercise
    title: Never overwrite
    basedOn: file-organiser-sorting/clean-name
    body: |
      A path is unavailable if it `exists()`, or if it is in `taken`, the
      set of paths already promised to other files.

      Return `path` itself if it is available. Otherwise return the first
      available one of `cv-2.pdf`, `cv-3.pdf` and so on, in the same
      directory.
    inputFiles:
      docs/cv.pdf: last year's CV
    starterCode: |
      def find_free_path(path, taken):
          """Return an unused path."""
          target = path
          number = 2
          # Try numbers until one is free.
          return target
    solution: |
      def find_free_path(path, taken):
          """Return an unused path."""
          target = path
          number = 2
          while target.exists() or target in taken:
              stem = f"{path.stem}-{number}"
              target = path.with_stem(stem)
              number += 1
          return target
    incorrectSolutions:
      - |
        def find_free_path(path, taken):
            if path.exists() or path in taken:
                return path.with_stem(f"{path.stem}-2")
            return path
    tests:
      - testCode: |
          path = Path("docs/cv.pdf")
          print(find_free_path(path, set()))
        expectedStdout: docs/cv-2.pdf
      - testCode: |
          path = Path("docs/cv.pdf")
          taken = {Path("docs/cv-2.pdf")}
          print(find_free_path(path, taken))
        expectedStdout: docs/cv-3.pdf
      - testCode: |
          path = Path("docs/tax.txt")
          print(find_free_path(path, set()))
          print(find_free_path(path, {path}))
        expectedStdout: "docs/tax.txt\ndocs/tax-2.txt"
        hidden: true
    hints:
      - You can't know how many numbers are in use, so this is a job for `while`.
      - Loop while `target.exists() or target in taken`.
      - 'Inside, set `target = path.with_stem(f"{path.stem}-{number}")`, then add 1 to `number`.'

  - id: plan-moves
    kind: exercise
    title: Fix the double booking
    basedOn: find-free-path
    body: |
      The plan is plain data: a list of `(source, target)` pairs. Making it
      must move nothing.

      Run this draft. It sends `My Cat.jpg` and `my_cat.jpg` to the **same**
      target, so one photo would be lost. Fix it, so that the second is
      planned as `my-cat-2.jpg`.
    inputFiles:
      inbox/My Cat.jpg: asleep
      inbox/my_cat.jpg: awake
    starterCode: |
      def plan_moves(directory):
          """List (source, target) pairs."""
          moves = []
          taken = set()
          for source in list_files(directory):
              category = get_category(source)
              name = clean_name(source)
              path = directory / category / name
              target = find_free_path(path, taken)
              # One step is missing here.
              moves.append((source, target))
          return moves
    solution: |
      def plan_moves(directory):
          """List (source, target) pairs."""
          moves = []
          taken = set()
          for source in list_files(directory):
              category = get_category(source)
              name = clean_name(source)
              path = directory / category / name
              target = find_free_path(path, taken)
              taken.add(target)
              moves.append((source, target))
          return moves
    incorrectSolutions:
      - |
        def plan_moves(directory):
            moves = []
            taken = set()
            for source in list_files(directory):
                category = get_category(source)
                path = directory / category / clean_name(source)
                moves.append((source, find_free_path(path, taken)))
                taken.add(path)
            return moves
    tests:
      - testCode: &print-targets |
          moves = plan_moves(Path("inbox"))
          for source, target in moves:
              print(target)
        expectedStdout: "inbox/images/my-cat.jpg\ninbox/images/my-cat-2.jpg"
      - testCode: |
          plan_moves(Path("inbox"))
          print(Path("inbox/My Cat.jpg").exists())
        expectedStdout: 'True'
      - inputFiles: { inbox/my-cat.jpg: hungry }
        testCode: *print-targets
        expectedStdout: |
          inbox/images/my-cat.jpg
          inbox/images/my-cat-2.jpg
          inbox/images/my-cat-3.jpg
        hidden: true
    hints:
      - Nothing has moved yet, so `exists()` can't see the clash. What is in `taken` on the second pass?
      - Each time you settle on a destination, record it in the set.
      - Call `taken.add(...)` with the path that `find_free_path` returned.

  - id: dry-run
    kind: quiz
    title: The dress rehearsal
    body: Showing what a program **would** do, without doing it, is called a **dry run**. Which design makes a dry run most trustworthy?
    choices:
      - Write a preview loop and a separate moving loop
      - Make one plan, show it, then carry it out
      - Move each file, then print where it went
    correctIndex: 1
    explanation: The preview and the real run read the same list, so what you approve is what gets done.
    choiceExplanations:
      - Each would work out the targets for itself. One day, someone will change only one of them.
      - ''
      - That is a record of the damage, not a chance to prevent it.

  - id: print-plan
    kind: exercise
    title: Show the plan
    basedOn: plan-moves
    body: |
      Print a line for each move: the old name, an arrow, and the new name
      with only the directory that directly holds it. A path's directory is
      its `parent`.

      A move from `inbox/CV.pdf` to `inbox/docs/cv.pdf` prints:

      ```output
      CV.pdf -> docs/cv.pdf
      ```
    inputFiles:
      inbox/CV.pdf: ten years of experience
    starterCode: |
      def print_plan(moves):
          """Preview the moves."""
          # Print one line per move.
    solution: |
      def print_plan(moves):
          """Preview the moves."""
          for source, target in moves:
              category = target.parent.name
              label = f"{category}/{target.name}"
              print(source.name, "->", label)
    incorrectSolutions:
      - |
        def print_plan(moves):
            for source, target in moves:
                print(source.name, "->", target)
    tests:
      - { testCode: 'print_plan(plan_moves(Path("inbox")))', expectedStdout: CV.pdf -> docs/cv.pdf }
      - testCode: |
          source = Path("home/ana/Hum.wav")
          target = Path("home/ana/music/hum.wav")
          print_plan([(source, target)])
        expectedStdout: Hum.wav -> music/hum.wav
      - inputFiles: { inbox/Old Game.zip: an archive }
        testCode: print_plan(plan_moves(Path("inbox")))
        expectedStdout: "CV.pdf -> docs/cv.pdf\nOld Game.zip -> other/old-game.zip"
        hidden: true
    hints:
      - 'Unpack each pair with `for source, target in moves:`.'
      - A parent is a path too, so `target.parent.name` gives `"docs"`.
      - 'Print `f"{source.name} -> {target.parent.name}/{...}"`.'

cards:
  - id: rename-overwrites
    stepId: overwrite
    front: What is the danger in `source.rename(target)` when `target` already exists?
    back: On macOS and Linux, the existing file is replaced without warning. Check `target.exists()` first.
  - id: dry-run
    stepId: dry-run
    front: What is a **dry run**?
    back: A run that shows what a program would change, without changing anything.
  - id: path-parent
    stepId: print-plan
    front: How do you get the directory that holds a `Path`?
    back: With its `parent`. `Path("docs/cv.pdf").parent` is `Path("docs")`.
