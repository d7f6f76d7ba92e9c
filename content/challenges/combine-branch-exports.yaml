id: combine-branch-exports
title: Combine the branch exports
track: work
topic: CSV files
difficulty: hard
lessonIds: [office-csv, writing-reports, dict-and-set-comprehensions]
body: |
  Write `combine_files(filenames)` to stack one or more CSV files into
  `all.csv`, in plain UTF-8 with commas.

  Read each with `utf-8-sig`. A file uses semicolons if its first line has
  more of them than commas, and otherwise commas.

  Put headings in lower case, and remove outer spaces from all cells. The
  new header has every heading once, in the order first met. Rows follow
  in their original order, with empty cells for anything missing. A row
  may be shorter than its header, but never longer. Drop rows with no
  text.

  The two sample files give:

  ```output
  name,town,tel
  Al,Ely,
  Bo,Ayr,0123
  ```
inputFiles:
  a.csv: |
    Name,Town
    Al,Ely
    ,
  b.csv: "\uFEFFTOWN;Tel; name\r\nAyr;0123;Bo\r\n"
starterCode: |
  def combine_files(filenames):
solution: |
  import csv

  def read_rows(filename):
      with open(
          filename, encoding="utf-8-sig"
      ) as file:
          lines = list(file)
      first = lines[0]
      delimiter = ","
      if first.count(";") > first.count(","):
          delimiter = ";"
      reader = csv.reader(
          lines, delimiter=delimiter
      )
      return [
          [cell.strip() for cell in row]
          for row in reader
      ]

  def combine_files(filenames):
      columns = []
      records = []
      for filename in filenames:
          header, *rows = read_rows(filename)
          header = [h.lower() for h in header]
          for heading in header:
              if heading not in columns:
                  columns.append(heading)
          for row in rows:
              if any(row):
                  pairs = zip(header, row)
                  records.append(dict(pairs))
      with open(
          "all.csv", "w",
          encoding="utf-8", newline="",
      ) as file:
          writer = csv.DictWriter(file, columns)
          writer.writeheader()
          writer.writerows(records)
incorrectSolutions:
  - |
    import csv

    def read_rows(filename):
        with open(
            filename, encoding="utf-8-sig"
        ) as file:
            lines = list(file)
        first = lines[0]
        delimiter = ","
        if ";" in first:
            delimiter = ";"
        reader = csv.reader(
            lines, delimiter=delimiter
        )
        return [
            [cell.strip() for cell in row]
            for row in reader
        ]

    def combine_files(filenames):
        columns = []
        records = []
        for filename in filenames:
            header, *rows = read_rows(filename)
            header = [h.lower() for h in header]
            for heading in header:
                if heading not in columns:
                    columns.append(heading)
            for row in rows:
                if any(row):
                    pairs = zip(header, row)
                    records.append(dict(pairs))
        with open(
            "all.csv", "w",
            encoding="utf-8", newline="",
        ) as file:
            writer = csv.DictWriter(file, columns)
            writer.writeheader()
            writer.writerows(records)
tests:
  - testCode: |
      import csv
      combine_files(["a.csv", "b.csv"])
      with open("all.csv") as file:
          for row in csv.reader(file):
              print(row)
    expectedStdout: |
      ['name', 'town', 'tel']
      ['Al', 'Ely', '']
      ['Bo', 'Ayr', '0123']
  - testCode: |
      import csv
      combine_files(["c.csv"])
      with open("all.csv") as file:
          for row in csv.reader(file):
              print(row)
    inputFiles:
      c.csv: "Item;Cost\nNuts, mixed; 1,50 \n\nTea\n"
    expectedStdout: |
      ['item', 'cost']
      ['Nuts, mixed', '1,50']
      ['Tea', '']
  - testCode: |
      import csv
      combine_files(["d.csv", "a.csv"])
      with open("all.csv") as file:
          for row in csv.reader(file):
              print(row)
    inputFiles:
      d.csv: |
        Ref
    expectedStdout: |
      ['ref', 'name', 'town']
      ['', 'Al', 'Ely']
  - testCode: |
      import csv
      combine_files(["e.csv"])
      with open("all.csv") as file:
          for row in csv.reader(file):
              print(row)
    inputFiles:
      e.csv: "Size;Fit,Name\nS;M;L,Zoë\n , \nS;M;L,Zoë\n"
    expectedStdout: |
      ['size;fit', 'name']
      ['S;M;L', 'Zoë']
      ['S;M;L', 'Zoë']
    hidden: true
  - testCode: |
      import csv
      combine_files([
          "b.csv", "f.csv", "a.csv",
      ])
      with open("all.csv") as file:
          for row in csv.reader(file):
              print(row)
    inputFiles:
      f.csv: |
        Note,Name
        "Ring
        first",Cy
    expectedStdout: |
      ['town', 'tel', 'name', 'note']
      ['Ayr', '0123', 'Bo', '']
      ['', '', 'Cy', 'Ring\nfirst']
      ['Ely', '', 'Al', '']
    hidden: true
hints:
  - You don't know the full header until you have read every file, so read everything before you write.
  - Turn each row into a dictionary with `dict(zip(header, row))`. `csv.reader` takes `delimiter=";"`.
  - Each output row is `[record.get(c, "") for c in columns]`. `csv.DictWriter` can do that for you.
discussion:
  approach: Once rows are dictionaries, the order of each file's columns stops mattering. `csv.DictWriter` puts each value under its heading, leaves the missing ones empty and adds any quotes that are needed.
  cost: Twice the cells take twice the time, O(n), and every row is held in memory until the end.
  alternative: |
    `DictReader` lets you replace its `fieldnames`, and a dictionary's keys
    make an ordered list without repeats.

    ```python
    import csv
    from pathlib import Path

    def combine_files(filenames):
        columns, records = {}, []
        for path in map(Path, filenames):
            text = path.read_text("utf-8-sig")
            lines = text.splitlines(keepends=True)
            mark = max(",;", key=lines[0].count)
            reader = csv.DictReader(
                lines, delimiter=mark, restval=""
            )
            names = reader.fieldnames = [
                name.strip().lower()
                for name in reader.fieldnames
            ]
            columns |= dict.fromkeys(names)
            records += reader
        rows = [
            [r.get(c, "").strip() for c in columns]
            for r in records
        ]
        path = Path("all.csv")
        with path.open("w", newline="") as file:
            writer = csv.writer(file)
            writer.writerow(columns)
            writer.writerows(filter(any, rows))
    ```
