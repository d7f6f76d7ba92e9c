id: grid
kind: term
topic: Lists and tuples
name: grid
signature: grid[row][column]
summary: A list of lists, read by row and then by column.
example:
  code: |
    seats = [["Ana", "Ben"],
             ["Cy", "Dee"]]
    print(seats[1][0])
  expectedOutput: Cy
mistake: '`[[0] * 3] * 2` repeats one shared row. Write `[[0] * 3 for _ in range(2)]`.'
relatedIds: [list-literal, nested-loop, index]
stepId: grids/rows-and-columns
aliases: [2D array, 2D list, matrix, nested list, list of lists, table, rows and columns, board]
