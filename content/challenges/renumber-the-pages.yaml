id: renumber-the-pages
title: Renumber without losing a page
track: work
topic: Files and folders
difficulty: hard
lessonIds: [looping-with-enumerate, raise, pathlib]
body: |
  A contract was scanned out of order. Write
  `reorder_pages(directory, names)`. The first file in `names` must become
  `1`, the second `2` and so on, each keeping its extension.

  With `["2.txt", "1.txt"]`, the two files swap names. Take care:
  `path.rename(target)` destroys any file already called `target`.

  Raise a `ValueError`, **before changing anything**, if:

  - a name is repeated, or isn't in the folder
  - a new name belongs to a file that isn't in `names`

  Leave other files alone, and leave no extra ones behind. No existing
  name ends in `.tmp`.
inputFiles:
  scans/1.txt: Terms
  scans/2.txt: Cover
starterCode: |
  def reorder_pages(directory, names):
solution: |
  from pathlib import Path

  def plan_moves(root, names):
      existing = {p.name for p in root.iterdir()}
      others = existing - set(names)
      moves = {}
      for number, name in enumerate(names, 1):
          if name in moves:
              raise ValueError(f"{name} repeats")
          if name not in existing:
              raise ValueError(f"{name} missing")
          target = f"{number}{Path(name).suffix}"
          if target in others:
              raise ValueError(
                  f"{target} already exists"
              )
          moves[name] = target
      return moves

  def reorder_pages(directory, names):
      root = Path(directory)
      moves = plan_moves(root, names)
      for name in moves:
          path = root / name
          path.rename(root / f"{name}.tmp")
      for name, target in moves.items():
          path = root / f"{name}.tmp"
          path.rename(root / target)
incorrectSolutions:
  - |
    from pathlib import Path

    def plan_moves(root, names):
        existing = {p.name for p in root.iterdir()}
        others = existing - set(names)
        moves = {}
        for number, name in enumerate(names, 1):
            if name in moves:
                raise ValueError(f"{name} repeats")
            if name not in existing:
                raise ValueError(f"{name} missing")
            target = f"{number}{Path(name).suffix}"
            if target in others:
                raise ValueError(
                    f"{target} already exists"
                )
            moves[name] = target
        return moves

    def reorder_pages(directory, names):
        root = Path(directory)
        moves = plan_moves(root, names)
        for name in moves:
            path = root / name
            path.rename(root / f"{name}")
        for name, target in moves.items():
            path = root / f"{name}"
            path.rename(root / target)
tests:
  - testCode: |
      from pathlib import Path
      names = ["2.txt", "1.txt"]
      try:
          reorder_pages("scans", names)
      except ValueError:
          print("Refused")
      paths = Path("scans").iterdir()
      for path in sorted(paths):
          print(path.name, path.read_text())
    expectedStdout: |
      1.txt Cover
      2.txt Terms
  - testCode: |
      from pathlib import Path
      names = ["new.txt", "1.txt", "2.txt"]
      try:
          reorder_pages("scans", names)
      except ValueError:
          print("Refused")
      paths = Path("scans").iterdir()
      for path in sorted(paths):
          print(path.name, path.read_text())
    inputFiles:
      scans/new.txt: Letter
    expectedStdout: |
      1.txt Letter
      2.txt Terms
      3.txt Cover
  - testCode: |
      from pathlib import Path
      names = ["2.txt"]
      try:
          reorder_pages("scans", names)
      except ValueError:
          print("Refused")
      paths = Path("scans").iterdir()
      for path in sorted(paths):
          print(path.name, path.read_text())
    expectedStdout: |
      Refused
      1.txt Terms
      2.txt Cover
  - testCode: |
      from pathlib import Path
      names = ["2.txt", "1.txt", "9.txt"]
      try:
          reorder_pages("scans", names)
      except ValueError:
          print("Refused")
      paths = Path("scans").iterdir()
      for path in sorted(paths):
          print(path.name, path.read_text())
    expectedStdout: |
      Refused
      1.txt Terms
      2.txt Cover
    hidden: true
  - testCode: |
      from pathlib import Path
      names = ["2.txt", "1.txt", "2.txt"]
      try:
          reorder_pages("scans", names)
      except ValueError:
          print("Refused")
      paths = Path("scans").iterdir()
      for path in sorted(paths):
          print(path.name, path.read_text())
    expectedStdout: |
      Refused
      1.txt Terms
      2.txt Cover
    hidden: true
  - testCode: |
      from pathlib import Path
      names = [
          "1.txt", "map.v2.png", "2.txt",
      ]
      try:
          reorder_pages("scans", names)
      except ValueError:
          print("Refused")
      paths = Path("scans").iterdir()
      for path in sorted(paths):
          print(path.name, path.read_text())
    inputFiles:
      scans/map.v2.png: Map
      scans/1.png: Logo
    expectedStdout: |
      1.png Logo
      1.txt Terms
      2.png Map
      3.txt Cover
    hidden: true
  - testCode: |
      from pathlib import Path
      names = ["2.txt", "3.txt", "1.txt"]
      try:
          reorder_pages("scans", names)
      except ValueError:
          print("Refused")
      paths = Path("scans").iterdir()
      for path in sorted(paths):
          print(path.name, path.read_text())
    inputFiles:
      scans/3.txt: Prices
    expectedStdout: |
      1.txt Cover
      2.txt Prices
      3.txt Terms
    hidden: true
  - testCode: |
      from pathlib import Path
      names = []
      try:
          reorder_pages("scans", names)
      except ValueError:
          print("Refused")
      paths = Path("scans").iterdir()
      for path in sorted(paths):
          print(path.name, path.read_text())
    expectedStdout: |
      1.txt Terms
      2.txt Cover
    hidden: true
hints:
  - Make the whole plan and check it before touching a file. Then think how you would swap the drinks in two glasses.
  - 'Rename in two rounds: every file to a temporary name, then every temporary name to its final one.'
  - A new name clashes if it is in `existing - set(names)`. In round one, rename each file to `f"{name}.tmp"`.
discussion:
  approach: When renames form a circle, no order of doing them is safe. Moving every file aside first frees all the names at once. Checking the plan beforehand means that a bad request can't leave the job half done.
  cost: Two renames for each file, and nothing is copied, so large scans are as quick as small ones.
  alternative: |
    A temporary folder makes a holding area whose names can't clash with
    anything.

    ```python
    import os
    import tempfile
    from pathlib import Path

    def reorder_pages(directory, names):
        existing = set(os.listdir(directory))
        targets = [
            f"{number}{Path(name).suffix}"
            for number, name in enumerate(names, 1)
        ]
        if len(existing & {*names}) < len(names):
            raise ValueError("names is invalid")
        if (existing - {*names}) & {*targets}:
            raise ValueError("a target exists")
        root = Path(directory)
        staging = Path(tempfile.mkdtemp(dir=root))
        for name, target in zip(names, targets):
            (root / name).rename(staging / target)
        for name in targets:
            (staging / name).rename(root / name)
        staging.rmdir()
    ```
