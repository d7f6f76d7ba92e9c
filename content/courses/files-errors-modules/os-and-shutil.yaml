id: os-and-shutil
title: Copying, moving and deleting
xp: 10
introducedConcepts: [module:os, module:shutil]
steps:
  - id: copy-and-move
    kind: code
    title: Drag and drop, in code
    body: |
      Two modules do the jobs of a file manager: `os`, short for operating
      system, and `shutil`, for shell utilities.

      - `os.makedirs()` makes a directory, and any missing ones above it.
      - `shutil.copy()` and `shutil.move()` take a source, then a target. If
        the target is an existing directory, the file goes inside it.
      - `os.listdir()` gives the names in a directory, in no fixed order.

      > A copy replaces any file of the same name, without asking.
    inputFiles:
      lease.txt: Flat 4
      bill.txt: Gas, 62
    code: |
      import os
      import shutil

      os.makedirs("home/2026", exist_ok=True)
      shutil.copy("lease.txt", "home/2026")
      shutil.move("bill.txt", "home/2026")

      print(sorted(os.listdir("home/2026")))
      print("lease.txt" in os.listdir())
      print("bill.txt" in os.listdir())
    expectedOutput: |
      ['bill.txt', 'lease.txt']
      True
      False

  - id: directory-first
    kind: quiz
    format: order-lines
    title: File it away
    body: Make a spare copy of `cv.txt`, and put the spare in a new directory.
    inputFiles:
      cv.txt: Baker, 6 years
    leadingCode: |
      import os, shutil
    code: |
      os.makedirs("old")
      shutil.copy("cv.txt", "spare.txt")
      shutil.move("spare.txt", "old")
      print(os.listdir("old"))
    otherAnswers: [[2, 1, 3, 4]]
    expectedOutput: "['spare.txt']"
    explanation: The directory must exist before the move. Otherwise `move()` takes `old` for the file's new name.

  - id: file-an-invoice
    kind: exercise
    title: Move it, but lose nothing
    body: |
      Write `file_invoice(name, year)`. It moves the file into a directory such
      as `paid/2026`, which it creates if need be, and returns `True`.

      If that directory already has a file of that name, move nothing and
      return `False`.
    inputFiles:
      roof.txt: Roof, 900
      paid/2025/roof.txt: Roof, 150
    starterCode: |
      import os
      import shutil

      def file_invoice(name, year):
          directory = f"paid/{year}"
          # Make it, check it, then move
    solution: |
      import os
      import shutil

      def file_invoice(name, year):
          directory = f"paid/{year}"
          os.makedirs(directory, exist_ok=True)
          if name in os.listdir(directory):
              return False
          shutil.move(name, directory)
          return True
    otherSolutions:
      - |
        from pathlib import Path
        def file_invoice(name, year):
            target = Path("paid", str(year), name)
            if target.exists():
                return False
            target.parent.mkdir(parents=True, exist_ok=True)
            Path(name).rename(target)
            return True
    incorrectSolutions:
      - |
        import os, shutil
        def file_invoice(name, year):
            os.makedirs(f"paid/{year}", exist_ok=True)
            shutil.move(name, f"paid/{year}/{name}")
            return True
      - |
        import os, shutil
        def file_invoice(name, year):
            os.makedirs(f"paid/{year}", exist_ok=True)
            if name in os.listdir(f"paid/{year}"):
                return False
            shutil.copy(name, f"paid/{year}")
            return True
    tests:
      - testCode: |
          import os
          print(file_invoice("roof.txt", 2026))
          print("Filed:", os.listdir("paid/2026"))
          print("Still here:", "roof.txt" in os.listdir())
        expectedStdout: "True\nFiled: ['roof.txt']\nStill here: False"
      - testCode: |
          from pathlib import Path
          print(file_invoice("roof.txt", 2025))
          print(Path("paid/2025/roof.txt").read_text())
          print(Path("roof.txt").read_text())
        expectedStdout: "False\nRoof, 150\nRoof, 900"
      - inputFiles: { gate.txt: 'Gate, 80' }
        testCode: |
          import os
          print(file_invoice("gate.txt", 2025))
          print(sorted(os.listdir("paid/2025")))
        expectedStdout: "True\n['gate.txt', 'roof.txt']"
        hidden: true
    hints:
      - Make the directory first, so that you can look inside it.
      - Use `os.makedirs(directory, exist_ok=True)`, then test `name in os.listdir(directory)`.
      - If the name is free, call `shutil.move(name, directory)` and return `True`.

  - id: walk
    kind: code
    title: Visit every directory
    body: |
      Directories hold other directories. `os.walk()` visits all of them,
      however deep. For each one, it gives you three things: its path, the
      names of the directories in it, and the names of the files in it.

      ```diagram
      kind: tree
      paths: [work/todo.txt, work/tax/form.txt, work/tax/old/2024.txt]
      ```

      Those are bare names. To reach a file, join its name to the directory's
      path.
    inputFiles:
      work/todo.txt: Ring Sam
      work/tax/form.txt: Signed
      work/tax/old/2024.txt: Paid
    code: |
      import os
      from pathlib import Path

      for directory, _, names in os.walk("work"):
          for name in names:
              print(Path(directory) / name)
    expectedOutput: |
      work/todo.txt
      work/tax/form.txt
      work/tax/old/2024.txt

  - id: bare-name
    kind: quiz
    format: select-line
    title: But it's right there
    body: '`notes/may/list.txt` contains `Milk`. This should print it.'
    inputFiles:
      notes/may/list.txt: Milk
    code: |
      from os import walk
      from pathlib import Path
      for parent, _, names in walk("notes"):
          for name in names:
              print(Path(name).read_text())
    expectedOutput: Milk
    actualOutput: FileNotFoundError
    corrections:
      - { line: 5, code: '        print(Path(parent, name).read_text())' }
    explanation: '`name` is just `list.txt`, so Python looks in the working directory. Join it to the path that `walk()` gives you.'

  - id: delete-with-care
    kind: code
    title: There is no recycle bin
    body: |
      `os.remove()` deletes a file. `shutil.rmtree()` deletes a directory and
      everything in it. On a computer, **neither can be undone**.

      So give any script that deletes a **dry run**: a setting that only says
      what it would do. Read that list before you switch it off.

      > You can practise safely here, because each run works on copies of its files.
    inputFiles:
      drafts/letter.txt: Dear Sam
      drafts/letter.tmp: Dear
    code: |
      import os
      from pathlib import Path

      DRY_RUN = True

      for path in Path("drafts").glob("*.tmp"):
          if DRY_RUN:
              print("Would delete", path)
          else:
              os.remove(path)
      print(sorted(os.listdir("drafts")))
    expectedOutput: |
      Would delete drafts/letter.tmp
      ['letter.tmp', 'letter.txt']

  - id: back-up-changes
    kind: exercise
    title: Back up what has changed
    body: |
      Write `copy_changes(source)` for a directory of text files, nested to any
      depth. Each file's copy belongs at the same path inside `backup`, so
      `work/tax/form.txt` goes to `backup/work/tax/form.txt`.

      Copy a file only if its copy is missing or has different text. Create
      any directories that you need, and return the number of files copied.
    inputFiles:
      work/todo.txt: Ring Sam
      work/rota.txt: Mon, Tue
      work/tax/form.txt: Signed
      backup/work/todo.txt: Ring Sam
      backup/work/rota.txt: Mon, Wed
    starterCode: |
      def copy_changes(source):
          # Walk, compare, copy, count
          pass
    solution: |
      import os
      import shutil
      from pathlib import Path

      def is_up_to_date(path, copy):
          if not copy.exists():
              return False
          return copy.read_text() == path.read_text()

      def copy_changes(source):
          copy_count = 0
          for directory, _, names in os.walk(source):
              target = Path("backup") / directory
              os.makedirs(target, exist_ok=True)
              for name in names:
                  path = Path(directory) / name
                  copy = target / name
                  if not is_up_to_date(path, copy):
                      shutil.copy(path, copy)
                      copy_count += 1
          return copy_count
    expectedConcepts:
      anyOf: [library:os, library:shutil]
      message: That works. Can you do it with `os.walk()` and `shutil.copy()` too?
    otherSolutions:
      - |
        import shutil
        from pathlib import Path
        def copy_changes(source):
            copied = []
            for path in Path(source).rglob("*"):
                copy = "backup" / path
                if path.is_dir():
                    continue
                old = copy.read_text() if copy.exists() else None
                if old != path.read_text():
                    copy.parent.mkdir(parents=True, exist_ok=True)
                    copied.append(shutil.copy2(path, copy))
            return len(copied)
    incorrectSolutions:
      - |
        import os, shutil
        def copy_changes(source):
            shutil.copytree(source, f"backup/{source}", dirs_exist_ok=True)
            return sum(len(names) for _, _, names in os.walk(source))
    tests:
      - testCode: |
          from pathlib import Path
          print(copy_changes("work"))
          print(Path("backup/work/rota.txt").read_text())
          print(Path("backup/work/tax/form.txt").read_text())
        expectedStdout: "2\nMon, Tue\nSigned"
      - testCode: |
          print("First time:", copy_changes("work"))
          print("Second time:", copy_changes("work"))
        expectedStdout: "First time: 2\nSecond time: 0"
      - inputFiles: { home/car/2026/may/mot.md: Passed }
        testCode: |
          from pathlib import Path
          print(copy_changes("home"))
          for path in sorted(Path().rglob("mot.md")):
              print(path)
        expectedStdout: "1\nbackup/home/car/2026/may/mot.md\nhome/car/2026/may/mot.md"
        hidden: true
    hints:
      - Begin with a dry run. Walk the source, and print each file's path beside the path of its copy.
      - For each `directory` of the walk, the copies go in `Path("backup") / directory`. Make that with `os.makedirs()`.
      - Skip a file when `copy.exists() and copy.read_text() == path.read_text()`. Otherwise call `shutil.copy(path, copy)` and count it.

cards:
  - id: copy-a-file
    stepId: copy-and-move
    front: How do you copy `cv.txt` into the existing directory `old`?
    back: '`shutil.copy("cv.txt", "old")`'
  - id: walk-values
    stepId: walk
    front: Which three things does `os.walk()` give you for each directory?
    back: Its path, the names of its directories, and the names of its files.
  - id: dry-run
    stepId: delete-with-care
    front: What is a **dry run**?
    back: A run that only says what it would do, so that you can check before anything is changed.
