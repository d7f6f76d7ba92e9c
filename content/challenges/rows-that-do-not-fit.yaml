id: rows-that-do-not-fit
title: Rows that don't fit
track: work
topic: CSV files
difficulty: medium
lessonIds: [iterators-and-generators, office-csv]
body: |
  An upload keeps failing with "wrong number of columns", and won't say
  where. Write `find_bad_lines(filename)` to return, in order, the line
  numbers of the rows that have more or fewer cells than the header.

  The header starts on line 1. A quoted cell can contain commas and even
  line breaks, so one row may cover several lines. Report the line on
  which the row **starts**.

  Completely empty lines are fine, but they count in the numbering. An
  empty file has no bad rows.

  The sample file gives `[4]`. Al's row covers lines 2 and 3, so Bo's,
  which has a cell too many, starts on line 4.
inputFiles:
  upload.csv: |
    name,address
    Al,"Flat 2,
    York"
    Bo,4 Mill Lane, Ely
    Cy,
starterCode: |
  def find_bad_lines(filename):
solution: |
  import csv

  def find_bad_lines(filename):
      bad_lines = []
      with open(filename, newline="") as file:
          reader = csv.reader(file)
          header = next(reader, [])
          start = reader.line_num + 1
          for row in reader:
              if row and len(row) != len(header):
                  bad_lines.append(start)
              start = reader.line_num + 1
      return bad_lines
incorrectSolutions:
  - |
    import csv

    def find_bad_lines(filename):
        bad_lines = []
        with open(filename, newline="") as file:
            reader = csv.reader(file)
            header = next(reader, [])
            start = reader.line_num + 1
            for row in reader:
                if row and len(row) != len(header):
                    bad_lines.append(reader.line_num)
                start = reader.line_num + 1
        return bad_lines
tests:
  - testCode: |
      lines = find_bad_lines("upload.csv")
      print(list(lines))
    expectedStdout: '[4]'
  - testCode: |
      lines = find_bad_lines("upload.csv")
      print(list(lines))
    inputFiles:
      upload.csv: |
        id,item,qty
        1,pen

        2,ink,4
        3,pad,1,
    expectedStdout: '[2, 5]'
  - testCode: |
      lines = find_bad_lines("upload.csv")
      print(list(lines))
    inputFiles:
      upload.csv: ''
    expectedStdout: '[]'
  - testCode: |
      lines = find_bad_lines("upload.csv")
      print(list(lines))
    inputFiles:
      upload.csv: "id,note\r\n1,\"one\n\nthree\",x\r\n2,\"a \"\"b\"\", c\"\r\n3"
    expectedStdout: '[2, 6]'
    hidden: true
  - testCode: |
      lines = find_bad_lines("upload.csv")
      print(list(lines))
    inputFiles:
      upload.csv: |
        id,"Unit
        price"
        ,,
        7,2
    expectedStdout: '[3]'
    hidden: true
hints:
  - Row numbers and line numbers drift apart. A row starts on the line after the previous row ended.
  - A `csv.reader` has a `line_num` attribute, the number of lines that it has read so far. An empty line gives `[]`.
  - Set `start = reader.line_num + 1` after the header, and again at the end of each turn of the loop.
discussion:
  approach: Only a real CSV reader knows whether a line break ends a row. Its `line_num` says where the latest row ended, so you note it before reading the next. `next(reader, [])` gives `[]` for an empty file.
  cost: One pass, with one row in memory at a time, so it suits very large files.
  alternative: |
    You can also count for yourself. A row covers one line, plus one for
    each line break inside its cells.

    ```python
    import csv

    def find_bad_lines(filename):
        with open(filename) as file:
            rows = list(csv.reader(file))
        line = 1
        for row in rows:
            if row and len(row) != len(rows[0]):
                yield line
            line += 1 + "".join(row).count("\n")
    ```
