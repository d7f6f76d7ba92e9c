id: tic-tac-toe-match
title: A computer opponent
xp: 20
steps:
  - id: strategy
    kind: text
    title: Explain it to a child
    body: |
      How would you teach a six-year-old to play well? Probably like this:

      1. If you can win, do it.
      2. If they could win next turn, take that square.
      3. Take the centre if it is free.
      4. Otherwise, go anywhere.

      Rules of thumb like these are called **heuristics**. They aren't
      perfect, which suits us: nobody enjoys an opponent that can't lose.

      > Rule 2 needs no new code. Ask `find_win` where X would win, and go there.

  - id: index-zero
    kind: quiz
    format: select-line
    title: Find the missed win
    body: A search gives the index of a winning move, or `None`. It has found the top left corner, which is index 0.
    code: |
      index = 0
      if index:
          print("Play", index)
      else:
          print("No win")
    expectedOutput: Play 0
    actualOutput: No win
    corrections:
      - { line: 2, code: 'if index is not None:' }
    explanation: '0 is falsy, just like `None`, so `if index:` misses the first square.'

  - id: choose-move
    kind: exercise
    title: Teach it to win and block
    basedOn: tic-tac-toe-winner/find-win
    body: |
      The computer plays O. Rules 3 and 4 are written; add the first two.
      If O can win, return that index. Failing that, if X could win,
      return that index.

      On `list("XX.OO...X")` it returns `5`, because winning beats
      blocking.
    starterCode: |
      def choose_move(board):
          """Return the index for O."""
          # Win if possible, or else block.
          if board[4] == ".":
              return 4
          return random.choice(list_free(board))
    solution: |
      def choose_move(board):
          """Return the index for O."""
          for mark in "OX":
              index = find_win(board, mark)
              if index is not None:
                  return index
          if board[4] == ".":
              return 4
          return random.choice(list_free(board))
    incorrectSolutions:
      - |
        def choose_move(board):
            for mark in "OX":
                index = find_win(board, mark)
                if index:
                    return index
            return 4
      - |
        def choose_move(board):
            for mark in "XO":
                index = find_win(board, mark)
                if index is not None:
                    return index
            return 4
    tests:
      - { testCode: 'print(choose_move(list("XX.OO...X")))', expectedStdout: '5' }
      - { testCode: 'print(choose_move(list(".XX....O.")))', expectedStdout: '0' }
      - { testCode: 'print(choose_move(list("X........")))', expectedStdout: '4' }
      - { testCode: 'print(choose_move(list("OO.X..XX.")))', expectedStdout: '2', hidden: true }
    hints:
      - Call `find_win` for `"O"` first, and then for `"X"`.
      - It returns an index or `None`. Remember that 0 is an index.
      - 'Under `for mark in "OX":`, get `index = find_win(board, mark)` and return it if it `is not None`.'

  - id: allowed-answers
    kind: code
    title: List the right answers
    body: |
      A typed move can be wrong in many ways: not a number, too big,
      negative, already taken. But it can be right in only a few. So list
      the right answers, as text, and refuse everything else. One `in`
      replaces four checks.
    code: |
      free_seats = [2, 5, 9]
      allowed = [
          str(seat) for seat in free_seats
      ]
      for text in ["5", "4", "-1", "two"]:
          print(text, text in allowed)
    expectedOutput: |
      5 True
      4 False
      -1 False
      two False

  - id: read-move
    kind: exercise
    title: Read the player's move
    basedOn: choose-move
    body: |
      Keep asking until the player types the number of a free square.
      Then return its **index**, so typing `5` returns `4`. After any
      other answer, print:

      ```output
      Pick a free square
      ```
    starterCode: |
      def read_move(board):
          """Return the index for X."""
          allowed = [
              str(index + 1)
              for index in list_free(board)
          ]
          # Ask until the text is allowed.
    solution: |
      def read_move(board):
          """Return the index for X."""
          allowed = [
              str(index + 1)
              for index in list_free(board)
          ]
          while True:
              text = input("Square: ").strip()
              if text in allowed:
                  return int(text) - 1
              print("Pick a free square")
    incorrectSolutions:
      - |
        def read_move(board):
            allowed = [str(i + 1) for i in list_free(board)]
            while True:
                text = input()
                if text in allowed:
                    return int(text)
                print("Pick a free square")
    tests:
      - { stdin: '5', testCode: 'print(read_move(["."] * 9))', expectedStdout: '4' }
      - stdin: "1\n9"
        testCode: print(read_move(list("X...O....")))
        expectedStdout: "Pick a free square\n8"
      - stdin: "0\ntop\n1"
        testCode: print(read_move(["."] * 9))
        expectedStdout: "Pick a free square\nPick a free square\n0"
        hidden: true
    hints:
      - Check the answer while it is still text, and convert it only once it is safe.
      - Use `while True:`. An index is one less than the number on the board.
      - 'Under `if text in allowed:`, write `return int(text) - 1`.'

  - id: when-to-check
    kind: quiz
    title: Spot the error
    body: In this tic-tac-toe loop, `choose_move` ends by calling `random.choice` on the free squares. What happens when X fills the last square for a draw?
    code: |
      while get_result(board) is None:
          index = read_move(board)
          board = add_mark(board, index, "X")
          index = choose_move(board)
          board = add_mark(board, index, "O")
    choices:
      - It crashes, as O has no square to pick
      - The loop ends as soon as the X is added
      - O is placed on top of the last X
    correctIndex: 0
    explanation: '`random.choice` raises `IndexError` on an empty list. A game can end after either move, so check between them too.'
    choiceExplanations:
      - ''
      - A `while` condition is tested only at the top of each pass.
      - '`choose_move` only ever considers free squares.'

  - id: whole-game
    kind: exercise
    title: Play a match
    basedOn: read-move
    snippetTitle: Tic-tac-toe
    body: |
      Finish the loop. Get the player's move from `read_move` and add an
      `"X"`. Then, **only if there is no result yet**, add an `"O"` where
      `choose_move` says. The printing is already done.

      If you play 1, 2 and 4, the game ends with:

      ```output
      X|X|O
      X|O|6
      O|8|9
      O wins
      ```

      > It can be beaten. It blocks one threat a turn, so make two at once.
    starterCode: |
      def main():
          board = ["."] * 9
          while get_result(board) is None:
              print_board(board)
              # Play X, then perhaps O.
          print_board(board)
          print(get_result(board))

      main()
    solution: |
      def main():
          board = ["."] * 9
          while get_result(board) is None:
              print_board(board)
              index = read_move(board)
              board = add_mark(board, index, "X")
              if get_result(board) is None:
                  index = choose_move(board)
                  board = add_mark(board, index, "O")
          print_board(board)
          print(get_result(board))

      main()
    incorrectSolutions:
      - |
        board = ["."] * 9
        while get_result(board) is None:
            print_board(board)
            board = add_mark(board, read_move(board), "X")
            board = add_mark(board, choose_move(board), "O")
        print_board(board)
        print(get_result(board))
    tests:
      - stdin: "1\n2\n4"
        expectedStdout: "1|2|3\n4|5|6\n7|8|9\n\
          X|2|3\n4|O|6\n7|8|9\n\
          X|X|O\n4|O|6\n7|8|9\n\
          X|X|O\nX|O|6\nO|8|9\nO wins"
      - stdin: "1\n8\n7\n9"
        setupCode: &seed import random; random.seed(1)
        expectedStdout: "1|2|3\n4|5|6\n7|8|9\n\
          X|2|3\n4|O|6\n7|8|9\n\
          X|2|O\n4|O|6\n7|X|9\n\
          X|2|O\nO|O|6\nX|X|9\n\
          X|2|O\nO|O|6\nX|X|X\nX wins"
      - stdin: "1\n2\n7\n6\n9"
        setupCode: *seed
        expectedStdout: "1|2|3\n4|5|6\n7|8|9\n\
          X|2|3\n4|O|6\n7|8|9\n\
          X|X|O\n4|O|6\n7|8|9\n\
          X|X|O\nO|O|6\nX|8|9\n\
          X|X|O\nO|O|X\nX|O|9\n\
          X|X|O\nO|O|X\nX|O|X\nDraw"
        hidden: true
    hints:
      - Each move has two steps. Get an index, then put a mark there.
      - '`add_mark` returns a new board, so assign its result back to `board`.'
      - 'After `board = add_mark(board, read_move(board), "X")`, do the same for O under `if get_result(board) is None:`.'

cards:
  - id: zero-or-none
    stepId: index-zero
    front: A search returns an index, or `None` if it finds nothing. Why is `if index:` a bug?
    back: Index 0 is falsy, so a match in first position looks like no match. Write `if index is not None:`.
  - id: heuristic
    stepId: strategy
    front: What is a **heuristic**?
    back: A rule of thumb that usually gives a good answer, without promising the best one.
