id: break-even-stretch
title: The longest break-even
track: interview
topic: Hashing
difficulty: hard
lessonIds: [looping-with-enumerate, dictionaries, how-work-grows]
body: |
  `profits` lists what a market stall made each day, in whole pounds. A
  loss is negative. Return the length of the longest run of consecutive
  days that adds up to exactly zero, or `0` if there is none.

  For `[5, 2, -3, 1, 4]` the answer is `3`, because `2`, `-3` and `1`
  cancel out.

  The list can hold 60,000 days, so adding up from every possible first
  day is too slow.
starterCode: |
  def find_break_even(profits):
solution: |
  def find_break_even(profits):
      first_day = {0: 0}
      total = 0
      longest = 0
      for day, profit in enumerate(profits, 1):
          total += profit
          if total in first_day:
              length = day - first_day[total]
              longest = max(longest, length)
          else:
              first_day[total] = day
      return longest
slowSolution: |
  def find_break_even(profits):
      longest = 0
      for start in range(len(profits)):
          total = 0
          for end in range(start, len(profits)):
              total += profits[end]
              if total == 0:
                  longest = max(longest, end - start + 1)
      return longest
incorrectSolutions:
  - |
    def find_break_even(profits):
        first_day = {}
        total = 0
        longest = 0
        for day, profit in enumerate(profits, 1):
            total += profit
            if total in first_day:
                length = day - first_day[total]
                longest = max(longest, length)
            else:
                first_day[total] = day
        return longest
tests:
  - testCode: print(find_break_even([5, 2, -3, 1, 4]))
    expectedStdout: '3'
  - testCode: print(find_break_even([4, -4]))
    expectedStdout: '2'
  - testCode: print(find_break_even([1, 2, 3]))
    expectedStdout: '0'
  - testCode: print(find_break_even([]))
    expectedStdout: '0'
    hidden: true
  - testCode: print(find_break_even([7, 0, 7]))
    expectedStdout: '1'
    hidden: true
  - testCode: |
      profits = [9, 1, -1, 2, -2, 8, 3, -3]
      print(find_break_even(profits))
    expectedStdout: '4'
    hidden: true
  - testCode: print(find_break_even([-1, -2, 6, -3, 0]))
    expectedStdout: '5'
    hidden: true
  - testCode: |
      profits = [2] * 40_000 + [-1] * 20_000
      print(find_break_even(profits))
    expectedStdout: '30000'
    timeoutExplanation: 60,000 days contain nearly two billion runs. Keep one running total, and look up in a dictionary when you first saw it.
hints:
  - Think of the stall's bank balance. What is true of it before and after a run that adds up to zero?
  - Keep a running total, and a dictionary of the **first** day on which each total appeared.
  - 'Start with `first_day = {0: 0}` and number the days from 1. When a total comes back, the run is `day - first_day[total]` long.'
discussion:
  approach: A run adds up to zero exactly when the running total is the same at both its ends. These running totals are called **prefix sums**. Keeping only the first day of each gives the longest run, and the entry for day 0 catches a run that starts at the very beginning.
  cost: One pass, so twice the days take twice the time, written O(n). Trying every run is O(n²), where twice the days take four times as long.
  alternative: |
    `itertools.accumulate` makes the running totals. A dictionary
    comprehension keeps the last day of each, because later entries
    replace earlier ones.

    ```python
    from itertools import accumulate

    def find_break_even(profits):
        totals = accumulate(profits, initial=0)
        days = list(enumerate(totals))
        last = {total: day for day, total in days}
        return max(
            last[total] - day
            for day, total in days
        )
    ```
