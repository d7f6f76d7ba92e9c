id: table-under-the-title
title: Find the table in the report
track: work
topic: CSV files
difficulty: medium
lessonIds: [searching-and-summing, office-csv]
body: |
  This CSV file was laid out for printing. Write `read_hours(filename)` to
  return its `(name, hours)` pairs in order, with the hours as numbers.

  Remove outer spaces from every cell. The header is the first row that
  has both a `Name` cell and an `Hours` cell, in any columns. Ignore
  everything above it. Below it:

  - Skip repeats of the header, and rows with no text in them.
  - Stop at a row whose name is exactly `Total`, if there is one.

  All other rows are valid. With no header, return an empty list.

  The sample file gives `[("Ama", 7.5), ("Li, Wen", 6.0)]`.
inputFiles:
  hours.csv: |
    Weekly hours,
    Printed 6 March,
    ,
    Name,Hours
    Ama,7.5
    ,
    Name,Hours
    "Li, Wen",6
    Total,13.5
    Signed,JB
starterCode: |
  def read_hours(filename):
solution: |
  import csv

  def read_rows(filename):
      with open(filename) as file:
          return [
              [cell.strip() for cell in row]
              for row in csv.reader(file)
          ]

  def read_hours(filename):
      header = None
      pairs = []
      for row in read_rows(filename):
          if header is None:
              if "Name" in row and "Hours" in row:
                  header = row
          elif any(row) and row != header:
              record = dict(zip(header, row))
              name = record["Name"]
              if name == "Total":
                  break
              hours = float(record["Hours"])
              pairs.append((name, hours))
      return pairs
incorrectSolutions:
  - |
    import csv

    def read_rows(filename):
        with open(filename) as file:
            return [
                [cell.strip() for cell in row]
                for row in csv.reader(file)
            ]

    def read_hours(filename):
        header = None
        pairs = []
        for row in read_rows(filename):
            if header is None:
                if "Name" in row and "Hours" in row:
                    header = row
            elif any(row) and row != header:
                record = dict(zip(header, row))
                name = record["Name"]
                if "Total" in name:
                    break
                hours = float(record["Hours"])
                pairs.append((name, hours))
        return pairs
tests:
  - testCode: |
      pairs = read_hours("hours.csv")
      for name, hours in pairs:
          print(f"{name}: {hours:.1f}")
    expectedStdout: |
      Ama: 7.5
      Li, Wen: 6.0
  - testCode: |
      pairs = read_hours("hours.csv")
      for name, hours in pairs:
          print(f"{name}: {hours:.1f}")
    inputFiles:
      hours.csv: ", Hours ,Team, Name\n,4,Total, Kit \n"
    expectedStdout: 'Kit: 4.0'
  - testCode: print(list(read_hours("hours.csv")))
    inputFiles:
      hours.csv: |
        No results
        Try other dates
    expectedStdout: '[]'
  - testCode: |
      pairs = read_hours("hours.csv")
      for name, hours in pairs:
          print(f"{name}: {hours:.1f}")
    inputFiles:
      hours.csv: "Name,Week 9\r\nHours,All\r\n\r\nName,Hours\r\nBo,1\r\n\r\n , \r\nBo,0\r\n"
    expectedStdout: |
      Bo: 1.0
      Bo: 0.0
    hidden: true
  - testCode: |
      pairs = read_hours("hours.csv")
      for name, hours in pairs:
          print(f"{name}: {hours:.1f}")
    inputFiles:
      hours.csv: |
        Total,1 page
        Hours,Name
        12,Total Care Ltd
        12,Total
        3,Notes
    expectedStdout: 'Total Care Ltd: 12.0'
    hidden: true
hints:
  - 'Your loop has two stages: looking for the header, and then reading the data below it.'
  - '`DictReader` assumes that the header is on line 1, so use `csv.reader` and start with `header = None`.'
  - Once you have the header, `dict(zip(header, row))` names the cells, and `any(row)` is false for an empty row.
discussion:
  approach: Finding the header by what it says keeps working when someone adds a line to the title. The `header` variable also records which stage the loop has reached.
  cost: 'Each row is looked at once, so twice the rows take twice the time: O(n).'
  alternative: |
    Two loops can share one iterator. The second carries on from where the
    first stopped.

    ```python
    import csv

    def read_hours(filename):
        with open(filename) as file:
            rows = (
                [cell.strip() for cell in row]
                for row in csv.reader(file)
            )
            for header in rows:
                if {"Name", "Hours"} <= {*header}:
                    break
            for row in filter(any, rows):
                name = row[header.index("Name")]
                hours = row[header.index("Hours")]
                if name == "Total":
                    return
                if row != header:
                    yield name, float(hours)
    ```
