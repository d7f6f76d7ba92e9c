id: tic-tac-toe-board
title: A board for tic-tac-toe
xp: 20
steps:
  - id: representation
    kind: text
    title: Choose the data first
    body: |
      You may know it as noughts and crosses. You'll build the game, and
      then an opponent that fights back.

      The first decision shapes all the rest: how do you store the board?
      A list of rows would need two indexes for every move. One flat list
      of nine squares needs only one. A dot marks an empty square.

      ```diagram
      kind: table
      columns: []
      rows: [['0', '1', '2'], ['3', '4', '5'], ['6', '7', '8']]
      caption: Each square's index in the list.
      ```

      ```python
      board = list("X...O....")
      print(board[0], board[4])
      ```

      ```output
      X O
      ```

      It also makes any position quick to type in a test.

  - id: middle-row
    kind: quiz
    format: match-pairs
    title: Slice the board
    body: The nine squares are stored row by row.
    code: |
      # X X O
      # . O .
      # O . X
      board = "XXO.O.O.X"
    pairs:
      - ['board[:3]', '"XXO"']
      - ['board[3:6]', '".O."']
      - ['board[::3]', '"X.O"']
      - ['board[::4]', '"XOX"']
    explanation: Three neighbours make a row. A step of 3 goes down a column, and a step of 4 follows a diagonal.

  - id: label-squares
    kind: exercise
    title: Number the empty squares
    body: |
      Players will choose squares by number, and people count from 1.
      Return a **new** list in which each `"."` is replaced by its
      square's number, as a string. Marks stay as they are.

      For `list("X...O....")`, the labels joined together read:

      ```output
      X234O6789
      ```
    starterCode: |
      import random

      def label_squares(board):
          """Number the empty squares."""
          labels = board.copy()
          # Replace each dot in labels.
          return labels
    solution: |
      import random

      def label_squares(board):
          """Number the empty squares."""
          labels = board.copy()
          for index in range(9):
              if board[index] == ".":
                  labels[index] = str(index + 1)
          return labels
    incorrectSolutions:
      - |
        def label_squares(board):
            return [
                str(index) if mark == "." else mark
                for index, mark in enumerate(board)
            ]
    tests:
      - testCode: |
          board = list("X...O....")
          print("".join(label_squares(board)))
        expectedStdout: X234O6789
      - testCode: |
          board = ["."] * 9
          print("".join(label_squares(board)))
        expectedStdout: '123456789'
      - testCode: |
          board = list(".OX.....X")
          print("".join(label_squares(board)))
          print("".join(board))
        expectedStdout: "1OX45678X\n.OX.....X"
        hidden: true
    hints:
      - A square's number is one more than its index.
      - Loop over the indexes with `range(9)` and look for dots. `str()` turns a number into text.
      - 'Where `board[index] == "."`, set `labels[index] = str(...)`.'

  - id: print-board
    kind: exercise
    title: Draw three rows
    basedOn: label-squares
    body: |
      The board is stored flat but shown square. Print the labels in
      three rows, with `|` between neighbours. For `list("X...O....")`:

      ```output
      X|2|3
      4|O|6
      7|8|9
      ```
    starterCode: |
      def print_board(board):
          labels = label_squares(board)
          # Print three labels per row.
    solution: |
      def print_board(board):
          labels = label_squares(board)
          for start in (0, 3, 6):
              row = labels[start:start + 3]
              print("|".join(row))
    incorrectSolutions:
      - |
        def print_board(board):
            labels = label_squares(board)
            for start in range(3):
                print("|".join(labels[start:start + 3]))
    tests:
      - { testCode: 'print_board(list("X...O...."))', expectedStdout: "X|2|3\n4|O|6\n7|8|9" }
      - { testCode: 'print_board(["."] * 9)', expectedStdout: "1|2|3\n4|5|6\n7|8|9" }
      - testCode: print_board(list("XOXOOXXXO"))
        expectedStdout: "X|O|X\nO|O|X\nX|X|O"
        hidden: true
    hints:
      - Each row is a slice of three labels.
      - The slices start at 0, 3 and 6. `"|".join(row)` puts the bars in.
      - 'Under `for start in (0, 3, 6):`, join and print `labels[start:start + 3]`.'

  - id: side-effect
    kind: code
    title: Thinking is not moving
    body: |
      Your opponent will think by asking "what if I went here?". This
      function answers, but look at what happens to the real row: the
      imagined moves stay on it.

      A list isn't copied when you pass it to a function. Changing it
      there is a **side effect**, which the caller may not expect.

      ```diagram
      kind: objects
      names: { real: real, row: real }
      caption: Both names point to the one list.
      ```
    code: |
      def try_move(row, index):
          row[index] = "O"
          return row

      real = [".", ".", "."]
      try_move(real, 0)
      try_move(real, 1)
      print(real)
    expectedOutput: |
      ['O', 'O', '.']

  - id: add-mark
    kind: exercise
    title: Fix the leaking move
    basedOn: print-board
    body: |
      `add_mark` should return a **new** board with `mark` at `index`, and
      leave the original alone. After `add_mark(board, 4, "X")` on an
      empty board, the result has an X in the centre and `board` is still
      empty.

      Its author tried to avoid the side effect, but didn't manage it.
    starterCode: |
      def add_mark(board, index, mark):
          """Return an updated copy."""
          # Fix the line below.
          new_board = board
          new_board[index] = mark
          return new_board
    solution: |
      def add_mark(board, index, mark):
          """Return an updated copy."""
          new_board = board.copy()
          new_board[index] = mark
          return new_board
    incorrectSolutions:
      - |
        def add_mark(board, index, mark):
            new_board = ["."] * 9
            new_board[index] = mark
            return new_board
    tests:
      - testCode: |
          board = ["."] * 9
          after = add_mark(board, 4, "X")
          print("".join(after))
          print("".join(board))
        expectedStdout: "....X....\n........."
      - testCode: |
          board = list("X........")
          after = add_mark(board, 8, "O")
          print("".join(after))
        expectedStdout: X.......O
      - testCode: |
          board = list("XO.......")
          print(add_mark(board, 2, "X") is board)
        expectedStdout: 'False'
        hidden: true
    hints:
      - How many lists are there after `new_board = board`?
      - Assignment gives the same list a second name. You need a second list.
      - Call the list's `copy()` method.

cards:
  - id: store-and-show
    stepId: print-board
    front: A 3 by 3 grid is stored row by row in one flat list. At which indexes do its rows start?
    back: 0, 3 and 6. Each row is `grid[start:start + 3]`.
  - id: side-effect
    stepId: side-effect
    front: What is a **side effect** of a function?
    back: Anything that it changes besides returning a value, such as altering a list that was passed to it.
