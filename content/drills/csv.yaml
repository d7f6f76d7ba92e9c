id: csv
items:
  - id: column-by-name
    format: fill-gaps
    body: '`pay.csv` has the header `name,rate` and the row `Al,14`. Print the rate.'
    inputFiles:
      pay.csv: |
        name,rate
        Al,14
    code: |
      import csv
      with open("pay.csv") as file:
          for row in csv.____(file):
              print(row[____])
    answer: [DictReader, '"rate"']
    distractors: [reader, '1', rate]
    expectedOutput: '14'
    explanation: '`DictReader` uses the header as its keys. A plain `reader` would hand you the header as a row too.'

  - id: skip-the-header-row
    format: order-lines
    body: '`eggs.csv` has the header `day,eggs` and the row `Mon,6`. Print one more than the count.'
    inputFiles:
      eggs.csv: |
        day,eggs
        Mon,6
    leadingCode: |
      import csv
    code: |
      with open("eggs.csv") as file:
          rows = csv.reader(file)
          next(rows)
          for row in rows:
              print(int(row[1]) + 1)
    expectedOutput: '7'
    explanation: '`next()` takes the header off the reader before the loop, so `int()` never meets the word `eggs`.'

  - id: cells-are-text
    format: select-line
    body: '`box.csv` has the header `kg` and the row `4`. This should double the weight.'
    inputFiles:
      box.csv: |
        kg
        4
    code: |
      import csv
      with open("box.csv") as file:
          rows = csv.DictReader(file)
          for row in rows:
              kg = row["kg"]
              print(kg * 2)
    expectedOutput: '8'
    actualOutput: '44'
    corrections:
      - {line: 5, code: '        kg = int(row["kg"])'}
      - {line: 6, code: '        print(int(kg) * 2)'}
    explanation: Every value from a CSV file is a string, and multiplying a string repeats it. Convert it first.

  - id: comma-inside-quotes
    format: match-pairs
    body: '`who.csv` has one line: `"Lee, Jo",41`.'
    inputFiles:
      who.csv: |
        "Lee, Jo",41
    code: |
      import csv
      with open("who.csv") as file:
          row = next(csv.reader(file))
    pairs:
      - ['row[0]', '"Lee, Jo"']
      - ['row[1]', '"41"']
      - [len(row), '2']
      - ['row[2]', IndexError]
    explanation: A comma inside quotes is part of the value, so this row has two cells. Both are strings.
