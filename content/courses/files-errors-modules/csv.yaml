id: csv
title: CSV
xp: 10
introducedConcepts: [module:csv]
steps:
  - id: a-table-as-text
    kind: text
    title: A spreadsheet in plain text
    body: |
      Spreadsheets, banks and online shops can all export **CSV**, which stands
      for comma-separated values. Each line is a row of a table. The first row,
      the **header**, usually names the columns.

      ```output
      item,price
      Tea,2
      "Fish, chips",9
      ```

      It's tempting to use `split(",")`, but look at the last row. A value that
      contains a comma is wrapped in quotes, and `split()` would cut it in two.
      The `csv` module knows all such rules.

      ```diagram
      kind: table
      columns: [item, price]
      rows:
        - [Tea, '2']
        - ['Fish, chips', '9']
      highlightRows: [1]
      highlightColumns: [0]
      ```

  - id: read-rows
    kind: code
    title: A list for each row
    body: |
      Give an open file to `csv.reader()` and loop over the result. Each row
      arrives as a list of strings, with the quotes and the newline dealt with.

      > The reader is an iterator, so calling `next()` on it before the loop skips the header.
    inputFiles:
      menu.csv: |
        item,price
        Tea,2
        "Fish, chips",9
    code: |
      import csv

      with open("menu.csv") as file:
          rows = csv.reader(file)
          for row in rows:
              print(row)
    expectedOutput: |
      ['item', 'price']
      ['Tea', '2']
      ['Fish, chips', '9']

  - id: columns-by-name
    kind: code
    title: Columns by name
    body: |
      Was the shift in `row[1]` or `row[2]`? With `csv.DictReader()` you needn't
      remember. It takes the header as its keys, and gives you every other row as
      a dictionary.

      Your code then keeps working even if someone rearranges the columns.

      ```diagram
      kind: table
      value: csv.DictReader(open("rota.csv"))
      title: row["shift"]
      hasQuotes: false
      highlightColumns: [2]
      ```
    inputFiles:
      rota.csv: |
        name,ward,shift
        Imani,Oak,night
        Pavel,Elm,day
        Rosa,Elm,night
    code: |
      import csv

      with open("rota.csv") as file:
          for row in csv.DictReader(file):
              if row["shift"] == "night":
                  print(row["name"], row["ward"])
    expectedOutput: |
      Imani Oak
      Rosa Elm

  - id: values-are-strings
    kind: quiz
    title: What happens here?
    inputFiles:
      party.csv: |
        adults,children
        2,3
    body: The file has the header `adults,children` and one row, `2,3`.
    code: |
      import csv

      with open("party.csv") as file:
          for row in csv.DictReader(file):
              adults = row["adults"]
              print(adults + row["children"])
    isOutputPrediction: true
    choices: ['23', '5', "adultschildren\n23", TypeError]
    correctIndex: 0
    explanation: Every value in a CSV file is read as a string, so `+` joins them. Convert with `int()` or `float()` before doing sums.
    choiceExplanations:
      - ''
      - The reader doesn't guess which columns are numbers.
      - '`DictReader` uses the header for its keys. It doesn''t give it to you as a row.'
      - Both values have the same type, so `+` is allowed.

  - id: stock-value
    kind: exercise
    title: What is the stock worth?
    body: |
      `stock.csv` has the columns `item`, `count` and `price`, and the numbers are
      whole. Multiply each row's count by its price, and print the total for the
      shop.

      For the sample file:

      ```output
      Total: 74
      ```
    inputFiles:
      stock.csv: |
        item,count,price
        Trowel,4,6
        "Pot, large",10,5
    starterCode: |
      import csv

      total = 0
      # Add each row's value to total
      print("Total:", total)
    solution: |
      import csv

      total = 0
      with open("stock.csv") as file:
          for row in csv.DictReader(file):
              count = int(row["count"])
              total += count * int(row["price"])
      print("Total:", total)
    incorrectSolutions:
      - |
        total = 0
        with open("stock.csv") as file:
            file.readline()
            for line in file:
                item, count, price = line.split(",")
                total += int(count) * int(price)
        print("Total:", total)
    tests:
      - { expectedStdout: 'Total: 74' }
      - { inputFiles: { stock.csv: "item,count,price\nHose,2,19\nRake,0,12\n" }, expectedStdout: 'Total: 38' }
      - { inputFiles: { stock.csv: "item,count,price\n" }, expectedStdout: 'Total: 0', hidden: true }
    expectedConcepts:
      anyOf: [library:csv]
      message: That works. Can you let the `csv` module take each row apart for you?
    hints:
      - Open the file, loop over its rows, and convert both numbers before you multiply.
      - '`for row in csv.DictReader(file):` skips the header for you.'
      - Add `int(row["count"]) * int(row["price"])` to `total`.

  - id: write-rows
    kind: code
    title: Write one for a spreadsheet
    body: |
      `csv.writer()` goes the other way. Its `writerow()` takes a list, turns the
      values into text and adds any quotes that are needed. `writerows()` takes a
      whole list of rows.

      The writer ends each line itself. Pass `newline=""` to `open()` so that
      Python leaves those endings alone, or on Windows you'll get a blank line
      after every row.
    code: |
      import csv

      with open(
          "trips.csv", "w", newline=""
      ) as file:
          writer = csv.writer(file)
          writer.writerow(["to", "miles"])
          writer.writerow(["Ely, Cambs", 17])

      with open("trips.csv") as file:
          print(file.read())
    expectedOutput: |
      to,miles
      "Ely, Cambs",17

  - id: one-row
    kind: quiz
    format: fill-gaps
    title: Write one row
    code: |
      import csv

      with open(
          "trip.csv", "w", newline=""
      ) as file:
          writer = csv.writer(file)
          writer.____(____)
      with open("trip.csv") as file:
          print(file.read())
    answer: [writerow, '["Hull", 62]']
    distractors: [writerows, '"Hull,62"', '["Hull,62"]']
    expectedOutput: Hull,62
    explanation: '`writerow()` takes one list, with an item for each column. The writer adds the commas itself.'

  - id: export-marks
    kind: exercise
    title: Export the marks
    body: |
      Finish `export_marks(marks)`, which takes a dictionary of names and marks.
      Write the header `name,mark`, then a row for each pair, in the dictionary's
      order.

      After `export_marks({"Ada": 91, "Ng, Bo": 78})`, `marks.csv` holds:

      ```output
      name,mark
      Ada,91
      "Ng, Bo",78
      ```
    starterCode: |
      import csv

      def export_marks(marks):
          with open(
              "marks.csv", "w", newline=""
          ) as file:
              # Write the header and rows
              pass
    solution: |
      import csv

      def export_marks(marks):
          with open(
              "marks.csv", "w", newline=""
          ) as file:
              writer = csv.writer(file)
              writer.writerow(["name", "mark"])
              for name, mark in marks.items():
                  writer.writerow([name, mark])
    incorrectSolutions:
      - |
        def export_marks(marks):
            with open("marks.csv", "w") as file:
                file.write("name,mark\n")
                for name, mark in marks.items():
                    file.write(f"{name},{mark}\n")
    tests:
      - testCode: |
          export_marks({"Ada": 91, "Ng, Bo": 78})
          with open("marks.csv") as file:
              print(file.read())
        expectedStdout: "name,mark\nAda,91\n\"Ng, Bo\",78"
      - testCode: |
          export_marks({"Yara": 64})
          with open("marks.csv") as file:
              print(file.read())
        expectedStdout: "name,mark\nYara,64"
      - testCode: |
          export_marks({})
          with open("marks.csv") as file:
              print(file.read())
        expectedStdout: name,mark
        hidden: true
    expectedConcepts:
      anyOf: [library:csv]
      message: That works. Can you let `csv.writer()` deal with the commas and quotes by itself?
    hints:
      - Make a writer, write the header once, and then loop over the dictionary's items.
      - Start with `writer = csv.writer(file)` and `writer.writerow(["name", "mark"])`.
      - 'Under `for name, mark in marks.items():`, call `writer.writerow([name, mark])`.'

cards:
  - id: why-not-split
    stepId: a-table-as-text
    front: Why use the `csv` module and not `line.split(",")`?
    back: A quoted value can contain a comma, and `split()` would cut it in two.
  - id: dict-reader
    stepId: columns-by-name
    front: What does `csv.DictReader(file)` give you for each row?
    back: A dictionary, whose keys are the column names from the header.
  - id: csv-value-type
    stepId: values-are-strings
    front: What type is a number such as `42` when you read it from a CSV file?
    back: A string. Convert it with `int()` or `float()`.
  - id: write-a-row
    stepId: write-rows
    front: How do you write the row `Hull,62` with a CSV `writer`?
    back: '`writer.writerow(["Hull", 62])`'
