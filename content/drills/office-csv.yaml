id: office-csv
items:
  - id: tabs-between-cells
    format: fill-gaps
    body: This row was pasted from a spreadsheet, with a tab between its cells.
    code: |
      from csv import reader
      lines = ["Ann Lee\t7"]
      rows = reader(lines, ____=____)
      print(next(rows))
    answer: [delimiter, '"\t"']
    distractors: [sep, '" "']
    expectedOutput: "['Ann Lee', '7']"
    explanation: '`delimiter` names the one character that separates the cells, whether it is a semicolon or a tab.'

  - id: peek-then-rewind
    format: order-lines
    body: '`bus.csv` has the header `stop;min` and one row. Peek at the header, then count all the lines.'
    inputFiles:
      bus.csv: |
        stop;min
        Quay;4
    leadingCode: |
      with open("bus.csv") as file:
    code: |2
          header = file.readline()
          file.seek(0)
          count = len(list(file))
          print(";" in header, count)
    otherAnswers: [[3, 2, 1, 4]]
    expectedOutput: True 2
    explanation: Reading moves you through a file. `seek(0)` goes back to the start, so it belongs between the two reads.

  - id: heading-not-found
    format: select-line
    body: Excel saved `ids.csv` as "CSV UTF-8", with the header `id` and the row `7`.
    inputFiles:
      ids.csv: "\uFEFFid\n7\n"
    code: |
      import csv
      with open(
          "ids.csv",
          encoding="utf-8",
      ) as file:
          print(next(csv.DictReader(file)))
    expectedOutput: "{'id': '7'}"
    actualOutput: '{''\ufeffid'': ''7''}'
    corrections:
      - { line: 4, code: '    encoding="utf-8-sig",' }
    explanation: '`\ufeff` is the byte order mark. The `utf-8-sig` encoding skips it.'

  - id: decimal-comma
    format: match-pairs
    code: |
      cell = "3,5"
      a = cell.replace(",", "")
      b = cell.replace(",", ".")
    pairs:
      - [float(a), '35.0']
      - [float(b), '3.5']
      - [float(cell), ValueError]
    explanation: '`float()` accepts only a decimal point. Dropping a decimal comma gives no error, just the wrong number.'
