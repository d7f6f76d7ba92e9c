id: missing-stickers
title: Missing stickers
track: everyday
topic: Lists
difficulty: medium
lessonIds: [split-and-join, sets]
body: |
  An album has stickers numbered 1 to `total`. `owned` lists yours, in
  any order and with repeats. Return a short note of those you still
  need, to send to other collectors.

  List them in rising order, separated by a comma and a space. Write
  three or more in a row as a range, but keep two in a row separate. If
  you need none, return `Complete`.

  Owning `[4, 7, 4]` of `8` gives `"1-3, 5, 6, 8"`.
starterCode: |
  def list_missing(owned, total):
solution: |
  def list_missing(owned, total):
      owned = set(owned)
      runs = []
      for number in range(1, total + 1):
          if number in owned:
              continue
          if runs and runs[-1][-1] == number - 1:
              runs[-1].append(number)
          else:
              runs.append([number])
      parts = []
      for run in runs:
          if len(run) >= 3:
              parts.append(f"{run[0]}-{run[-1]}")
          else:
              for number in run:
                  parts.append(str(number))
      return ", ".join(parts) or "Complete"
incorrectSolutions:
  - |
    def list_missing(owned, total):
        owned = set(owned)
        runs = []
        for number in range(1, total + 1):
            if number in owned:
                continue
            if runs and runs[-1][-1] == number - 1:
                runs[-1].append(number)
            else:
                runs.append([number])
        parts = []
        for run in runs:
            if len(run) >= 2:
                parts.append(f"{run[0]}-{run[-1]}")
            else:
                for number in run:
                    parts.append(str(number))
        return ", ".join(parts) or "Complete"
tests:
  - testCode: print(list_missing([4, 7, 4], 8))
    expectedStdout: '1-3, 5, 6, 8'
  - testCode: print(list_missing([3, 1, 2], 3))
    expectedStdout: Complete
  - testCode: print(list_missing([], 40))
    expectedStdout: '1-40'
  - testCode: print(list_missing([9, 2, 4, 13], 14))
    expectedStdout: '1, 3, 5-8, 10-12, 14'
    hidden: true
  - testCode: print(list_missing([1], 2))
    expectedStdout: '2'
    hidden: true
hints:
  - First gather the missing numbers into runs. Then decide how to write each run.
  - Keep a list of lists. A missing number joins the last run if it follows on, and otherwise starts a new one.
  - Extend the last run when `runs and runs[-1][-1] == number - 1`.
discussion:
  approach: 'Two simple passes beat one tangled one: the first groups, and the second formats. Each run is in the list from the moment that it starts, so the final run cannot be forgotten.'
  cost: Each sticker needs one quick look in a set, so the time grows with the size of the album.
  alternative: |
    The runs are the gaps between the stickers that you own. Pretend that
    you own one just beyond each end.

    ```python
    def list_missing(owned, total):
        edges = sorted({0, total + 1, *owned})
        parts = []
        for a, b in zip(edges, edges[1:]):
            gap = range(a + 1, b)
            if len(gap) >= 3:
                parts.append(f"{a + 1}-{b - 1}")
            else:
                parts.extend(map(str, gap))
        return ", ".join(parts) or "Complete"
    ```
