id: days-left-abroad
title: How long can you stay?
track: everyday
topic: Dates and times
difficulty: hard
lessonIds: [while-loops, sets, datetime]
body: |
  A country lets you visit for at most 90 days in any 180 days in a row.
  `trips` lists your past visits as `(first, last)` pairs of
  `YYYY-MM-DD` strings, in any order. Both ends count, and a day shared
  by two trips counts once.

  You arrive again on `start`, after all of them. Return how many days
  in a row you may stay, from 0 to 90. Old days stop counting **during**
  your stay.

  After `("2025-01-01", "2025-01-30")`, arriving on `"2025-03-01"`
  allows `60` days.
starterCode: |
  def count_days(trips, start):
solution: |
  from datetime import date, timedelta

  ONE_DAY = timedelta(days=1)

  def collect_days(trips):
      days = set()
      for first, last in trips:
          day = date.fromisoformat(first)
          end = date.fromisoformat(last)
          while day <= end:
              days.add(day)
              day += ONE_DAY
      return days

  def count_days(trips, start):
      days = collect_days(trips)
      today = date.fromisoformat(start)
      stay = 0
      while True:
          days.add(today)
          days = {
              day for day in days
              if (today - day).days < 180
          }
          if len(days) > 90:
              return stay
          stay += 1
          today += ONE_DAY
incorrectSolutions:
  - |
    from datetime import date, timedelta

    ONE_DAY = timedelta(days=1)

    def collect_days(trips):
        days = set()
        for first, last in trips:
            day = date.fromisoformat(first)
            end = date.fromisoformat(last)
            while day < end:
                days.add(day)
                day += ONE_DAY
        return days

    def count_days(trips, start):
        days = collect_days(trips)
        today = date.fromisoformat(start)
        stay = 0
        while True:
            days.add(today)
            days = {
                day for day in days
                if (today - day).days < 180
            }
            if len(days) > 90:
                return stay
            stay += 1
            today += ONE_DAY
tests:
  - testCode: |
      print(count_days(
          [("2025-01-01", "2025-01-30")],
          "2025-03-01"))
    expectedStdout: '60'
  - testCode: print(count_days([], "2025-03-01"))
    expectedStdout: '90'
  - testCode: |
      print(count_days(
          [("2025-01-01", "2025-01-30")],
          "2025-05-01"))
    expectedStdout: '90'
  - testCode: |
      print(count_days(
          [("2025-01-01", "2025-01-30")],
          "2025-04-30"))
    expectedStdout: '60'
  - testCode: |
      print(count_days(
          [("2025-01-01", "2025-03-31")],
          "2025-06-29"))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      print(count_days(
          [("2024-03-01", "2024-03-05"),
           ("2024-02-25", "2024-03-01")],
          "2024-04-01"))
    expectedStdout: '80'
    hidden: true
  - testCode: |
      print(count_days(
          [("2025-01-01", "2025-01-30"),
           ("2025-05-01", "2025-05-20")],
          "2025-06-15"))
    expectedStdout: '70'
    hidden: true
hints:
  - Live the stay one day at a time. On each day, look back over the 180 days that end with it.
  - Put every day abroad in a set, including those of the new stay. Subtracting two dates gives the days between them.
  - Add today, keep the days where `(today - day).days < 180`, and stop when more than 90 remain.
discussion:
  approach: 'This is a rolling window: as a new day enters, an old one may leave. Subtracting the used days from 90 just once misses the days that you win back. The set stops a shared day from counting twice.'
  cost: After the trips are listed, there are at most 91 rounds, and the window never holds more than 180 days.
  alternative: |
    `toordinal` turns a date into a plain day number, so trips and windows
    become ranges.

    ```python
    from datetime import date

    def parse_day(text):
        return date.fromisoformat(text).toordinal()

    def count_days(trips, start):
        days = set()
        for first, last in trips:
            days.update(range(
                parse_day(first), parse_day(last) + 1))
        for stay in range(91):
            today = parse_day(start) + stay
            window = range(today - 179, today)
            if len(days.intersection(window)) >= 90:
                return stay
            days.add(today)
    ```
