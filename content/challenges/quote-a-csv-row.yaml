id: quote-a-csv-row
title: Commas inside the cells
track: work
topic: CSV files
difficulty: easy
lessonIds: [quotes-and-escapes, testing-text, split-and-join]
body: |
  An address with a comma in it has pushed a whole export out of line.
  Write `format_row(cells)` to turn a list of strings and numbers into one
  correct CSV row, with no line ending.

  Join the cells with commas. If a cell contains a comma, a double quote
  or a newline, put double quotes round it, and double each double quote
  inside it. Leave other cells as they are. There are at least two cells.

  `["4 Mill Lane, Ely", 12]` gives:

  ```output
  "4 Mill Lane, Ely",12
  ```
starterCode: |
  def format_row(cells):
solution: |
  def quote_cell(text):
      for char in ',"\n':
          if char in text:
              text = text.replace('"', '""')
              return f'"{text}"'
      return text

  def format_row(cells):
      parts = []
      for cell in cells:
          parts.append(quote_cell(str(cell)))
      return ",".join(parts)
incorrectSolutions:
  - |
    def quote_cell(text):
        for char in ",":
            if char in text:
                text = text.replace('"', '""')
                return f'"{text}"'
        return text

    def format_row(cells):
        parts = []
        for cell in cells:
            parts.append(quote_cell(str(cell)))
        return ",".join(parts)
tests:
  - testCode: |
      print(format_row([
          "4 Mill Lane, Ely", 12,
      ]))
    expectedStdout: '"4 Mill Lane, Ely",12'
  - testCode: |
      print(format_row([
          '24" screen', 99.5,
      ]))
    expectedStdout: '"24"" screen",99.5'
  - testCode: print(format_row(["", "O'Neil", ""]))
    expectedStdout: ',O''Neil,'
  - testCode: print(format_row(["Flat 2\nYork", 0]))
    expectedStdout: |
      "Flat 2
      York",0
    hidden: true
  - testCode: |
      print(format_row([
          '"Yes", he said', " a ", "b",
      ]))
    expectedStdout: '"""Yes"", he said", a ,b'
    hidden: true
hints:
  - Solve it for one cell first. The row is then just those cells joined together.
  - Use `str()` on each cell, `in` to look for the three characters, and `",".join()` at the end.
  - Double the quotes with `text.replace('"', '""')` **before** you add the outer pair.
discussion:
  approach: Quotes tell a reader that a comma is part of the value, and a doubled quote tells it that the value hasn't ended yet. Marking special characters like this is called escaping.
  cost: 'Each cell is scanned a few times, so twice the text takes twice the time: O(n).'
  alternative: |
    In real work, let the `csv` module do it. `io.StringIO` is a file that
    lives in memory.

    ```python
    import csv
    import io

    def format_row(cells):
        file = io.StringIO()
        csv.writer(file).writerow(cells)
        text = file.getvalue()
        return text.removesuffix("\r\n")
    ```
