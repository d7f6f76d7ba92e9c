id: cheap-rate-minutes
title: Charging on the cheap rate
track: everyday
topic: Dates and times
difficulty: medium
lessonIds: [division-and-remainders, totals-and-counters, splitting-up-a-program]
body: |
  Electricity is cheaper at the same times every day. Return how many
  minutes of the period `charge` fall inside the period `cheap`.

  Both are written as `HH:MM-HH:MM`. A period runs up to its end time,
  so `09:00-09:05` is five minutes. Either may run past midnight. One
  that ends when it starts is empty.

  Charging for `"22:00-01:00"` with a cheap rate of `"23:30-05:30"`
  gives `90`.
starterCode: |
  def count_minutes(charge, cheap):
solution: |
  def parse_time(text):
      return int(text[:2]) * 60 + int(text[3:])

  def is_inside(minute, period):
      start = parse_time(period[:5])
      end = parse_time(period[6:])
      if start <= end:
          return start <= minute < end
      return minute >= start or minute < end

  def count_minutes(charge, cheap):
      total = 0
      for minute in range(24 * 60):
          if is_inside(minute, charge):
              if is_inside(minute, cheap):
                  total += 1
      return total
incorrectSolutions:
  - |
    def parse_time(text):
        return int(text[:2]) * 60 + int(text[3:])

    def is_inside(minute, period):
        start = parse_time(period[:5])
        end = parse_time(period[6:])
        if start <= end:
            return start <= minute < end
        return minute >= start and minute < end

    def count_minutes(charge, cheap):
        total = 0
        for minute in range(24 * 60):
            if is_inside(minute, charge):
                if is_inside(minute, cheap):
                    total += 1
        return total
tests:
  - testCode: |
      total = count_minutes("22:00-01:00",
          "23:30-05:30")
      print(f"{total:g}")
    expectedStdout: '90'
  - testCode: |
      total = count_minutes("13:15-14:40",
          "12:00-16:00")
      print(f"{total:g}")
    expectedStdout: '85'
  - testCode: |
      total = count_minutes("05:00-23:45",
          "23:30-05:30")
      print(f"{total:g}")
    expectedStdout: '45'
  - testCode: |
      total = count_minutes("07:00-09:00",
          "00:00-07:00")
      print(f"{total:g}")
    expectedStdout: '0'
    hidden: true
  - testCode: |
      total = count_minutes("02:00-02:00",
          "01:00-06:00")
      print(f"{total:g}")
    expectedStdout: '0'
    hidden: true
  - testCode: |
      total = count_minutes("20:00-08:00",
          "00:30-04:30")
      print(f"{total:g}")
    expectedStdout: '240'
    hidden: true
hints:
  - A day has only 1,440 minutes. You can afford to ask about every one.
  - Write a function that says whether a minute is inside a period. If the start is after the end, the period runs past midnight.
  - Past midnight, the test is `minute >= start or minute < end`. Count the minutes that are inside both periods.
discussion:
  approach: Two periods on a clock can overlap in two separate pieces, which is easy to miss with arithmetic. When there are few possibilities, checking them all is a sound choice.
  cost: It always checks 1,440 minutes, whatever the periods.
  alternative: |
    Make each period a set of minutes, and `&` gives the overlap.

    ```python
    def collect_minutes(period):
        start, end = (
            int(t[:2]) * 60 + int(t[3:])
            for t in period.split("-"))
        length = (end - start) % 1440
        return {(start + n) % 1440
                for n in range(length)}

    def count_minutes(charge, cheap):
        return len(collect_minutes(charge)
                   & collect_minutes(cheap))
    ```
