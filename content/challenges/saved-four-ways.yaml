id: saved-four-ways
title: Saved four different ways
track: work
topic: CSV files
difficulty: medium
lessonIds: [missing-files-and-encodings, office-csv]
body: |
  Write `read_table(filename)` to return a file's rows as lists of
  strings, however a colleague saved it:

  - If it starts with the bytes `b"\xff\xfe"`, it is `utf-16`, with tabs
    between cells.
  - Otherwise it has commas, and is UTF-8 if it can be decoded as that.
    Use `utf-8-sig`, which drops Excel's optional marker.
  - Failing that, it is the Windows encoding `cp1252`.

  Cells may be quoted, but have no line breaks. An empty file has no rows.
  `open(filename, "rb")` reads a file as bytes.

  `Zoë,£5` saved as `cp1252` gives `[["Zoë", "£5"]]`.
starterCode: |
  def read_table(filename):
solution: |
  import csv

  def read_table(filename):
      with open(filename, "rb") as file:
          data = file.read()
      delimiter = ","
      if data.startswith(b"\xff\xfe"):
          text = data.decode("utf-16")
          delimiter = "\t"
      else:
          try:
              text = data.decode("utf-8-sig")
          except UnicodeDecodeError:
              text = data.decode("cp1252")
      return list(csv.reader(
          text.splitlines(),
          delimiter=delimiter,
      ))
incorrectSolutions:
  - |
    import csv

    def read_table(filename):
        with open(filename, "rb") as file:
            data = file.read()
        delimiter = ","
        if data.startswith(b"\xff\xfe"):
            text = data.decode("utf-16")
            delimiter = "\t"
        else:
            try:
                text = data.decode("utf-8-sig")
            except UnicodeDecodeError:
                text = data.decode("latin-1")
        return list(csv.reader(
            text.splitlines(),
            delimiter=delimiter,
        ))
  - |
    import csv

    def read_table(filename):
        with open(filename, "rb") as file:
            data = file.read()
        delimiter = ","
        if data.startswith(b"\xff\xfe"):
            text = data.decode("utf-16")
            delimiter = "\t"
        else:
            try:
                text = data.decode("utf-8")
            except UnicodeDecodeError:
                text = data.decode("cp1252")
        return list(csv.reader(
            text.splitlines(),
            delimiter=delimiter,
        ))
tests:
  - testCode: |
      data = "Zoë,£5".encode("cp1252")
      with open("table.csv", "wb") as file:
          file.write(data)
      rows = read_table("table.csv")
      print([list(row) for row in rows])
    expectedStdout: '[[''Zoë'', ''£5'']]'
  - testCode: |
      data = "Léa\t1,200".encode("utf-16")
      with open("table.csv", "wb") as file:
          file.write(data)
      rows = read_table("table.csv")
      print([list(row) for row in rows])
    expectedStdout: '[[''Léa'', ''1,200'']]'
  - testCode: |
      data = "id\r\nÅ7".encode("utf-8-sig")
      with open("table.csv", "wb") as file:
          file.write(data)
      rows = read_table("table.csv")
      print([list(row) for row in rows])
    expectedStdout: '[[''id''], [''Å7'']]'
  - testCode: |
      data = '"Peña, J",4'.encode("utf-8")
      with open("table.csv", "wb") as file:
          file.write(data)
      rows = read_table("table.csv")
      print([list(row) for row in rows])
    expectedStdout: '[[''Peña, J'', ''4'']]'
    hidden: true
  - testCode: |
      data = "€9,a\r\n".encode("cp1252")
      with open("table.csv", "wb") as file:
          file.write(data)
      rows = read_table("table.csv")
      print([list(row) for row in rows])
    expectedStdout: '[[''€9'', ''a'']]'
    hidden: true
  - testCode: |
      data = '"a"\tb\r\n'.encode("utf-16")
      with open("table.csv", "wb") as file:
          file.write(data)
      rows = read_table("table.csv")
      print([list(row) for row in rows])
    expectedStdout: '[[''a'', ''b'']]'
    hidden: true
  - testCode: |
      data = b""
      with open("table.csv", "wb") as file:
          file.write(data)
      rows = read_table("table.csv")
      print([list(row) for row in rows])
    expectedStdout: '[]'
    hidden: true
hints:
  - Read the bytes once, decide how to turn them into text, and only then think about cells.
  - Bytes have `startswith()` and `decode()`. Decoding raises `UnicodeDecodeError` if the bytes don't fit.
  - Finish with `csv.reader(text.splitlines(), delimiter=delimiter)`, where a tab is `"\t"`.
discussion:
  approach: Try the strictest test first. UTF-8 has firm rules, so other text seldom passes as it, but `cp1252` accepts almost any bytes and would quietly turn `ë` into `Ã«`.
  cost: The file is decoded at most twice, and all of it is held in memory.
  alternative: |
    Or list the formats and let `open()` try each. Reading must happen
    inside the `try`, since that is when decoding fails.

    ```python
    import csv
    from pathlib import Path

    def read_table(filename):
        path = Path(filename)
        encodings = ["utf-8-sig", "cp1252"]
        dialect = "excel"
        if path.read_bytes()[:2] == b"\xff\xfe":
            encodings = ["utf-16"]
            dialect = "excel-tab"
        for name in encodings:
            with path.open(encoding=name) as file:
                rows = csv.reader(file, dialect)
                try:
                    return tuple(rows)
                except UnicodeDecodeError:
                    continue
    ```
