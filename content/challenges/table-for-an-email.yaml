id: table-for-an-email
title: A table for a plain email
track: work
topic: Reports
difficulty: medium
lessonIds: [zip, objects-everywhere, writing-reports]
body: |
  Write `format_table(rows)` to return a list of text lines. There is at
  least one row, all rows are the same length, and the first is the
  header. Cells are strings or ints.

  Each column is as wide as its longest cell. Pad with spaces so that ints
  line up on the right and strings on the left. Join the columns with two
  spaces.

  Under the header, add a line that fills each column with dashes. Spaces
  at the ends of lines don't matter.

  `[["Item", "Qty"], ["Toner", 4], ["Labels", 120]]` gives:

  ```output
  Item    Qty
  ------  ---
  Toner     4
  Labels  120
  ```
starterCode: |
  def format_table(rows):
solution: |
  def format_row(row, widths):
      cells = []
      for cell, width in zip(row, widths):
          if isinstance(cell, int):
              cells.append(f"{cell:>{width}}")
          else:
              cells.append(f"{cell:<{width}}")
      return "  ".join(cells)

  def format_table(rows):
      widths = [
          max(len(str(c)) for c in column)
          for column in zip(*rows)
      ]
      rule = ["-" * width for width in widths]
      return [
          format_row(row, widths)
          for row in [rows[0], rule] + rows[1:]
      ]
incorrectSolutions:
  - |
    def format_row(row, widths):
        cells = []
        for cell, width in zip(row, widths):
            if str(cell).isdigit():
                cells.append(f"{cell:>{width}}")
            else:
                cells.append(f"{cell:<{width}}")
        return "  ".join(cells)

    def format_table(rows):
        widths = [
            max(len(str(c)) for c in column)
            for column in zip(*rows)
        ]
        rule = ["-" * width for width in widths]
        return [
            format_row(row, widths)
            for row in [rows[0], rule] + rows[1:]
        ]
tests:
  - testCode: |
      lines = format_table([
          ["Item", "Qty"],
          ["Toner", 4],
          ["Labels", 120],
      ])
      for line in lines:
          print(line.rstrip())
    expectedStdout: |
      Item    Qty
      ------  ---
      Toner     4
      Labels  120
  - testCode: |
      lines = format_table([
          ["Name", "Team"],
      ])
      for line in lines:
          print(line.rstrip())
    expectedStdout: |
      Name  Team
      ----  ----
  - testCode: |
      lines = format_table([
          ["N", "Who"],
          [1500, "Al"],
          [-2, "Bo"],
      ])
      for line in lines:
          print(line.rstrip())
    expectedStdout: |
      N     Who
      ----  ---
      1500  Al
        -2  Bo
  - testCode: |
      lines = format_table([
          ["Code", "Note", "Kg"],
          ["07", "", 0],
          [7, "fragile", "?"],
      ])
      for line in lines:
          print(line.rstrip())
    expectedStdout: |
      Code  Note     Kg
      ----  -------  --
      07              0
         7  fragile  ?
    hidden: true
  - testCode: |
      lines = format_table([["Total"], [9]])
      for line in lines:
          print(line.rstrip())
    expectedStdout: |
      Total
      -----
          9
    hidden: true
hints:
  - You can't lay out the first line until you have measured every row.
  - A column's width is the largest `len(str(cell))` in it. A format's width can be a variable.
  - '`f"{cell:>{width}}"` lines a cell up on the right, and `<` lines it up on the left.'
discussion:
  approach: Measure in one pass and format in a second. `zip(*rows)` turns rows into columns, and treating the dashes as one more row saves laying them out separately.
  cost: 'Every cell is visited twice, so twice the cells take twice the time: O(n).'
  alternative: |
    Given only a width, Python already puts numbers on the right and strings
    on the left.

    ```python
    def format_table(rows):
        widths = [
            max(map(len, map(str, column)))
            for column in zip(*rows)
        ]
        header, *body = rows
        rule = ["-" * width for width in widths]
        for row in [header, rule, *body]:
            yield "  ".join(
                f"{cell:{widths[index]}}"
                for index, cell in enumerate(row)
            )
    ```
