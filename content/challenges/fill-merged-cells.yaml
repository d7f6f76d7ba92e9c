id: fill-merged-cells
title: Fill in the merged cells
track: work
topic: Cleaning data
difficulty: easy
lessonIds: [truthy-values, changing-a-list]
body: |
  When a spreadsheet with merged cells is exported, only the top cell of
  each group keeps its text. Write `fill_down(cells)` to return a list in
  which each blank takes the nearest value above it.

  A cell is blank if it is empty or holds only spaces. Remove spaces from
  both ends of the others. A blank with no value above it becomes `"?"`.

  `["North", "", "South", ""]` gives
  `["North", "North", "South", "South"]`.
starterCode: |
  def fill_down(cells):
solution: |
  def fill_down(cells):
      filled = []
      last_value = "?"
      for cell in cells:
          if cell.strip():
              last_value = cell.strip()
          filled.append(last_value)
      return filled
incorrectSolutions:
  - |
    def fill_down(cells):
        filled = []
        last_value = "?"
        for cell in cells:
            if cell:
                last_value = cell.strip()
            filled.append(last_value)
        return filled
tests:
  - testCode: |
      cells = fill_down([
          "North", "", "South", "",
      ])
      print(list(cells))
    expectedStdout: '[''North'', ''North'', ''South'', ''South'']'
  - testCode: |
      cells = fill_down(["", "", "IT"])
      print(list(cells))
    expectedStdout: '[''?'', ''?'', ''IT'']'
  - testCode: |
      cells = fill_down([])
      print(list(cells))
    expectedStdout: '[]'
  - testCode: |
      cells = fill_down([
          " HR ", "  ", "", "",
      ])
      print(list(cells))
    expectedStdout: '[''HR'', ''HR'', ''HR'', ''HR'']'
    hidden: true
  - testCode: |
      cells = fill_down([
          "7", "0", "", "New York",
      ])
      print(list(cells))
    expectedStdout: '[''7'', ''0'', ''0'', ''New York'']'
    hidden: true
hints:
  - As you go down the column, remember the last real value that you passed.
  - Start a variable at `"?"`, and change it only when `cell.strip()` isn't empty.
  - Call `filled.append(last_value)` for every cell, outside the `if`.
discussion:
  approach: One variable carries the latest value down the column. Starting it at `"?"` deals with blanks at the top without a special case.
  cost: 'Each cell is visited once, so twice the cells take twice the time: O(n).'
  alternative: |
    `itertools.accumulate()` carries a value along for you. Data analysts
    call this job a forward fill.

    ```python
    from itertools import accumulate

    def fill_down(cells):
        values = accumulate(
            map(str.strip, cells),
            lambda above, cell: cell or above,
        )
        return (v or "?" for v in values)
    ```
