id: tumbling-gems
title: Tumbling gems
track: everyday
topic: Games
difficulty: hard
lessonIds: [while-loops, sets, grids]
body: |
  `rows` is a puzzle board: one or more strings of equal length, top row
  first. Letters are gems and `.` is empty. No gem starts above an empty
  square.

  Every line of three or more equal gems, across or down, vanishes at
  the same moment. Then the other gems fall straight down. This repeats
  until nothing vanishes. No new gems arrive.

  Return the final rows as strings.

  `["B..", "AAA", "CBB"]` becomes `["...", "B..", "CBB"]`.
starterCode: |
  def clear_gems(rows):
solution: |
  def find_matches(columns):
      gems = {}
      for x, column in enumerate(columns):
          for y, gem in enumerate(column):
              if gem != ".":
                  gems[x, y] = gem
      matches = set()
      for (x, y), gem in gems.items():
          for dx, dy in [(1, 0), (0, 1)]:
              line = {(x + dx * n, y + dy * n)
                      for n in range(3)}
              if all(gems.get(cell) == gem
                     for cell in line):
                  matches |= line
      return matches

  def flip_grid(lines):
      return [
          "".join(line[i] for line in lines)
          for i in range(len(lines[0]))
      ]

  def clear_gems(rows):
      columns = flip_grid(rows)
      while True:
          matches = find_matches(columns)
          if not matches:
              return flip_grid(columns)
          for x, column in enumerate(columns):
              kept = ""
              for y, gem in enumerate(column):
                  if (x, y) not in matches:
                      kept += gem
              gap = len(column) - len(kept)
              columns[x] = "." * gap + kept
incorrectSolutions:
  - |
    def find_matches(columns):
        gems = {}
        for x, column in enumerate(columns):
            for y, gem in enumerate(column):
                if gem != ".":
                    gems[x, y] = gem
        matches = set()
        for (x, y), gem in gems.items():
            for dx, dy in [(1, 0), (0, 1)]:
                line = {(x + dx * n, y + dy * n)
                        for n in range(3)}
                if all(gems.get(cell) == gem
                       for cell in line):
                    return line
        return matches

    def flip_grid(lines):
        return [
            "".join(line[i] for line in lines)
            for i in range(len(lines[0]))
        ]

    def clear_gems(rows):
        columns = flip_grid(rows)
        while True:
            matches = find_matches(columns)
            if not matches:
                return flip_grid(columns)
            for x, column in enumerate(columns):
                kept = ""
                for y, gem in enumerate(column):
                    if (x, y) not in matches:
                        kept += gem
                gap = len(column) - len(kept)
                columns[x] = "." * gap + kept
tests:
  - testCode: |
      result = clear_gems(
          ["B..", "AAA", "CBB"])
      print(list(result))
    expectedStdout: '[''...'', ''B..'', ''CBB'']'
  - testCode: |
      result = clear_gems(
          ["B..", "A..", "A.C", "ABB"])
      print(list(result))
    expectedStdout: '[''...'', ''...'', ''...'', ''..C'']'
  - testCode: |
      result = clear_gems(
          ["BAC", "AAA", "DAE"])
      print(list(result))
    expectedStdout: '[''...'', ''B.C'', ''D.E'']'
  - testCode: print(list(clear_gems(["AABA"])))
    expectedStdout: '[''AABA'']'
  - testCode: print(list(clear_gems(["CAAAAB"])))
    expectedStdout: '[''C....B'']'
    hidden: true
  - testCode: print(list(clear_gems(["...", "..."])))
    expectedStdout: '[''...'', ''...'']'
    hidden: true
  - testCode: |
      result = clear_gems(
          ["ABA", "BAB", "ABA"])
      print(list(result))
    expectedStdout: '[''ABA'', ''BAB'', ''ABA'']'
    hidden: true
hints:
  - Find every matching square before you remove any, because one gem can be in two lines.
  - Collect the squares in a set. A longer line is just overlapping threes. Falling is easiest if you store the board as columns.
  - Rebuild each column from the characters that are not in the set, then pad its top with `"." * gap`. Repeat until the set is empty.
discussion:
  approach: 'Each round has two phases: look, then change. Keeping them apart is what makes everything vanish at the same moment. Stored as columns, falling is only filtering and padding. `matches |= line` adds a whole set of squares to `matches`.'
  cost: Each round reads the whole board, and every round but the last removes at least three gems.
  alternative: |
    A regular expression can find runs in rows and columns alike. Mark
    them in a set, then let `rjust` do the falling.

    ```python
    import re

    def flip_grid(lines):
        return ["".join(c) for c in zip(*lines)]

    def find_runs(lines):
        return {
            (i, j)
            for i, line in enumerate(lines)
            for m in re.finditer(r"(\w)\1\1+", line)
            for j in range(*m.span())}

    def clear_gems(rows):
        columns = flip_grid(rows)
        gone = find_runs(columns) | {
            (x, y) for y, x in find_runs(rows)}
        if not gone:
            return tuple(rows)
        return clear_gems(flip_grid([
            "".join(
                gem for y, gem in enumerate(column)
                if (x, y) not in gone
            ).rjust(len(rows), ".")
            for x, column in enumerate(columns)]))
    ```
