id: best-sales-since
title: Best sales since...
track: interview
topic: Stacks
difficulty: medium
lessonIds: [while-loops, looping-with-enumerate, stacks]
body: |
  A shop likes to announce "our best takings for 12 days". For each day
  in the list `sales`, work out how many days ago the takings were last
  **strictly higher**. Return these numbers in order, with `0` for a day
  that no earlier day beats.

  `[9, 4, 6, 6, 12]` gives `[0, 1, 2, 3, 0]`. Both sixes look back to
  the `9`.

  There can be 60,000 days, so walking back from each one is too slow.
starterCode: |
  def list_gaps(sales):
solution: |
  def list_gaps(sales):
      gaps = []
      stack = []
      for day, amount in enumerate(sales):
          while (stack
                 and sales[stack[-1]] <= amount):
              stack.pop()
          if stack:
              gaps.append(day - stack[-1])
          else:
              gaps.append(0)
          stack.append(day)
      return gaps
slowSolution: |
  def list_gaps(sales):
      gaps = []
      for day, amount in enumerate(sales):
          index = day - 1
          while index >= 0 and sales[index] <= amount:
              index -= 1
          gaps.append(day - index if index >= 0 else 0)
      return gaps
incorrectSolutions:
  - |
    def list_gaps(sales):
        gaps = []
        stack = []
        for day, amount in enumerate(sales):
            while (stack
                   and sales[stack[-1]] < amount):
                stack.pop()
            if stack:
                gaps.append(day - stack[-1])
            else:
                gaps.append(0)
            stack.append(day)
        return gaps
tests:
  - testCode: print(list(list_gaps([9, 4, 6, 6, 12])))
    expectedStdout: '[0, 1, 2, 3, 0]'
  - testCode: print(list(list_gaps([8, 5, 3])))
    expectedStdout: '[0, 1, 1]'
  - testCode: print(list(list_gaps([7, 7, 7])))
    expectedStdout: '[0, 0, 0]'
  - testCode: print(list(list_gaps([])))
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      result = list_gaps(
          [1, 20, 9, 2, 5, 15, 0]
      )
      print(list(result))
    expectedStdout: '[0, 0, 1, 1, 2, 4, 1]'
    hidden: true
  - testCode: |
      sales = list(range(60_000))
      sales[0] = 99_999
      print(list(list_gaps(sales))[-3:])
    expectedStdout: '[59997, 59998, 59999]'
    timeoutExplanation: When sales keep rising, each walk goes back to the start, which is nearly two billion steps. Forget a day for good once a later day has matched it.
hints:
  - Once a day has been matched or beaten, no later day will ever look back to it.
  - Keep a list of the days that still matter. Their takings fall from its start to its end.
  - Pop while `sales[stack[-1]] <= amount`. Whatever is then on top is the latest higher day. Append today afterwards.
discussion:
  approach: Keep a stack of the days that nothing has matched since. Today pops those that it matches or beats, and the day left on top is its answer. A stack that stays in order like this is called a **monotonic stack**.
  cost: Each day is added once and popped at most once. So despite the inner loop, twice the days take twice the time, written O(n).
  alternative: |
    Reuse earlier answers. If a day is too low, jump straight to the day
    that beat it, as nothing in between can be higher.

    ```python
    def list_gaps(sales):
        higher = []
        for day, amount in enumerate(sales):
            i = day - 1
            while i >= 0 and sales[i] <= amount:
                i = higher[i]
            higher.append(i)
            yield day - i if i >= 0 else 0
    ```
