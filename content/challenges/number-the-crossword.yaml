id: number-the-crossword
title: Number the crossword
track: everyday
topic: Games
difficulty: hard
lessonIds: [while-loops, splitting-up-a-program, grids]
body: |
  `grid` is a list of strings of equal length: `.` is a white square and
  `#` is black. An answer is an unbroken run of two or more white
  squares, across or down, between black squares or edges.

  Reading row by row, each square that starts an answer takes the next
  number, from 1. Return a label for every answer with its length, in
  number order, across before down when they share a number. No answers
  give an empty list.

  `["...", ".#."]` gives `["1 across (3)", "1 down (2)", "2 down (2)"]`.
starterCode: |
  def list_clues(grid):
solution: |
  STEPS = [("across", 0, 1),
           ("down", 1, 0)]

  def list_clues(grid):
      white = set()
      for y, row in enumerate(grid):
          for x, square in enumerate(row):
              if square == ".":
                  white.add((y, x))
      clues = []
      number = 1
      for y, x in sorted(white):
          clue_count = len(clues)
          for name, dy, dx in STEPS:
              if (y - dy, x - dx) in white:
                  continue
              size = 1
              while (y + dy * size,
                     x + dx * size) in white:
                  size += 1
              if size >= 2:
                  clues.append(
                      f"{number} {name} ({size})")
          if len(clues) > clue_count:
              number += 1
      return clues
incorrectSolutions:
  - |
    STEPS = [("across", 0, 1),
             ("down", 1, 0)]

    def list_clues(grid):
        white = set()
        for y, row in enumerate(grid):
            for x, square in enumerate(row):
                if square == ".":
                    white.add((y, x))
        clues = []
        number = 1
        for y, x in sorted(white):
            clue_count = len(clues)
            for name, dy, dx in STEPS:
                if (y - dy, x - dx) in white:
                    continue
                size = 1
                while (y + dy * size,
                       x + dx * size) in white:
                    size += 1
                if size >= 1:
                    clues.append(
                        f"{number} {name} ({size})")
            if len(clues) > clue_count:
                number += 1
        return clues
tests:
  - testCode: print(list(list_clues(["...", ".#."])))
    expectedStdout: '[''1 across (3)'', ''1 down (2)'', ''2 down (2)'']'
  - testCode: print(list(list_clues(["..#.#...."])))
    expectedStdout: '[''1 across (2)'', ''2 across (4)'']'
  - testCode: print(list(list_clues([".#", "#."])))
    expectedStdout: '[]'
  - testCode: |
      result = list_clues(
          ["#..", "...", "..#"])
      print(list(result))
    expectedStdout: '[''1 across (2)'', ''1 down (3)'', ''2 down (2)'', ''3 across (3)'', ''3 down (2)'', ''4 across (2)'']'
    hidden: true
  - testCode: print(list(list_clues([])))
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      result = list_clues(
          [".", ".", "#", ".", "."])
      print(list(result))
    expectedStdout: '[''1 down (2)'', ''2 down (2)'']'
    hidden: true
hints:
  - A square starts an answer when the square before it is not white and the one after it is.
  - Put the white squares in a set of `(y, x)` pairs. Describe each direction as a step, `(0, 1)` or `(1, 0)`, so that one piece of code handles both.
  - Skip a direction if `(y - dy, x - dx) in white`. Otherwise step forwards to measure it. Raise the number once for each square that started something.
discussion:
  approach: 'With a set of white squares, a black square and the edge of the grid look the same: neither is in the set. That removes every boundary check, and the risk of index -1 wrapping round.'
  cost: Each square is measured at most once in each direction. Sorting them into reading order adds a little more.
  alternative: |
    Find the runs in each row and column with a regular expression, then
    number their starting squares.

    ```python
    import re

    def find_runs(lines):
        for i, line in enumerate(lines):
            text = "".join(line)
            for m in re.finditer(r"\.\.+", text):
                yield i, m.start(), len(m[0])

    def list_clues(grid):
        runs = [(y, x, "across", n)
                for y, x, n in find_runs(grid)]
        for x, y, n in find_runs(zip(*grid)):
            runs.append((y, x, "down", n))
        numbers = {}
        for y, x, name, n in sorted(runs):
            number = numbers.setdefault(
                (y, x), len(numbers) + 1)
            yield f"{number} {name} ({n})"
    ```
