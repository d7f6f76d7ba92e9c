id: what-fills-the-drive
title: What is filling the drive?
track: work
topic: Files and folders
difficulty: medium
lessonIds: [recursion, pathlib, os-and-shutil]
body: |
  The shared drive is full again. Write a program that prints each folder
  directly inside `drive`, with the total size of all the files in it,
  however deeply they are nested.

  Put the biggest first, and ties in alphabetical order. Finish with the
  total for the whole drive, which also includes any files lying directly
  in `drive`.

  `path.stat().st_size` is a file's size in bytes, and `path.is_dir()`
  says whether a path is a folder. A folder adds no size of its own. For
  the sample files:

  ```output
  sales 12
  hr 5
  Total 17
  ```
inputFiles:
  drive/hr/rota.txt: Al Bo
  drive/sales/plan.txt: Grow
  drive/sales/2026/may.csv: tea,1200
starterCode: ''
solution: |
  from pathlib import Path

  def get_size(path):
      if not path.is_dir():
          return path.stat().st_size
      return sum(
          get_size(child)
          for child in path.iterdir()
      )

  drive = Path("drive")
  rows = [
      (path.name, get_size(path))
      for path in drive.iterdir()
      if path.is_dir()
  ]
  rows.sort(key=lambda r: (-r[1], r[0]))
  for name, size in rows:
      print(name, size)
  print("Total", get_size(drive))
incorrectSolutions:
  - |
    from pathlib import Path

    def get_size(path):
        if not path.is_dir():
            return len(path.read_text())
        return sum(
            get_size(child)
            for child in path.iterdir()
        )

    drive = Path("drive")
    rows = [
        (path.name, get_size(path))
        for path in drive.iterdir()
        if path.is_dir()
    ]
    rows.sort(key=lambda r: (-r[1], r[0]))
    for name, size in rows:
        print(name, size)
    print("Total", get_size(drive))
tests:
  - expectedStdout: |
      sales 12
      hr 5
      Total 17
  - inputFiles:
      drive/readme.txt: Welcome
    expectedStdout: |
      sales 12
      hr 5
      Total 24
  - inputFiles:
      drive/hr/old/2019/q1/list: Cy Di Eve
    expectedStdout: |
      hr 14
      sales 12
      Total 26
  - inputFiles:
      drive/it/a.txt: Wi-Fi
      drive/art/b.txt: Café
    expectedStdout: |
      sales 12
      art 5
      hr 5
      it 5
      Total 27
    hidden: true
  - inputFiles:
      drive/v1.0/empty.txt: ''
    expectedStdout: |
      sales 12
      hr 5
      v1.0 0
      Total 17
    hidden: true
hints:
  - A folder's size is the sum of the sizes of everything in it, and some of those things are folders too.
  - Write `get_size(path)` so that it calls itself for each path from `iterdir()`.
  - Collect `(name, size)` pairs and sort them with the key `(-size, name)`. The total is `get_size(Path("drive"))`.
discussion:
  approach: Folders inside folders are a natural fit for recursion. A file is the simple case, and the same function then measures one team's folder or the whole drive.
  cost: Each file is measured twice, once for its folder and once for the total. None is opened, so big files take no longer than small ones.
  alternative: |
    `rglob("*")` visits everything at every depth, and a path's `parts` say
    which top folder it is in.

    ```python
    from collections import Counter
    from pathlib import Path

    sizes, total = Counter(), 0
    for path in sorted(Path("drive").rglob("*")):
        size = 0
        if path.is_file():
            size = path.stat().st_size
        total += size
        if path.is_dir() or len(path.parts) > 2:
            sizes[path.parts[1]] += size
    for name, size in sizes.most_common():
        print(name, size)
    print("Total", total)
    ```
