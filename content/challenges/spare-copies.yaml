id: spare-copies
title: Clear out the spare copies
track: work
topic: Files and folders
difficulty: medium
lessonIds: [sets, pathlib, os-and-shutil]
body: |
  Write `delete_copies(directory)` for a folder that holds only text
  files.

  Files are copies if their text is exactly the same, whatever they are
  called. From each set of copies, keep the one with the shortest name,
  and on a tie the first in Python's usual string order. Delete the others
  with `path.unlink()`.

  Never delete an empty file. Return how many files you deleted.

  In the sample folder, `cv.txt` and `cv (1).txt` have the same text, so
  `cv (1).txt` goes and the answer is `1`.
inputFiles:
  docs/cv.txt: Ten years in sales
  docs/cv (1).txt: Ten years in sales
  docs/plan.txt: Learn Python
starterCode: |
  def delete_copies(directory):
solution: |
  from pathlib import Path

  def delete_copies(directory):
      paths = sorted(
          Path(directory).iterdir(),
          key=lambda p: (len(p.name), p.name),
      )
      seen = set()
      deleted_count = 0
      for path in paths:
          text = path.read_text()
          if text and text in seen:
              path.unlink()
              deleted_count += 1
          seen.add(text)
      return deleted_count
incorrectSolutions:
  - |
    from pathlib import Path

    def delete_copies(directory):
        paths = sorted(
            Path(directory).iterdir(),
            key=lambda p: (len(p.name), p.name),
        )
        seen = set()
        deleted_count = 0
        for path in paths:
            text = len(path.read_text())
            if text and text in seen:
                path.unlink()
                deleted_count += 1
            seen.add(text)
        return deleted_count
  - |
    from pathlib import Path

    def delete_copies(directory):
        paths = sorted(
            Path(directory).iterdir(),
            key=lambda p: p.name,
        )
        seen = set()
        deleted_count = 0
        for path in paths:
            text = path.read_text()
            if text and text in seen:
                path.unlink()
                deleted_count += 1
            seen.add(text)
        return deleted_count
tests:
  - testCode: |
      import os
      print(delete_copies("docs"))
      print(sorted(os.listdir("docs")))
    expectedStdout: |
      1
      ['cv.txt', 'plan.txt']
  - testCode: |
      import os
      print(delete_copies("bills"))
      print(sorted(os.listdir("bills")))
    inputFiles:
      bills/gas.txt: Total 41
      bills/gas copy.txt: Total 14
    expectedStdout: |
      0
      ['gas copy.txt', 'gas.txt']
  - testCode: |
      import os
      print(delete_copies("new"))
      print(sorted(os.listdir("new")))
    inputFiles:
      new/a.txt: ''
      new/b.txt: ''
    expectedStdout: |
      0
      ['a.txt', 'b.txt']
  - testCode: |
      import os
      print(delete_copies("mix"))
      print(sorted(os.listdir("mix")))
    inputFiles:
      mix/z.txt: one
      mix/m.txt: one
      mix/aa.txt: one
      mix/b.txt: two
      mix/y.md: two
    expectedStdout: |
      3
      ['m.txt', 'y.md']
    hidden: true
  - testCode: |
      import os
      print(delete_copies("near"))
      print(sorted(os.listdir("near")))
    inputFiles:
      near/a.txt: 'Yes'
      near/b.txt: 'yes'
      near/c.txt: |
        yes
    expectedStdout: |
      0
      ['a.txt', 'b.txt', 'c.txt']
    hidden: true
hints:
  - If you visit the files with the best name first, any text that you have met before marks a spare copy.
  - Sort the paths with a `key`, and keep a set of the texts that you have read.
  - Use the key `(len(path.name), path.name)`, and delete `if text and text in seen`.
discussion:
  approach: Sorting settles which copy survives, so the loop only has to ask "have I seen this text?". Names and sizes can both mislead, and only the contents prove that two files are the same.
  cost: Each file is read once, but the set holds every different text in memory.
  alternative: |
    For big files, remember a short fingerprint of the contents, called a
    hash, in place of the contents themselves.

    ```python
    import hashlib
    from pathlib import Path

    def delete_copies(directory):
        groups = {}
        root = Path(directory)
        for path in sorted(root.iterdir()):
            if data := path.read_bytes():
                key = hashlib.sha256(data).digest()
                groups.setdefault(key, [])
                groups[key].append(path)
        copies = []
        for paths in groups.values():
            paths.sort(key=lambda p: len(p.name))
            copies += paths[1:]
        for path in copies:
            path.unlink()
        return len(copies)
    ```
