id: put-the-date-first
title: Put the date first
track: work
topic: Files and folders
difficulty: medium
lessonIds: [pathlib, regular-expressions]
body: |
  Files sort by date if their names start with the year. Write
  `rename_files(directory)` to rename the files in a folder, using
  `path.rename(target)`.

  Rename a file if its stem is a title, a space and a day-month-year date,
  with nothing after it. The day and month have one or two digits and the
  year has four, separated by dashes or dots. You needn't check that the
  date is real.

  `Gas bill 3-11-2026.pdf` becomes `2026-11-03 Gas bill.pdf`.

  Every file has an extension, which stays as it is. If the new name is
  taken already, leave the file alone.
inputFiles:
  in/Gas bill 3-11-2026.pdf: gas
  in/notes.txt: todo
starterCode: |
  def rename_files(directory):
solution: |
  import re
  from pathlib import Path

  PATTERN = (
      r"(.+) (\d\d?)[-.](\d\d?)[-.](\d{4})"
  )

  def rename_files(directory):
      root = Path(directory)
      for path in sorted(root.iterdir()):
          found = re.fullmatch(
              PATTERN, path.stem
          )
          if not found:
              continue
          title, day, month, year = (
              found.groups()
          )
          target = root / (
              f"{year}-{month:0>2}-{day:0>2}"
              f" {title}{path.suffix}"
          )
          if not target.exists():
              path.rename(target)
incorrectSolutions:
  - |
    import re
    from pathlib import Path

    PATTERN = (
        r"(.+) (\d\d?)[-.](\d\d?)[-.](\d{4})"
    )

    def rename_files(directory):
        root = Path(directory)
        for path in sorted(root.iterdir()):
            found = re.fullmatch(
                PATTERN, path.stem
            )
            if not found:
                continue
            title, day, month, year = (
                found.groups()
            )
            target = root / (
                f"{year}-{month:0>2}-{day:0>2}"
                f" {title}{path.suffix}"
            )
            if True:
                path.rename(target)
  - |
    import re
    from pathlib import Path

    PATTERN = (
        r"(.+) (\d\d?)[-.](\d\d?)[-.](\d{4})"
    )

    def rename_files(directory):
        root = Path(directory)
        for path in sorted(root.iterdir()):
            found = re.match(
                PATTERN, path.stem
            )
            if not found:
                continue
            title, day, month, year = (
                found.groups()
            )
            target = root / (
                f"{year}-{month:0>2}-{day:0>2}"
                f" {title}{path.suffix}"
            )
            if not target.exists():
                path.rename(target)
tests:
  - testCode: |
      from pathlib import Path
      rename_files("in")
      for path in sorted(Path("in").iterdir()):
          print(path.name, path.read_text())
    expectedStdout: |
      2026-11-03 Gas bill.pdf gas
      notes.txt todo
  - testCode: |
      from pathlib import Path
      rename_files("hr")
      for path in sorted(Path("hr").iterdir()):
          print(path.name, path.read_text())
    inputFiles:
      hr/Rota 2 30.6.2025.XLSX: june
    expectedStdout: 2025-06-30 Rota 2.XLSX june
  - testCode: |
      from pathlib import Path
      rename_files("tax")
      for path in sorted(Path("tax").iterdir()):
          print(path.name, path.read_text())
    inputFiles:
      tax/VAT 05-01-2026.pdf: new
      tax/2026-01-05 VAT.pdf: old
    expectedStdout: |
      2026-01-05 VAT.pdf old
      VAT 05-01-2026.pdf new
  - testCode: |
      from pathlib import Path
      rename_files("old")
      for path in sorted(Path("old").iterdir()):
          print(path.name, path.read_text())
    inputFiles:
      old/1-2-2026.txt: a
      old/Memo 1-2-2026 v2.txt: b
      old/Memo 1-2-26.txt: c
      old/Ref 123-4-2026.txt: d
    expectedStdout: |
      1-2-2026.txt a
      Memo 1-2-2026 v2.txt b
      Memo 1-2-26.txt c
      Ref 123-4-2026.txt d
    hidden: true
  - testCode: |
      from pathlib import Path
      rename_files("out")
      for path in sorted(Path("out").iterdir()):
          print(path.name, path.read_text())
    inputFiles:
      out/St. Ives 1.1.2027.jpg: a
      out/Co-op 09-12-2024.csv: b
    expectedStdout: |
      2024-12-09 Co-op.csv b
      2027-01-01 St. Ives.jpg a
    hidden: true
hints:
  - For each file, take the stem apart, build the new name, and check that it is free before renaming.
  - Use `re.fullmatch()` on `path.stem` with four groups, then `target.exists()` and `path.rename(target)`.
  - Try `r"(.+) (\d\d?)[-.](\d\d?)[-.](\d{4})"`, and pad the day with `f"{int(day):02}"`.
discussion:
  approach: On many computers, `rename()` silently replaces a file with the same name, so the `exists()` check is what keeps this safe. `sorted()` reads the whole listing before anything changes, so no file is met twice. The format `:0>2` pads text on the left with zeros, to a width of two.
  cost: One check and at most one rename for each file. Renaming doesn't copy the contents, so size makes no difference.
  alternative: |
    `rpartition()` cuts at the last space, which leaves a simpler pattern
    for the date alone.

    ```python
    import re
    from pathlib import Path

    def rename_files(directory):
        for path in [*Path(directory).iterdir()]:
            stem = path.stem
            title, _, day = stem.rpartition(" ")
            day = day.replace(".", "-")
            if title and re.fullmatch(
                r"(\d\d?-){2}\d{4}", day
            ):
                parts = reversed(day.split("-"))
                iso = "-".join(
                    part.zfill(2) for part in parts
                )
                stem = f"{iso} {title}"
                target = path.with_stem(stem)
                if not target.exists():
                    path.rename(target)
    ```
