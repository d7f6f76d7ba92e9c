id: grids
items:
  - id: pick-a-chocolate
    format: fill-gaps
    body: Pick the `f` out of the grid.
    code: |
      box = [
          ["a", "b", "c"],
          ["d", "e", "f"],
      ]
      print(box[____][____])
    answer: ['1', '2']
    distractors: ['3', '0']
    expectedOutput: f
    explanation: Give the row first and then the column, both counted from 0.

  - id: mark-then-draw
    format: order-lines
    body: Make a board, mark one cell, then draw it.
    leadingCode: |
      row = [".", "."]
    code: |
      grid = [row.copy(), row.copy()]
      grid[1][0] = "X"
      for cells in grid:
          print("".join(cells))
    expectedOutput: "..\nX."
    explanation: '`grid[1][0]` is the first cell of the second row. Each row is its own copy, so only one of them changes.'

  - id: one-row-twice
    format: select-line
    body: This should book just the first seat of the first row.
    code: |
      seats = [[0, 0]] * 2
      seats[0][0] = 1
      for row in seats:
          print(row)
    expectedOutput: "[1, 0]\n[0, 0]"
    actualOutput: "[1, 0]\n[1, 0]"
    corrections:
      - { line: 1, code: 'seats = [[0, 0] for _ in range(2)]' }
      - { line: 2, code: 'seats[0] = [1, 0]' }
    explanation: '`* 2` repeats the very same row, so a change shows in both. A comprehension makes a fresh row each time.'

  - id: row-then-column
    format: match-pairs
    code: |
      grid = [
          [5, 6, 7],
          [8, 9, 4],
      ]
    pairs:
      - ['grid[0][1]', '6']
      - ['grid[1][0]', '8']
      - ['grid[1][2]', '4']
      - ['grid[2][1]', IndexError]
    explanation: The first index picks the row, and the second picks the column. This grid has only rows 0 and 1.
