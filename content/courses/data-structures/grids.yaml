id: grids
title: Grids
xp: 10
steps:
  - id: rows-and-columns
    kind: code
    title: A list of lists
    body: |
      Seating plans, game boards and spreadsheets are all **grids**. In
      Python, a grid is a list of rows, where each row is a list too.

      A single value in it is a **cell**. To reach one, give the **row
      first, then the column**, both counted from 0. Here each row is one of
      a baker's two shops, and each column is a day's loaves.

      ```diagram
      kind: table
      value: loaves
      title: loaves[1][0]
      hasIndexes: true
      highlightRows: [1]
      highlightColumns: [0]
      ```
    code: |
      loaves = [
          [40, 35, 60],
          [22, 28, 45],
      ]
      print(loaves[1])
      print(loaves[1][0])
      print(len(loaves), "rows")
      print(len(loaves[0]), "columns")
    expectedOutput: |
      [22, 28, 45]
      22
      2 rows
      3 columns

  - id: find-the-key
    kind: quiz
    title: Which button?
    code: |
      keypad = [
          [1, 2, 3],
          [4, 5, 6],
          [7, 8, 9],
      ]
      print(keypad[2][1])
    isOutputPrediction: true
    choices: ['8', '6', '4', '2']
    correctIndex: 0
    explanation: '`keypad[2]` is the bottom row, `[7, 8, 9]`, and index 1 of that row is 8.'
    choiceExplanations:
      - ''
      - That is `keypad[1][2]`. Which comes first, the row or the column?
      - That is the second row and first column, but indexes start at 0.
      - The row comes first, and both indexes start at 0.

  - id: visit-every-cell
    kind: quiz
    format: order-lines
    title: Visit every cell
    body: Print the cells one row at a time, with a dash after each row.
    leadingCode: |
      grid = [[1, 2], [3, 4]]
    code: |
      for row in grid:
          for cell in row:
              print(cell, end="")
          print("-")
    expectedOutput: |
      12-
      34-
    explanation: The outer loop takes one row at a time, and the inner loop visits that row's cells before the dash ends the line.

  - id: column-total
    kind: exercise
    title: Down the column
    body: |
      A row is easy to add up, because it's already a list. A column takes
      one cell from **each** row.

      Write `sum_column(grid, index)`, which returns the total of the column
      at that index. For this grid and index `1`, it returns `7`.

      ```python
      grid = [
          [1, 2, 3],
          [4, 5, 6],
      ]
      ```
    starterCode: |
      def sum_column(grid, index):
          # Add one cell from each row
    solution: |
      def sum_column(grid, index):
          return sum(
              row[index] for row in grid
          )
    incorrectSolutions:
      - |
        def sum_column(grid, index):
            return sum(grid[index])
      - |
        def sum_column(grid, index):
            return grid[0][index] + grid[1][index]
    tests:
      - testCode: |
          grid = [[1, 2, 3], [4, 5, 6]]
          print(sum_column(grid, 1))
        expectedStdout: '7'
      - testCode: |
          grid = [[10, 1], [20, 2], [30, 3]]
          print(sum_column(grid, 0))
        expectedStdout: '60'
      - testCode: print(sum_column([[4, 8, 9]], 2))
        expectedStdout: '9'
        hidden: true
    hints:
      - Go through the rows, and take the same position from each.
      - With `for row in grid`, the cell that you want is `row[index]`.
      - Keep a running total, or `return sum(... for row in grid)`.

  - id: build-and-draw
    kind: code
    title: Build it and draw it
    body: |
      `*` repeats a list, as it does a string, so `["."] * 4` is a row of
      four free seats. The comprehension makes a fresh row three times. Its
      loop variable isn't used, and by custom such a variable is named `_`.

      Assign to a cell to book that seat. To draw the grid, join each row
      into one line.
    code: |
      seats = [["."] * 4 for _ in range(3)]
      seats[1][2] = "X"
      for row in seats:
          print(" ".join(row))
    expectedOutput: |
      . . . .
      . . X .
      . . . .

  - id: shared-rows
    kind: quiz
    title: A tempting short cut
    body: This grid is made without a comprehension. Think back to aliases. What is printed?
    code: |
      row = [0, 0]
      grid = [row] * 2
      grid[0][0] = 5
      print(grid)
    isOutputPrediction: true
    choices:
      - '[[5, 0], [0, 0]]'
      - '[[5, 5], [0, 0]]'
      - '[[5, 0], [5, 0]]'
      - '[[5, 5], [5, 5]]'
    correctIndex: 2
    explanation: '`* 2` copies nothing. The grid holds the same row twice, so one change shows in both places. That is why rows are built with a comprehension.'
    choiceExplanations:
      - That needs two separate rows. How many row lists does this program make?
      - Line 3 assigns to one cell of a row, not to the whole row.
      - ''
      - Nothing is ever assigned to column 1.

  - id: plant-the-garden
    kind: exercise
    title: Too many trees
    body: |
      `draw_garden` should print a square garden with a `T` at each
      `(row, column)` in `trees`. For size `3` and `[(0, 2)]`, it should
      print:

      ```output
      ..T
      ...
      ...
      ```

      There are two bugs, and you have just met both. Tap Run to see what
      they do, then fix them.
    starterCode: |
      def draw_garden(size, trees):
          grid = [["."] * size] * size
          for row, column in trees:
              grid[column][row] = "T"
          for cells in grid:
              print("".join(cells))
    solution: |
      def draw_garden(size, trees):
          grid = [
              ["."] * size
              for _ in range(size)
          ]
          for row, column in trees:
              grid[row][column] = "T"
          for cells in grid:
              print("".join(cells))
    incorrectSolutions:
      - |
        def draw_garden(size, trees):
            grid = [["."] * size] * size
            for row, column in trees:
                grid[row][column] = "T"
            for cells in grid:
                print("".join(cells))
      - |
        def draw_garden(size, trees):
            grid = [["."] * size for _ in range(size)]
            for row, column in trees:
                grid[column][row] = "T"
            for cells in grid:
                print("".join(cells))
    tests:
      - testCode: draw_garden(3, [(0, 2)])
        expectedStdout: "..T\n...\n..."
      - testCode: draw_garden(2, [(1, 0), (1, 1)])
        expectedStdout: "..\nTT"
      - testCode: draw_garden(4, [(0, 0), (3, 1)])
        expectedStdout: "T...\n....\n....\n.T.."
        hidden: true
    hints:
      - Every row is the same list, and the two indexes are the wrong way round.
      - Make each row separately with a comprehension. When you assign to a cell, the row comes first.
      - Use `grid = [["."] * size for _ in range(size)]`, and assign to `grid[row][...]`.

cards:
  - id: row-then-column
    stepId: rows-and-columns
    front: '`grid` is a list of rows. In `grid[2][0]`, which number is the row?'
    back: The `2`. The first index picks a row, and the second picks a cell in it.
  - id: get-column
    stepId: column-total
    front: '`grid` is a list of rows. How do you get its first column as a list?'
    back: '`[row[0] for row in grid]`'
  - id: separate-rows
    stepId: shared-rows
    front: What is wrong with making a grid as `[[0] * 3] * 3`?
    back: All three rows are the same list. Use `[[0] * 3 for _ in range(3)]`.
