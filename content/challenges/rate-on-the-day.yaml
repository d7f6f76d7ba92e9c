id: rate-on-the-day
title: The rate on the day
track: interview
topic: Binary search
difficulty: easy
lessonIds: [while-loops, unpacking, binary-search]
body: |
  `changes` records a supplier's prices as `(day, rate)` tuples, sorted
  by day, with no day twice. A rate applies from its own day until the
  next change.

  Return the rate that applied on `day`, or `None` if no rate had been
  set by then.

  With `[(1, 30), (10, 34), (25, 31)]`, the rate on day `12` is `34`.

  An audit calls your function 10,000 times on 100,000 changes, so
  reading through the list each time is too slow.
starterCode: |
  def find_rate(changes, day):
solution: |
  def find_rate(changes, day):
      found = None
      low = 0
      high = len(changes) - 1
      while low <= high:
          middle = (low + high) // 2
          start, rate = changes[middle]
          if start <= day:
              found = rate
              low = middle + 1
          else:
              high = middle - 1
      return found
slowSolution: |
  def find_rate(changes, day):
      found = None
      for start, rate in changes:
          if start <= day:
              found = rate
      return found
incorrectSolutions:
  - |
    def find_rate(changes, day):
        found = None
        low = 0
        high = len(changes) - 1
        while low <= high:
            middle = (low + high) // 2
            start, rate = changes[middle]
            if start < day:
                found = rate
                low = middle + 1
            else:
                high = middle - 1
        return found
tests:
  - testCode: |
      changes = [
          (1, 30), (10, 34), (25, 31),
      ]
      print(find_rate(changes, 12))
    expectedStdout: '34'
  - testCode: |
      changes = [
          (1, 30), (10, 34), (25, 31),
      ]
      print(find_rate(changes, 25))
    expectedStdout: '31'
  - testCode: print(find_rate([(5, 18)], 4))
    expectedStdout: None
  - testCode: print(find_rate([], 3))
    expectedStdout: None
    hidden: true
  - testCode: |
      changes = [
          (2, 7), (4, 9), (6, 8), (8, 5),
      ]
      print(find_rate(changes, 99))
    expectedStdout: '5'
    hidden: true
  - testCode: |
      changes = [
          (2, 7), (4, 9), (6, 8), (8, 5),
      ]
      print(find_rate(changes, 2))
    expectedStdout: '7'
    hidden: true
  - testCode: print(find_rate([(3, 6), (9, 0)], 9))
    expectedStdout: '0'
    hidden: true
  - testCode: print(find_rate([(5, 18)], 5))
    expectedStdout: '18'
    hidden: true
  - testCode: |
      days = range(0, 200_000, 2)
      changes = list(zip(days, range(100_000)))
      total = 0
      for day in range(1, 200_000, 20):
          total += find_rate(changes, day)
      print(total)
    expectedStdout: '499950000'
    timeoutExplanation: 10,000 trips through 100,000 changes take up to a billion steps. The list is sorted, so each look at the middle can rule out half of it.
hints:
  - You want the last change whose day is not after `day`. Start by looking in the middle of the list.
  - Keep indexes `low` and `high`, and a variable for the best rate found so far.
  - If the middle change has `start <= day`, remember its rate and set `low = middle + 1`. Otherwise set `high = middle - 1`.
discussion:
  approach: This is a **binary search** for something that may not be in the list. A change on or before the day could be the answer, so note it and look for a later one. A change after the day rules out everything from there on.
  cost: Each step halves what is left, so 100,000 changes take about 17 steps, and twice as many take one more. That is written O(log n).
  alternative: |
    `bisect_right` does the same search, and returns how many changes are
    on or before the day.

    ```python
    from bisect import bisect_right
    from operator import itemgetter

    def find_rate(changes, day):
        count = bisect_right(
            changes, day, key=itemgetter(0)
        )
        if count == 0:
            return None
        return changes[count - 1][1]
    ```
