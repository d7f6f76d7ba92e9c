id: invisible-first-character
title: The column that isn't there
track: work
topic: CSV files
difficulty: easy
lessonIds: [csv, office-csv]
body: |
  Excel's "CSV UTF-8" format puts an invisible marker at the start of a
  file, which spoils the first heading. The encoding `utf-8-sig` reads
  files with or without it.

  `staff.csv` has the columns `Name` and `Trained`, in any order, and
  perhaps others. Write a program that prints, in file order, the name of
  everyone whose `Trained` isn't `yes` or `y`, in any capitals. Remove
  outer spaces from cells, and skip rows with no name.

  Finish with the count. For the sample file:

  ```output
  Okoro, Ben
  Zoë
  To train: 2
  ```
inputFiles:
  staff.csv: "\uFEFFName,Trained\r\nAmy,Yes\r\n\"Okoro, Ben\",no\r\nZoë,\r\n,\r\n"
starterCode: ''
solution: |
  import csv

  count = 0
  with open(
      "staff.csv", encoding="utf-8-sig"
  ) as file:
      for row in csv.DictReader(file):
          name = row["Name"].strip()
          answer = row["Trained"].strip()
          if answer.lower() in ("yes", "y"):
              continue
          if name:
              print(name)
              count += 1
  print("To train:", count)
incorrectSolutions:
  - |
    import csv

    count = 0
    with open(
        "staff.csv", encoding="utf-8"
    ) as file:
        for row in csv.DictReader(file):
            name = row["Name"].strip()
            answer = row["Trained"].strip()
            if answer.lower() in ("yes", "y"):
                continue
            if name:
                print(name)
                count += 1
    print("To train:", count)
tests:
  - expectedStdout: |
      Okoro, Ben
      Zoë
      To train: 2
  - inputFiles:
      staff.csv: "Trained,Team,Name\n Y ,IT,Lee\nbooked,HR, Raj \n"
    expectedStdout: |
      Raj
      To train: 1
  - inputFiles:
      staff.csv: "\uFEFFName,Trained\r\n"
    expectedStdout: 'To train: 0'
  - inputFiles:
      staff.csv: "\uFEFF\"Trained\",\"Name\"\r\n\"not yet\",\"Ida\"\r\n\r\n\"YES\",\"Max\"\r\n\"no\",\" \"\r\n"
    expectedStdout: |
      Ida
      To train: 1
    hidden: true
  - inputFiles:
      staff.csv: |-
        Name,Trained
        Tom,n
        Al,years ago
        Tom,N
    expectedStdout: |
      Tom
      Al
      Tom
      To train: 3
    hidden: true
hints:
  - Let `open()` deal with the marker, and the `csv` module with the columns and quotes.
  - Open the file with `encoding="utf-8-sig"` and loop over a `csv.DictReader`.
  - Skip a row if `row["Trained"].strip().lower() in ("yes", "y")`, or if its stripped name is empty.
discussion:
  approach: The marker is called a byte order mark, or BOM. Read as plain UTF-8, it becomes part of the first heading, and you get a `KeyError` for a column that you can plainly see.
  cost: 'One row is in memory at a time, and twice the rows take twice the time: O(n).'
  alternative: |
    Collect the names first, and `len()` does the counting.

    ```python
    import csv

    with open(
        "staff.csv", encoding="utf-8-sig"
    ) as file:
        names = [
            row["Name"].strip()
            for row in csv.DictReader(file)
            if row["Name"].strip()
            and row["Trained"].strip().lower()
            not in {"yes", "y"}
        ]
    summary = f"To train: {len(names)}"
    print(*names, summary, sep="\n")
    ```
