id: gentlest-walking-plan
title: The gentlest walking plan
track: interview
topic: Binary search
difficulty: hard
lessonIds: [splitting-up-a-program, searching-and-summing, binary-search]
body: |
  A long footpath is divided into `stages`, a list of one or more
  positive whole distances. You walk them in order, and can stop for the
  night only at the end of a stage.

  You have at most `days` days, at least 1, and want your longest day to
  be as short as possible. Return the distance of that longest day.

  For `[8, 5, 9, 4, 7]` in `3` days the answer is `13`: walk 8 and 5,
  then 9 and 4, then 7.

  There can be 5,000 stages, with distances in the millions.
starterCode: |
  def plan_walk(stages, days):
solution: |
  def count_days(stages, limit):
      day_count = 1
      distance = 0
      for stage in stages:
          if distance + stage > limit:
              day_count += 1
              distance = 0
          distance += stage
      return day_count

  def plan_walk(stages, days):
      low = max(stages)
      high = sum(stages)
      while low < high:
          limit = (low + high) // 2
          if count_days(stages, limit) <= days:
              high = limit
          else:
              low = limit + 1
      return low
slowSolution: |
  def plan_walk(stages, days):
      limit = max(stages)
      while True:
          day_count, distance = 1, 0
          for stage in stages:
              if distance + stage > limit:
                  day_count += 1
                  distance = 0
              distance += stage
          if day_count <= days:
              return limit
          limit += 1
incorrectSolutions:
  - |
    def count_days(stages, limit):
        day_count = 1
        distance = 0
        for stage in stages:
            if distance + stage > limit:
                day_count += 1
                distance = 0
            distance += stage
        return day_count

    def plan_walk(stages, days):
        low = 1
        high = sum(stages)
        while low < high:
            limit = (low + high) // 2
            if count_days(stages, limit) <= days:
                high = limit
            else:
                low = limit + 1
        return low
tests:
  - testCode: print(plan_walk([8, 5, 9, 4, 7], 3))
    expectedStdout: '13'
  - testCode: print(plan_walk([6, 2, 4], 1))
    expectedStdout: '12'
  - testCode: print(plan_walk([3, 20, 3], 5))
    expectedStdout: '20'
  - testCode: print(plan_walk([11], 2))
    expectedStdout: '11'
    hidden: true
  - testCode: print(plan_walk([5, 5, 5, 5, 5], 2))
    expectedStdout: '15'
    hidden: true
  - testCode: print(plan_walk([1, 1, 1, 1, 1, 1], 3))
    expectedStdout: '2'
    hidden: true
  - testCode: print(plan_walk([9, 1, 1, 8, 2, 6, 3], 3))
    expectedStdout: '11'
    hidden: true
  - testCode: print(plan_walk([1, 1, 1, 1, 1], 2))
    expectedStdout: '3'
    hidden: true
  - testCode: |
      stages = [3_000_000, 1_000_000] * 2_500
      print(plan_walk(stages, 7))
    expectedStdout: '1431000000'
    timeoutExplanation: There are far too many plans, or daily limits, to try one by one. Check one limit in the middle, and rule out half of the rest.
hints:
  - Turn the question round. If you refuse to walk more than some limit in a day, how many days do you need?
  - A higher limit never needs more days, so binary search the limits from `max(stages)` to `sum(stages)`.
  - To count the days, start a new one whenever `distance + stage > limit`. If that count is at most `days`, set `high = limit`.
discussion:
  approach: 'Finding the best plan directly is hard, but checking a daily limit is easy: walk as far as it allows each day, and count the days. Binary search then finds the lowest limit that passes. Try this whenever a problem asks for the smallest possible maximum.'
  cost: Each check reads all n stages, and even ten billion limits take only 34 checks. That is written O(n log m), where log m is how often the total distance can be halved.
  alternative: |
    With running totals, a second binary search can find where each day
    ends. A check then takes one search for each day, which is quicker
    when days are few.

    ```python
    from bisect import bisect_right
    from itertools import accumulate

    def plan_walk(stages, days):
        totals = [0, *accumulate(stages)]
        low, high = max(stages), totals[-1]
        while low < high:
            limit = (low + high) // 2
            distance = 0
            for _ in range(days):
                target = distance + limit
                index = bisect_right(totals, target)
                distance = totals[index - 1]
            if distance == totals[-1]:
                high = limit
            else:
                low = limit + 1
        return low
    ```
