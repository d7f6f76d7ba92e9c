id: lines-around-an-error
title: What happened around the error?
track: work
topic: Logs
difficulty: medium
lessonIds: [looping-with-enumerate, sets]
body: |
  An error makes more sense with the lines next to it. Write
  `find_context(lines, size)`.

  Return a list of every line that contains `ERROR`, in capitals, together
  with up to `size` lines before and after it. Keep the original order.
  Where two of these stretches overlap, don't repeat the shared lines.

  Put `"--"` between two kept lines if anything was left out between them.

  `["a", "ERROR 1", "b", "c", "d", "ERROR 2"]` with a size of 1 gives
  `["a", "ERROR 1", "b", "--", "d", "ERROR 2"]`.
starterCode: |
  def find_context(lines, size):
solution: |
  def find_context(lines, size):
      indexes = set()
      for index, line in enumerate(lines):
          if "ERROR" in line:
              for step in range(-size, size + 1):
                  indexes.add(index + step)
      result = []
      for index, line in enumerate(lines):
          if index not in indexes:
              continue
          if result and index - 1 not in indexes:
              result.append("--")
          result.append(line)
      return result
incorrectSolutions:
  - |
    def find_context(lines, size):
        indexes = set()
        for index, line in enumerate(lines):
            if "ERROR" in line:
                for step in range(-size, size + 1):
                    indexes.add(index + step)
        result = []
        for index, line in enumerate(lines):
            if index not in indexes:
                continue
            if index - 1 not in indexes:
                result.append("--")
            result.append(line)
        return result
tests:
  - testCode: |
      lines = find_context(
          [
              "a", "ERROR 1", "b", "c", "d",
              "ERROR 2",
          ],
          1,
      )
      print(list(lines))
    expectedStdout: '[''a'', ''ERROR 1'', ''b'', ''--'', ''d'', ''ERROR 2'']'
  - testCode: |
      lines = find_context(
          ["ERROR", "ok", "ERROR", "ok"],
          2,
      )
      print(list(lines))
    expectedStdout: '[''ERROR'', ''ok'', ''ERROR'', ''ok'']'
  - testCode: |
      lines = find_context(
          ["ok", "no errors"],
          3,
      )
      print(list(lines))
    expectedStdout: '[]'
  - testCode: |
      lines = find_context(
          ["a", "db ERROR", "b", "ERROR"],
          0,
      )
      print(list(lines))
    expectedStdout: '[''db ERROR'', ''--'', ''ERROR'']'
    hidden: true
  - testCode: |
      lines = find_context(
          [
              "ERROR", "a", "b", "ERROR",
              "c", "d",
          ],
          1,
      )
      print(list(lines))
    expectedStdout: '[''ERROR'', ''a'', ''b'', ''ERROR'', ''c'']'
    hidden: true
  - testCode: |
      lines = find_context(
          [
              "a", "b", "c", "ERROR", "d",
              "e", "f",
          ],
          2,
      )
      print(list(lines))
    expectedStdout: '[''b'', ''c'', ''ERROR'', ''d'', ''e'']'
    hidden: true
hints:
  - First decide which positions to keep. Then build the result in a second loop.
  - A set of indexes takes care of overlaps. A set of the lines themselves wouldn't, as two lines can be identical.
  - Before adding a kept line, add `"--"` when `result and index - 1 not in indexes`.
discussion:
  approach: Marking positions and then collecting them keeps each loop simple. Positions beyond either end do no harm, because the second loop visits only real lines. The terminal command `grep -C` does this job.
  cost: Two passes through the log, plus a few steps for each error.
  alternative: |
    You can do it in one pass by remembering where the last stretch ended.

    ```python
    def find_context(lines, size):
        end = 0
        for index, line in enumerate(lines):
            if "ERROR" in line:
                start = max(index - size, end)
                if 0 < end < start:
                    yield "--"
                end = index + size + 1
                yield from lines[start:end]
    ```
