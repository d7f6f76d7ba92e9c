id: step-goal-streak
title: Your best streak
track: everyday
topic: Lists
difficulty: easy
lessonIds: [totals-and-counters, return-values, lists]
body: |
  The list `steps` holds your step count for each day, in order. Return
  the greatest number of days in a row on which you reached `goal` or
  more. If you never did, or the list is empty, return `0`.

  `[9000, 200, 8000, 8500]` with a goal of `8000` gives `2`.
starterCode: |
  def find_streak(steps, goal):
solution: |
  def find_streak(steps, goal):
      best = 0
      current = 0
      for count in steps:
          if count >= goal:
              current += 1
              best = max(best, current)
          else:
              current = 0
      return best
incorrectSolutions:
  - |
    def find_streak(steps, goal):
        best = 0
        current = 0
        for count in steps:
            if count >= goal:
                current += 1
                best = max(best, current)
            else:
                current = 0
        return current
tests:
  - testCode: |
      print(find_streak(
          [9000, 200, 8000, 8500], 8000))
    expectedStdout: '2'
  - testCode: |
      print(find_streak(
          [70, 60, 90, 10, 80], 50))
    expectedStdout: '3'
  - testCode: print(find_streak([400, 999], 1000))
    expectedStdout: '0'
  - testCode: print(find_streak([], 5000))
    expectedStdout: '0'
    hidden: true
  - testCode: print(find_streak([500], 500))
    expectedStdout: '1'
    hidden: true
hints:
  - 'Keep two counts: the streak that you are on, and the best so far.'
  - Add one on a good day, and go back to zero on a bad one.
  - Straight after `current += 1`, use `best = max(best, current)`.
discussion:
  approach: Updating the best on every good day means that a streak still running at the end of the list is counted. Updating it only when a streak breaks would miss that one.
  cost: Each day is read once. Twice the days take twice the time, written O(n).
  alternative: |
    `groupby` splits a list into runs of neighbours that give the same
    answer to a question.

    ```python
    from itertools import groupby

    def find_streak(steps, goal):
        days = (n >= goal for n in steps)
        return max(
            (sum(run) for _, run in groupby(days)),
            default=0)
    ```
