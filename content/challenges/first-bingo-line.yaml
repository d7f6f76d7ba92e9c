id: first-bingo-line
title: The first bingo line
track: everyday
topic: Games
difficulty: medium
lessonIds: [sets, any-and-all, grids]
body: |
  A bingo `card` is a list of rows, all the same length. A `0` is a free
  square, already marked. Every row and column has at least one real
  number.

  `calls` lists the numbers in the order called, with no repeats. Return
  the number whose call first completes a whole row or column, or `None`
  if none does. Diagonals do not count.

  For the card `[[4, 9], [7, 2]]` and the calls `[4, 2, 5, 7, 9]`, the
  answer is `7`.
starterCode: |
  def find_winning_call(card, calls):
solution: |
  def find_winning_call(card, calls):
      lines = list(card)
      for index in range(len(card[0])):
          column = [row[index] for row in card]
          lines.append(column)
      marked = {0}
      for number in calls:
          marked.add(number)
          for line in lines:
              if all(n in marked for n in line):
                  return number
      return None
incorrectSolutions:
  - |
    def find_winning_call(card, calls):
        lines = list(card)
        for index in range(len(card)):
            column = [row[index] for row in card]
            lines.append(column)
        marked = {0}
        for number in calls:
            marked.add(number)
            for line in lines:
                if all(n in marked for n in line):
                    return number
        return None
tests:
  - testCode: |
      print(find_winning_call(
          [[4, 9], [7, 2]],
          [4, 2, 5, 7, 9]))
    expectedStdout: '7'
  - testCode: |
      print(find_winning_call(
          [[1, 0, 3], [4, 5, 6]],
          [3, 1, 5]))
    expectedStdout: '1'
  - testCode: |
      print(find_winning_call(
          [[4, 9], [7, 2]], [9, 7]))
    expectedStdout: None
  - testCode: |
      print(find_winning_call(
          [[1, 2, 0], [4, 5, 6]],
          [1, 6, 4]))
    expectedStdout: '6'
    hidden: true
  - testCode: print(find_winning_call([[8]], []))
    expectedStdout: None
    hidden: true
hints:
  - Rows and columns are both just lines. Collect them in one list before the calls start.
  - Keep the marked numbers in a set that starts with 0. Column `i` is `[row[i] for row in card]`.
  - After each call, return it if `all(n in marked for n in line)` for any line.
discussion:
  approach: One list of lines lets a single check serve both directions. Treating 0 as already called means that free squares need no code of their own.
  cost: Each call may check the whole card, so the work is the number of calls times the number of squares.
  alternative: |
    A line is complete at its latest call, and the game ends with the
    earliest such line.

    ```python
    def find_winning_call(card, calls):
        order = [0, *calls]
        finishes = [
            max(map(order.index, line))
            for line in [*card, *zip(*card)]
            if set(line) <= set(order)]
        if finishes:
            return order[min(finishes)]
    ```
