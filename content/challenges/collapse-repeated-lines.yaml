id: collapse-repeated-lines
title: Quieten a noisy log
track: work
topic: Logs
difficulty: easy
lessonIds: [f-strings, looping-with-enumerate]
body: |
  A stuck printer can write the same complaint hundreds of times. Write
  `collapse_log(lines)` to return a shorter list.

  Each line is a time such as `09:00`, a space and a message. When
  neighbouring lines have exactly the same message, keep only the first,
  and add the size of the run as shown. Leave other lines as they are.

  `["09:00 Jam", "09:01 Jam", "09:05 Ready"]` gives
  `["09:00 Jam (x2)", "09:05 Ready"]`.
starterCode: |
  def collapse_log(lines):
solution: |
  def collapse_log(lines):
      result = []
      first = ""
      count = 0
      for line in lines:
          if line[5:] == first[5:]:
              count += 1
              result[-1] = f"{first} (x{count})"
          else:
              first = line
              count = 1
              result.append(line)
      return result
incorrectSolutions:
  - |
    def collapse_log(lines):
        result = []
        first = ""
        count = 0
        for line in lines:
            if line[5:] == first[5:]:
                count += 1
                result[-1] = f"{line} (x{count})"
            else:
                first = line
                count = 1
                result.append(line)
        return result
tests:
  - testCode: |
      lines = collapse_log([
          "09:00 Jam", "09:01 Jam",
          "09:05 Ready",
      ])
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      09:00 Jam (x2)
      09:05 Ready
  - testCode: |
      lines = collapse_log([
          "10:00 Jam", "10:01 Ready",
          "10:02 Jam",
      ])
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      10:00 Jam
      10:01 Ready
      10:02 Jam
  - testCode: |
      lines = collapse_log([])
      print("\n".join(lines) or "(none)")
    expectedStdout: (none)
  - testCode: |
      lines = collapse_log([
          "08:58 On", "08:59 On",
          "09:00 No ink", "09:30 No ink",
          "11:15 No ink",
      ])
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      08:58 On (x2)
      09:00 No ink (x3)
    hidden: true
  - testCode: |
      lines = collapse_log([
          "12:00 No ink", "12:00 No paper",
          "12:01 no paper",
      ])
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      12:00 No ink
      12:00 No paper
      12:01 no paper
    hidden: true
hints:
  - Each line either continues the current run or starts a new one.
  - Remember the run's first line and its count. A slice gets you past the time.
  - 'When the message repeats, add 1 and rewrite the last entry: `result[-1] = f"{first} (x{count})"`.'
discussion:
  approach: Rewriting the last entry as the run grows means that the result is always up to date. If you wait for a run to end before adding it, it is easy to forget the final one.
  cost: 'Each line is compared once, so twice the lines take twice the time: O(n).'
  alternative: |
    `itertools.groupby()` gathers neighbouring items that have the same key.

    ```python
    from itertools import groupby

    def collapse_log(lines):
        runs = groupby(lines, lambda s: s[6:])
        for _, (first, *rest) in runs:
            if rest:
                first += f" (x{len(rest) + 1})"
            yield first
    ```
