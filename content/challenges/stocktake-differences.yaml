id: stocktake-differences
title: The stocktake
track: work
topic: Reports
difficulty: easy
lessonIds: [unpacking, looping-over-items, counting-things]
body: |
  Write `compare_stock(recorded, counted)`. `recorded` maps each item to
  how many you should have. `counted` lists the `(item, count)` pairs
  found on the shelves, and an item can be on several shelves.

  Return a dictionary of each item's total count minus its recorded
  number. An item that is missing from either side has 0 there. Leave
  out items with no difference.

  `{"pens": 9, "tape": 2}` and `[("pens", 4), ("tape", 2), ("pens", 3)]`
  give `{"pens": -2}`.
starterCode: |
  def compare_stock(recorded, counted):
solution: |
  def compare_stock(recorded, counted):
      totals = {}
      for item, count in recorded.items():
          totals[item] = -count
      for item, count in counted:
          total = totals.get(item, 0)
          totals[item] = total + count

      differences = {}
      for item, total in totals.items():
          if total != 0:
              differences[item] = total
      return differences
incorrectSolutions:
  - |
    def compare_stock(recorded, counted):
        totals = {}
        for item, count in counted:
            start = -recorded.get(item, 0)
            total = totals.get(item, start)
            totals[item] = total + count
        differences = {}
        for item, total in totals.items():
            if total != 0:
                differences[item] = total
        return differences
tests:
  - testCode: |
      result = compare_stock(
          {"pens": 9, "tape": 2},
          [("pens", 4), ("tape", 2),
           ("pens", 3)],
      )
      for item in sorted(result):
          print(f"{item}: {result[item]:g}")
      print(len(result), "to check")
    expectedStdout: |
      pens: -2
      1 to check
  - testCode: |
      result = compare_stock(
          {"ink": 5},
          [("ink", 2), ("ink", 3)],
      )
      for item in sorted(result):
          print(f"{item}: {result[item]:g}")
      print(len(result), "to check")
    expectedStdout: |
      0 to check
  - testCode: |
      result = compare_stock(
          {"pads": 3, "glue": 1},
          [("pads", 4)],
      )
      for item in sorted(result):
          print(f"{item}: {result[item]:g}")
      print(len(result), "to check")
    expectedStdout: |
      glue: -1
      pads: 1
      2 to check
  - testCode: |
      result = compare_stock(
          {"ink": 0},
          [("clips", 6), ("clips", 6),
           ("pins", 0)],
      )
      for item in sorted(result):
          print(f"{item}: {result[item]:g}")
      print(len(result), "to check")
    expectedStdout: |
      clips: 12
      1 to check
    hidden: true
  - testCode: |
      result = compare_stock(
          {},
          [],
      )
      for item in sorted(result):
          print(f"{item}: {result[item]:g}")
      print(len(result), "to check")
    expectedStdout: |
      0 to check
    hidden: true
hints:
  - Keep one running total for each item. The records pull it down, and each shelf pushes it back up.
  - Start a dictionary with minus each recorded number. `get(item, 0)` copes with an item that was never recorded.
  - Add each shelf with `totals[item] = totals.get(item, 0) + count`. Afterwards, copy the totals that aren't 0 into a new dictionary.
discussion:
  approach: Both sides feed one dictionary, so an item that only one of them knows about can't be missed. Drop the zeros last, because a later shelf can still change a total.
  cost: 'One step for each record and each shelf count, so twice the entries take twice the time: O(n).'
  alternative: |
    A `Counter` starts every item at 0. Its `subtract()` method keeps
    negative results, which the `-` operator would drop.

    ```python
    from collections import Counter

    def compare_stock(recorded, counted):
        totals = Counter()
        for item, count in counted:
            totals[item] += count
        totals.subtract(recorded)
        return {
            item: total
            for item, total in totals.items()
            if total != 0
        }
    ```
