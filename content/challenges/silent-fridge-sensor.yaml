id: silent-fridge-sensor
title: When did the sensor go quiet?
track: work
topic: Logs
difficulty: easy
lessonIds: [slicing-strings, zip]
body: |
  A pharmacy's fridge should log its temperature regularly, and the
  inspector asks about any silences.

  Write `find_silences(times, limit)`. The times look like `"09:05"`, and
  are in order within one day. Wherever two neighbouring readings are
  **more** than `limit` minutes apart, report the earlier time and the
  minutes between them.

  Return a list of these pairs, in order.

  `["09:00", "09:10", "10:05"]` with a limit of 15 gives
  `[("09:10", 55)]`.
starterCode: |
  def find_silences(times, limit):
solution: |
  def get_minutes(time):
      return int(time[:2]) * 60 + int(time[3:])

  def find_silences(times, limit):
      silences = []
      for start, end in zip(times, times[1:]):
          gap = get_minutes(end)
          gap -= get_minutes(start)
          if gap > limit:
              silences.append((start, gap))
      return silences
incorrectSolutions:
  - |
    def get_minutes(time):
        return int(time[:2]) * 100 + int(time[3:])

    def find_silences(times, limit):
        silences = []
        for start, end in zip(times, times[1:]):
            gap = get_minutes(end)
            gap -= get_minutes(start)
            if gap > limit:
                silences.append((start, gap))
        return silences
tests:
  - testCode: |
      silences = find_silences(
          ["09:00", "09:10", "10:05"],
          15,
      )
      for start, minutes in silences:
          print(f"{start} for {minutes:g}")
    expectedStdout: 09:10 for 55
  - testCode: |
      silences = find_silences(
          ["11:50", "12:05", "12:21"],
          15,
      )
      for start, minutes in silences:
          print(f"{start} for {minutes:g}")
    expectedStdout: 12:05 for 16
  - testCode: |
      print(list(find_silences(
          ["08:00"],
          5,
      )))
    expectedStdout: '[]'
  - testCode: |
      silences = find_silences(
          [
              "00:00", "06:30", "06:30",
              "23:59",
          ],
          60,
      )
      for start, minutes in silences:
          print(f"{start} for {minutes:g}")
    expectedStdout: |
      00:00 for 390
      06:30 for 1049
    hidden: true
  - testCode: print(list(find_silences([], 5)))
    expectedStdout: '[]'
    hidden: true
hints:
  - Times are easy to subtract once each is a number of minutes since midnight.
  - Slice out the hours and the minutes. `zip(times, times[1:])` gives each pair of neighbours.
  - A time in minutes is `int(time[:2]) * 60 + int(time[3:])`.
discussion:
  approach: What is missing from a log can matter more than what is in it. Zipping a list with itself, shifted by one, gives its neighbours, and gives nothing at all when there are fewer than two readings.
  cost: 'One step for each reading, so twice the readings take twice the time: O(n).'
  alternative: |
    `datetime` can do the subtraction, and `itertools.pairwise()` can supply
    the neighbours.

    ```python
    from datetime import datetime
    from itertools import pairwise

    def find_silences(times, limit):
        moments = [
            datetime.strptime(time, "%H:%M")
            for time in times
        ]
        for start, end in pairwise(moments):
            gap = (end - start).seconds / 60
            if gap > limit:
                yield f"{start:%H:%M}", gap
    ```
