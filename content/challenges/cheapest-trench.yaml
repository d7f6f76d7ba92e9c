id: cheapest-trench
title: Dig the cheapest trench
track: interview
topic: Dynamic programming
difficulty: medium
lessonIds: [slicing-lists, grids, dynamic-programming]
body: |
  A cable must cross a `field` from its top row to its bottom row. The
  field is a list of equally long rows, with at least one square. Each
  number is the whole cost of digging that square.

  Start anywhere in the top row. Each step goes down one row: straight,
  one column left or one column right, staying inside the field. Return
  the lowest total cost.

  `[[4, 1, 6], [2, 9, 3], [8, 7, 1]]` gives `5`, through 1, 3 and 1.

  The field can be 60 by 60, so trying every route is too slow.
starterCode: |
  def find_trench_cost(field):
solution: |
  def find_trench_cost(field):
      totals = field[0]
      for row in field[1:]:
          next_totals = []
          for column, cost in enumerate(row):
              left = max(column - 1, 0)
              above = min(totals[left:column + 2])
              next_totals.append(above + cost)
          totals = next_totals
      return min(totals)
slowSolution: |
  def find_trench_cost(field):
      def dig_from(y, x):
          if not 0 <= x < len(field[0]):
              return float("inf")
          if y == len(field):
              return 0
          rest = [dig_from(y + 1, x + dx) for dx in (-1, 0, 1)]
          return field[y][x] + min(rest)

      return min(dig_from(0, x) for x in range(len(field[0])))
incorrectSolutions:
  - |
    def find_trench_cost(field):
        return sum(min(row) for row in field)
tests:
  - testCode: |
      field = [
          [4, 1, 6], [2, 9, 3], [8, 7, 1],
      ]
      print(find_trench_cost(field))
    expectedStdout: '5'
  - testCode: |
      field = [[1, 8, 9], [9, 9, 1]]
      print(find_trench_cost(field))
    expectedStdout: '9'
  - testCode: print(find_trench_cost([[7, 3, 5]]))
    expectedStdout: '3'
  - testCode: print(find_trench_cost([[2], [4], [6]]))
    expectedStdout: '12'
    hidden: true
  - testCode: |
      field = [[9, 8, 1], [1, 9, 9]]
      print(find_trench_cost(field))
    expectedStdout: '9'
    hidden: true
  - testCode: |
      field = [
          [1, 9, 9, 2], [9, 9, 2, 9],
          [9, 2, 9, 9], [2, 9, 9, 9],
      ]
      print(find_trench_cost(field))
    expectedStdout: '8'
    hidden: true
  - testCode: |
      field = [[5] * 60 for _ in range(60)]
      for n in range(60):
          field[n][n] = 2
      print(find_trench_cost(field))
    expectedStdout: '120'
    timeoutExplanation: The number of routes nearly triples with every row. Store the cheapest cost of reaching each square, one row at a time.
hints:
  - To go on from a square, you do not need to know how you got there, only the cheapest cost of doing so.
  - Keep a list of those costs for one row, starting with the top row, and use it to build the list for the next.
  - A square's total is its cost plus `min(totals[left:column + 2])`, where `left = max(column - 1, 0)`.
discussion:
  approach: A square can be reached from at most three squares above it, so its best total is its own cost plus the least of theirs. Countless routes collapse into one number for each square, and only the previous row needs to be kept.
  cost: Each square is handled once, so twice the squares take twice the time, written O(n). A 60 by 60 field takes 3,600 steps.
  alternative: |
    Put an infinite cost at each end of the row, and the edges need no
    special care. `zip` then lines up each square with the three above it.

    ```python
    from math import inf

    def find_trench_cost(field):
        totals = [0] * len(field[0])
        for row in field:
            padded = [inf, *totals, inf]
            totals = [
                cost + min(above)
                for cost, *above in zip(
                    row, padded, totals, padded[2:]
                )
            ]
        return min(totals)
    ```
