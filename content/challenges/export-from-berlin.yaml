id: export-from-berlin
title: The export from Berlin
track: work
topic: CSV files
difficulty: medium
lessonIds: [try-and-except, office-csv]
body: |
  The Berlin office's `costs.csv` has semicolons between its cells, so a
  CSV reader needs `delimiter=";"`. Its numbers use a comma for the
  decimal point and dots for thousands, so `1.250,50` is 1250.50. The
  header may come after a line that says just `sep=;`.

  Write a program that adds up the `Betrag` column, ignoring spaces and
  `€` signs. Pass over cells that are then empty, and count any others
  that aren't numbers. Every row has all its cells.

  Print the total with two decimal places, then that count. For the sample
  file:

  ```output
  Total: 1270.40
  Unreadable: 1
  ```
inputFiles:
  costs.csv: |
    sep=;
    Text;Betrag
    Miete;1.250,50 €
    "Taxi; Bahn";19,9
    Porto;offen
starterCode: ''
solution: |
  import csv

  def clean_number(text):
      for char in " €.":
          text = text.replace(char, "")
      return text.replace(",", ".")

  with open(
      "costs.csv", encoding="utf-8"
  ) as file:
      lines = list(file)
  if lines[0].strip() == "sep=;":
      lines = lines[1:]

  total = 0
  error_count = 0
  rows = csv.DictReader(lines, delimiter=";")
  for row in rows:
      text = clean_number(row["Betrag"])
      if not text:
          continue
      try:
          total += float(text)
      except ValueError:
          error_count += 1
  print(f"Total: {total:.2f}")
  print("Unreadable:", error_count)
incorrectSolutions:
  - |
    import csv

    def clean_number(text):
        for char in " €":
            text = text.replace(char, "")
        return text.replace(",", ".")

    with open(
        "costs.csv", encoding="utf-8"
    ) as file:
        lines = list(file)
    if lines[0].strip() == "sep=;":
        lines = lines[1:]

    total = 0
    error_count = 0
    rows = csv.DictReader(lines, delimiter=";")
    for row in rows:
        text = clean_number(row["Betrag"])
        if not text:
            continue
        try:
            total += float(text)
        except ValueError:
            error_count += 1
    print(f"Total: {total:.2f}")
    print("Unreadable:", error_count)
tests:
  - expectedStdout: |
      Total: 1270.40
      Unreadable: 1
  - inputFiles:
      costs.csv: "Betrag;Text\r\n2.000;Messe\r\n-5,25;Rabatt\r\n;\r\n"
    expectedStdout: |
      Total: 1994.75
      Unreadable: 0
  - inputFiles:
      costs.csv: |
        sep=;
        Text;Betrag
    expectedStdout: |
      Total: 0.00
      Unreadable: 0
  - inputFiles:
      costs.csv: |
        Nr;Betrag;Text
        1;1.000.000,07;Bau
        2; € ;Frei

        3;€ 3 400;Auto
    expectedStdout: |
      Total: 1003400.07
      Unreadable: 0
    hidden: true
  - inputFiles:
      costs.csv: "sep=;\r\nText;Betrag\r\nA;1,2,3\r\nB;ca. 40\r\nC;\"0,5\""
    expectedStdout: |
      Total: 0.50
      Unreadable: 2
    hidden: true
hints:
  - 'There are three separate problems: the extra first line, the semicolons and the style of the numbers.'
  - '`csv.DictReader` takes a list of lines as well as a file, and `delimiter=";"` changes its separator.'
  - Remove the dots **before** `replace(",", ".")`, then call `float()` inside a `try`.
discussion:
  approach: 'Where the comma is the decimal point, spreadsheets save CSV with semicolons. The order of the replacements matters: swap the comma first, and you can no longer tell the decimal point from the thousands.'
  cost: Twice the rows take twice the time, O(n). The list holds the whole file in memory.
  alternative: |
    Peek at the first line and use `seek(0)` to rewind if it was the header.
    `translate()` makes all the replacements at once.

    ```python
    import csv

    TABLE = str.maketrans(",", ".", " €.")
    total = error_count = 0
    with open("costs.csv") as file:
        if file.readline().strip() != "sep=;":
            file.seek(0)
        rows = csv.DictReader(file, delimiter=";")
        for row in rows:
            text = row["Betrag"].translate(TABLE)
            try:
                total += float(text or 0)
            except ValueError:
                error_count += 1
    print(f"Total: {total:.2f}")
    print("Unreadable:", error_count)
    ```
