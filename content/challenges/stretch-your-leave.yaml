id: stretch-your-leave
title: Stretch your leave
track: interview
topic: Two pointers
difficulty: medium
lessonIds: [while-loops, return-values, two-pointers]
body: |
  The text `days` is your calendar: `W` is a working day and `-` is a
  day off. You may book up to `leave` working days as holiday. Return
  the length of the longest unbroken time off that you can get. The
  calendar does not wrap round, and an empty one gives `0`.

  With `"WW--W-WW--"` and `2` days of leave the answer is `5`: book the
  last two working days, for example.

  The calendar can have 60,000 days, so counting on from every day is
  too slow.
starterCode: |
  def find_longest_break(days, leave):
solution: |
  def find_longest_break(days, leave):
      start = 0
      booked = 0
      longest = 0
      for end in range(len(days)):
          if days[end] == "W":
              booked += 1
          while booked > leave:
              if days[start] == "W":
                  booked -= 1
              start += 1
          length = end - start + 1
          longest = max(longest, length)
      return longest
slowSolution: |
  def find_longest_break(days, leave):
      longest = 0
      for start in range(len(days)):
          booked = 0
          for end in range(start, len(days)):
              if days[end] == "W":
                  booked += 1
              if booked > leave:
                  break
              longest = max(longest, end - start + 1)
      return longest
incorrectSolutions:
  - |
    def find_longest_break(days, leave):
        start = 0
        booked = 0
        longest = 0
        for end in range(len(days)):
            if days[end] == "W":
                booked += 1
            while booked > leave:
                if days[start] == "W":
                    booked -= 1
                start += 1
            length = end - start + 1
            longest = length
        return longest
tests:
  - testCode: print(find_longest_break("WW--W-WW--", 2))
    expectedStdout: '5'
  - testCode: print(find_longest_break("W--W---W", 0))
    expectedStdout: '3'
  - testCode: print(find_longest_break("W-W-", 9))
    expectedStdout: '4'
  - testCode: print(find_longest_break("", 3))
    expectedStdout: '0'
    hidden: true
  - testCode: print(find_longest_break("WWW", 0))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      days = "--W---WWW-W"
      print(find_longest_break(days, 1))
    expectedStdout: '6'
    hidden: true
  - testCode: print(find_longest_break("WWWWW", 2))
    expectedStdout: '2'
    hidden: true
  - testCode: |
      days = "WWWWW--" * 8_500
      print(find_longest_break(days, 25_000))
    expectedStdout: '35002'
    timeoutExplanation: Counting on from each day reads the same days over a billion times. Keep one window, and move its two ends forwards.
hints:
  - You are looking for the longest stretch that holds at most `leave` working days.
  - Keep a `start` and an `end`. Move `end` on one day at a time, and count the working days between them.
  - While `booked > leave`, move `start` on, and give a day back each time it passes a `W`.
discussion:
  approach: This is a **sliding window**. Its end takes in one more day on each turn, and its start catches up only when the window needs more leave than you have. The count is adjusted as days enter and go, and never worked out afresh.
  cost: Each day enters the window once and leaves at most once. So despite the inner loop, twice the days take twice the time, written O(n).
  alternative: |
    List the indexes of the working days, with an imaginary one at each
    end of the calendar. A break runs between two of them that have
    `leave` others in between.

    ```python
    def find_longest_break(days, leave):
        padded = "W" + days + "W"
        work = [
            index
            for index, day in enumerate(padded)
            if day == "W"
        ]
        pairs = zip(work, work[leave + 1:])
        return max(
            (end - start - 1 for start, end in pairs),
            default=len(days),
        )
    ```
