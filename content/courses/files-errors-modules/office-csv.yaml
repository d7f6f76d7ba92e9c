id: office-csv
title: CSV from the office
xp: 10
steps:
  - id: byte-order-mark
    kind: code
    title: The invisible first character
    body: |
      A colleague's export looks perfect, yet `row["name"]` raises a
      `KeyError`. Printing the keys shows why.

      Excel's "CSV UTF-8" starts each file with an invisible character, the
      **byte order mark**, and it sticks to the first heading.

      ```diagram
      kind: cells
      code: heading = list(open("staff.csv").read(5))
      value: heading
      highlight: '0'
      ```

      The encoding `utf-8-sig` skips the mark, and reads plain UTF-8 just as
      well. Make it your first choice for other people's files.

      > If you get a `UnicodeDecodeError`, try `cp1252`. Excel's plain "CSV" uses it on many Windows computers.
    inputFiles:
      staff.csv: "\uFEFFname,hours\nMei,6\n"
    code: |
      import csv

      for encoding in ["utf-8", "utf-8-sig"]:
          with open(
              "staff.csv", encoding=encoding
          ) as file:
              row = next(csv.DictReader(file))
          print(list(row))
    expectedOutput: |
      ['\ufeffname', 'hours']
      ['name', 'hours']

  - id: delimiters
    kind: code
    title: Not always commas
    body: |
      Much of the world writes twelve and a half as `12,5`. Spreadsheets there
      put a semicolon between the cells instead. The character that separates
      cells is the **delimiter**, and both CSV readers let you name it.

      To accept either, look at the header line first. Then `seek(0)` winds
      the file back to its start.
    inputFiles:
      lyon.csv: |
        item;cost
        Taxi;12,50
    code: |
      import csv

      with open("lyon.csv") as file:
          header = file.readline()
          file.seek(0)
          sep = ";" if ";" in header else ","
          rows = csv.reader(file, delimiter=sep)
          for row in rows:
              print(row)
    expectedOutput: |
      ['item', 'cost']
      ['Taxi', '12,50']

  - id: wrong-delimiter
    kind: quiz
    format: match-pairs
    title: One line, read two ways
    body: A reader can take a list of lines in place of a file.
    code: |
      from csv import reader
      lines = ["Bus;2,80"]
      a = next(reader(lines))
      b = next(reader(lines, delimiter=";"))
    pairs:
      - ['a[0]', '"Bus;2"']
      - ['a[1]', '"80"']
      - ['b[0]', '"Bus"']
      - ['b[1]', '"2,80"']
    explanation: The wrong delimiter raises no error. It just cuts the line in the wrong place, so print a row before you trust a new file.

  - id: read-any-export
    kind: exercise
    title: Read anyone's export
    body: |
      `read_names(filename)` returns a list of the values in a UTF-8 file's
      `name` column. It works on `leeds.csv`, but not on `porto.csv`.

      Make it work with or without a byte order mark, and with commas or
      semicolons as the delimiter.
    inputFiles:
      leeds.csv: "name,team\nJo,Sales\n"
      porto.csv: "\uFEFFname;team\nRui;Sales\nInês;Legal\n"
    starterCode: |
      import csv

      def read_names(filename):
          with open(
              filename, encoding="utf-8"
          ) as file:
              rows = csv.DictReader(
                  file, delimiter=","
              )
              return [row["name"] for row in rows]
    solution: |
      import csv

      def read_names(filename):
          with open(
              filename, encoding="utf-8-sig"
          ) as file:
              header = file.readline()
              file.seek(0)
              sep = ";" if ";" in header else ","
              rows = csv.DictReader(
                  file, delimiter=sep
              )
              return [row["name"] for row in rows]
    otherSolutions:
      - |
        import csv
        def read_names(filename):
            for sep in ",;":
                with open(filename, encoding="utf-8-sig") as file:
                    rows = csv.DictReader(file, delimiter=sep)
                    if "name" in rows.fieldnames:
                        return [row["name"] for row in rows]
    incorrectSolutions:
      - |
        import csv
        def read_names(filename):
            with open(filename, encoding="utf-8-sig") as file:
                rows = csv.DictReader(file, delimiter=";")
                return [row["name"] for row in rows]
      - |
        import csv
        def read_names(filename):
            with open(filename, encoding="utf-8-sig") as file:
                lines = file.read().replace(";", ",").splitlines()
            return [row["name"] for row in csv.DictReader(lines)]
    tests:
      - { testCode: print(read_names("porto.csv")), expectedStdout: "['Rui', 'Inês']" }
      - { testCode: print(read_names("leeds.csv")), expectedStdout: "['Jo']" }
      - inputFiles: { graz.csv: "hours;name\r\n7,5;Lang, Eva\r\n" }
        testCode: print(read_names("graz.csv"))
        expectedStdout: "['Lang, Eva']"
        hidden: true
    hints:
      - There are two faults. The encoding keeps the mark, and the delimiter is always a comma.
      - Use `utf-8-sig`. Read the header with `file.readline()`, then wind back with `file.seek(0)`.
      - Set `sep = ";" if ";" in header else ","`, and pass `delimiter=sep`.

  - id: typed-by-people
    kind: code
    title: Cells typed by people
    body: |
      People type `tbc` in a column of numbers, and spreadsheets save empty
      rows as a line of delimiters.

      An empty row is safe to skip. A row that you can't read isn't, because
      the total would be wrong and nobody would know. **Report it**, with the
      reader's `line_num`, so that someone can mend the sheet.
    inputFiles:
      boxes.csv: |
        room,boxes
        Hall, 4
        ,
        Loft,tbc
    code: |
      import csv

      with open("boxes.csv") as file:
          rows = csv.DictReader(file)
          for row in rows:
              if not any(row.values()):
                  continue
              try:
                  print(int(row["boxes"]))
              except ValueError:
                  print("See line", rows.line_num)
    expectedOutput: |
      4
      See line 4

  - id: silent-mistake
    kind: quiz
    format: select-line
    title: An expensive lunch
    body: The Lyon office writes a comma for the decimal point.
    code: |
      total = 0
      for cell in ["18,50", "6,25"]:
          text = cell.replace(",", "")
          total += float(text)
          print(text)
      print(total)
    expectedOutput: "18.50\n6.25\n24.75"
    actualOutput: "1850\n625\n2475.0"
    corrections:
      - { line: 3, code: '    text = cell.replace(",", ".")' }
    explanation: Dropping commas is right for a British `1,850`, and a hundred times too much here. Find out which style a file uses before you convert it.

  - id: total-the-claims
    kind: exercise
    title: Total the Lyon claims
    body: |
      `claims.csv` has semicolons, an `amount` column, and perhaps a byte
      order mark. Its amounts look like `1 250,50`, with spaces between the
      thousands and a decimal comma.

      Skip rows whose cells are all empty. Report any other row whose amount
      isn't a number, then print the total of the rest:

      ```output
      See line 5
      Total: 1262.90
      ```
    inputFiles:
      claims.csv: "\uFEFFamount;item\n1 250,50;Laptop\n12,40;Lunch\n;\nlost;Taxi\n"
    starterCode: |
      import csv

      # Open, loop, convert, report
    solution: |
      import csv

      def parse_amount(cell):
          text = cell.replace(" ", "")
          return float(text.replace(",", "."))

      total = 0
      with open(
          "claims.csv", encoding="utf-8-sig"
      ) as file:
          rows = csv.DictReader(file, delimiter=";")
          for row in rows:
              if not any(row.values()):
                  continue
              try:
                  total += parse_amount(row["amount"])
              except ValueError:
                  print("See line", rows.line_num)
      print(f"Total: {total:.2f}")
    expectedConcepts:
      anyOf: [library:csv]
      message: That works. Can you let the `csv` module split the rows too?
    otherSolutions:
      - |
        import csv
        with open("claims.csv", encoding="utf-8-sig") as file:
            header, *rows = csv.reader(file, delimiter=";")
        amounts = []
        for number, row in enumerate(rows, 2):
            if "".join(row):
                cell = "".join(row[header.index("amount")].split())
                try:
                    amounts.append(float(cell.replace(",", ".")))
                except ValueError:
                    print(f"See line {number}")
        print(f"Total: {sum(amounts):.2f}")
    incorrectSolutions:
      - |
        import csv
        total = 0
        with open("claims.csv", encoding="utf-8-sig") as file:
            rows = csv.DictReader(file, delimiter=";")
            for row in rows:
                cell = row["amount"].replace(" ", "")
                if cell:
                    try:
                        total += float(cell.replace(",", "."))
                    except ValueError:
                        print("See line", rows.line_num)
        print(f"Total: {total:.2f}")
    tests:
      - { expectedStdout: "See line 5\nTotal: 1262.90" }
      - inputFiles: { claims.csv: "item;amount\nHotel;\nTrain;84\nRefund;-4,5\n" }
        expectedStdout: "See line 2\nTotal: 79.50"
      - inputFiles: { claims.csv: "item;amount\r\n\"Pens; ink\";3,20\r\n;\r\nBus;?\r\nTea;n/a\r\n" }
        expectedStdout: "See line 4\nSee line 5\nTotal: 3.20"
        hidden: true
      - { inputFiles: { claims.csv: "item;amount\n" }, expectedStdout: 'Total: 0.00', hidden: true }
    hints:
      - First get each row printing properly. Then add the conversion, and last the two kinds of bad row.
      - Skip a row when `not any(row.values())`. Put the conversion in a `try`, and print the reader's `line_num` on a `ValueError`.
      - An amount is `float(cell.replace(" ", "").replace(",", "."))`.

cards:
  - id: utf-8-sig
    stepId: byte-order-mark
    front: The first heading of a CSV file from Excel comes out as `'\ufeffname'`. What is the cure?
    back: Open the file with `encoding="utf-8-sig"`, which skips the byte order mark.
  - id: semicolons
    stepId: delimiters
    front: How do you read a CSV file that has semicolons between its cells?
    back: Pass `delimiter=";"` to `csv.reader()` or `csv.DictReader()`.
  - id: report-bad-rows
    stepId: typed-by-people
    front: Why report a row that your program can't read, and not just skip it?
    back: Otherwise the result is wrong and nobody knows.
