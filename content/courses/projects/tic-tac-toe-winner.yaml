id: tic-tac-toe-winner
title: Spotting three in a row
xp: 20
steps:
  - id: rules-as-data
    kind: code
    title: Eight ways to win
    body: |
      Three rows, three columns, two diagonals. You could write eight
      long conditions, and then hunt for the typo in one of them.

      Instead, describe each line as **data**: a tuple of three indexes.
      Then one short test serves for them all.

      ```diagram
      kind: cells
      value: board
      highlight: diagonal
      hasQuotes: false
      caption: The diagonal is (0, 4, 8).
      ```
    code: |
      board = list("XO.OX...X")
      top = (0, 1, 2)
      diagonal = (0, 4, 8)

      for line in [top, diagonal]:
          marks = [board[i] for i in line]
          print(marks, marks == ["X"] * 3)
    expectedOutput: |
      ['X', 'O', '.'] False
      ['X', 'X', 'X'] True

  - id: three-of-nothing
    kind: quiz
    title: What does this print?
    body: This tests the top row of a tic-tac-toe board by asking whether all three squares match. A dot is an empty square.
    code: |
      board = list("...XO....")
      if board[0] == board[1] == board[2]:
          print(board[0], "wins")
      else:
          print("Play on")
    isOutputPrediction: true
    choices: [Play on, X wins, O wins, '. wins']
    correctIndex: 3
    explanation: Three empty squares match too. Asking about one particular mark avoids that, and an empty board is always worth a test.
    choiceExplanations:
      - It ought to. But what do the first three squares hold, and are they equal?
      - The X is at index 3, which the condition never looks at.
      - The O is at index 4, and only `board[0]` is printed.
      - ''

  - id: has-won
    kind: exercise
    title: Has this player won?
    basedOn: tic-tac-toe-board/add-mark
    body: |
      Return `True` if `mark` fills all three squares of any line in
      `LINES`, and `False` otherwise.

      On `list("XXXOO....")`, the answer is `True` for `"X"` and `False`
      for `"O"`.
    starterCode: |
      LINES = [
          (0, 1, 2), (3, 4, 5), (6, 7, 8),
          (0, 3, 6), (1, 4, 7), (2, 5, 8),
          (0, 4, 8), (2, 4, 6),
      ]

      def has_won(board, mark):
          """Test for three in a row."""
          # Check each line for mark.
    solution: |
      LINES = [
          (0, 1, 2), (3, 4, 5), (6, 7, 8),
          (0, 3, 6), (1, 4, 7), (2, 5, 8),
          (0, 4, 8), (2, 4, 6),
      ]

      def has_won(board, mark):
          """Test for three in a row."""
          for line in LINES:
              marks = [board[i] for i in line]
              if marks == [mark] * 3:
                  return True
          return False
    incorrectSolutions:
      - |
        LINES = [
            (0, 1, 2), (3, 4, 5), (6, 7, 8), (0, 3, 6),
            (1, 4, 7), (2, 5, 8), (0, 4, 8), (2, 4, 6),
        ]

        def has_won(board, mark):
            for line in LINES:
                return all(board[i] == mark for i in line)
    tests:
      - testCode: |
          board = list("XXXOO....")
          print(has_won(board, "X"))
          print(has_won(board, "O"))
        expectedStdout: "True\nFalse"
      - { testCode: 'print(has_won(["."] * 9, "X"))', expectedStdout: 'False' }
      - testCode: print(has_won(list("XXOXO.O.."), "O"))
        expectedStdout: 'True'
        hidden: true
    hints:
      - One complete line is enough to say yes. You can say no only after checking all eight.
      - For each line, `[board[i] for i in line]` collects its three marks.
      - 'Return `True` if those marks equal `[mark] * 3`. Put `return False` after the loop.'

  - id: get-result
    kind: exercise
    title: Fix the stolen victory
    basedOn: has-won
    body: |
      A player writes: "I got three in a row with the very last square,
      and it said Draw!" Before fixing a bug, **reproduce** it. The first
      test does that with their board, `list("XOXOXOOXX")`. Tap Run to
      see.

      `get_result` should return `"X wins"` or `"O wins"`, `"Draw"` for a
      full board with no winner, or `None` while play goes on.
    starterCode: |
      def get_result(board):
          """Return the result or None."""
          # Fix the bug below.
          if "." not in board:
              return "Draw"
          for mark in "XO":
              if has_won(board, mark):
                  return f"{mark} wins"
          return None
    solution: |
      def get_result(board):
          """Return the result or None."""
          for mark in "XO":
              if has_won(board, mark):
                  return f"{mark} wins"
          if "." not in board:
              return "Draw"
          return None
    incorrectSolutions:
      - |
        def get_result(board):
            for mark in "XO":
                if has_won(board, mark):
                    return f"{mark} wins"
            return "Draw"
    tests:
      - { testCode: 'print(get_result(list("XOXOXOOXX")))', expectedStdout: X wins }
      - { testCode: 'print(get_result(list("XXOOOXXOX")))', expectedStdout: Draw }
      - { testCode: 'print(get_result(list("X...O....")))', expectedStdout: None }
      - { testCode: 'print(get_result(list("XX.OOO..X")))', expectedStdout: O wins, hidden: true }
    hints:
      - That board is both full and won. Which check gets to answer first?
      - Each line is correct. Only their order is wrong.
      - Move the two lines about a draw below the loop, just above `return None`.

  - id: keep-the-test
    kind: quiz
    title: After the fix
    body: A player reports a bug in your board game, and you write a test with their board. The bug is now fixed and the test passes. What should you do with that test?
    choices:
      - Delete it, since a fixed bug cannot come back again
      - Keep it, and run it again after each change
      - Keep it, but comment it out as it now passes
    correctIndex: 1
    explanation: A bug that comes back is a **regression**. A test kept to catch that is a **regression test**.
    choiceExplanations:
      - A later change could bring the same bug back. What would tell you?
      - ''
      - A test that never runs can never warn you.

  - id: brute-force
    kind: text
    title: Just try them all
    body: |
      How can a program see that it is one move from winning? You could
      search for two marks and a gap, in every arrangement. But there are
      at most nine moves, and computers don't get bored:

      1. Imagine a move, with `add_mark`.
      2. Ask `has_won` about the imagined board.
      3. If the answer is no, try the next move.

      Trying every option is called **brute force**. When the options are
      few, it is often the clearest solution.

  - id: find-win
    kind: exercise
    title: Look one move ahead
    basedOn: get-result
    body: |
      `list_free` gives the indexes of the empty squares. Finish
      `find_win`: return the first free index at which `mark` would win,
      or `None` if there isn't one. Don't change `board`.

      On `list("XX.OO....")`, it returns `2` for `"X"` and `5` for `"O"`.
    starterCode: |
      def list_free(board):
          return [
              index for index in range(9)
              if board[index] == "."
          ]

      def find_win(board, mark):
          """Return an index or None."""
          # Try each free square.
    solution: |
      def list_free(board):
          return [
              index for index in range(9)
              if board[index] == "."
          ]

      def find_win(board, mark):
          """Return an index or None."""
          for index in list_free(board):
              trial = add_mark(board, index, mark)
              if has_won(trial, mark):
                  return index
          return None
    incorrectSolutions:
      - |
        def find_win(board, mark):
            for index in range(9):
                if has_won(add_mark(board, index, mark), mark):
                    return index
    tests:
      - testCode: |
          board = list("XX.OO....")
          print(find_win(board, "X"))
          print(find_win(board, "O"))
        expectedStdout: "2\n5"
      - { testCode: 'print(find_win(list("XXO......"), "X"))', expectedStdout: None }
      - { testCode: 'print(find_win(list(".XX.O..XO"), "O"))', expectedStdout: '0', hidden: true }
      - testCode: |
          board = list("X.X.O.X.O")
          print(find_win(board, "X"), "".join(board))
        expectedStdout: 1 X.X.O.X.O
        hidden: true
    hints:
      - This function needs no rules of its own. It only calls three others.
      - Loop over `list_free(board)`, and keep the board that `add_mark` returns in a new variable.
      - 'After `trial = add_mark(board, index, mark)`, return `index` if `has_won(trial, mark)`.'

cards:
  - id: reproduce-first
    stepId: get-result
    front: Someone reports a bug. What do you do before changing any code?
    back: Reproduce it, ideally as a test that fails. Then you can tell when it is really fixed.
  - id: regression-test
    stepId: keep-the-test
    front: What is a **regression test**?
    back: A test that you keep after fixing a bug, so that you find out at once if the bug comes back.
  - id: brute-force
    stepId: brute-force
    front: What does it mean to solve a problem by **brute force**?
    back: To try every possible option. It is simple and reliable when there aren't many.
