id: seats-together
title: Seats together
track: everyday
topic: Lists
difficulty: medium
lessonIds: [min-max-abs, slicing-lists]
body: |
  In the list `row`, `0` is a free cinema seat and `1` is taken. Seats
  are numbered from 1.

  Find `size` free seats side by side, with the middle of the group as
  near as possible to the middle of the row. Return the group's first
  seat number, the lower one if two groups tie, or `None` if there is no
  room. `size` is at least 1.

  `[0, 0, 1, 0, 0, 0]` for `2` people gives `4`.
starterCode: |
  def find_seats(row, size):
solution: |
  def find_seats(row, size):
      ideal = (len(row) - size) / 2
      best = None
      best_gap = len(row)
      for start in range(len(row)):
          seats = row[start:start + size]
          gap = abs(start - ideal)
          if seats == [0] * size:
              if gap < best_gap:
                  best = start + 1
                  best_gap = gap
      return best
incorrectSolutions:
  - |
    def find_seats(row, size):
        ideal = (len(row) - size) / 2
        best = None
        best_gap = len(row)
        for start in range(len(row)):
            seats = row[start:start + size]
            gap = abs(start - ideal)
            if seats == [0] * size:
                if gap <= best_gap:
                    best = start + 1
                    best_gap = gap
        return best
tests:
  - testCode: print(find_seats([0, 0, 1, 0, 0, 0], 2))
    expectedStdout: '4'
  - testCode: print(find_seats([0, 0, 0, 0, 0], 2))
    expectedStdout: '2'
  - testCode: print(find_seats([0, 1, 0], 2))
    expectedStdout: None
  - testCode: print(find_seats([0, 0, 0], 3))
    expectedStdout: '1'
  - testCode: print(find_seats([], 1))
    expectedStdout: None
  - testCode: print(find_seats([0, 1, 0, 0], 1))
    expectedStdout: '3'
    hidden: true
  - testCode: print(find_seats([1, 1, 1, 0, 0], 2))
    expectedStdout: '4'
    hidden: true
  - testCode: print(find_seats([0] * 9, 3))
    expectedStdout: '4'
    hidden: true
hints:
  - Try every starting seat, and keep the best group so far.
  - A slice shows whether a group is free. A perfectly central group would start at index `(len(row) - size) / 2`.
  - Replace the best only when `abs(start - ideal)` is strictly smaller, and remember that the seat number is `start + 1`.
discussion:
  approach: Work out the ideal start once, and measure each free group against it. Searching from the left with a strict `<` settles ties without any extra code. `[0] * size` is a list of that many zeros, to compare with each slice.
  cost: Each start looks at up to `size` seats, so the work is the row's length times the group's size.
  alternative: |
    List the possible starts and let `min` choose. It returns the first of
    any that tie.

    ```python
    def find_seats(row, size):
        last = len(row) - size
        starts = [
            i + 1 for i in range(last + 1)
            if not any(row[i:i + size])]
        return min(
            starts, default=None,
            key=lambda n: abs(n - 1 - last / 2))
    ```
