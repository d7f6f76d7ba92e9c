id: next-book-club
title: The next book club
track: everyday
topic: Dates and times
difficulty: medium
lessonIds: [while-loops, split-and-join, datetime]
body: |
  A club meets by a `rule` such as `"2nd Tue"`: the second Tuesday of
  each month. A rule starts with `1st` to `5th`, or `last`, and ends
  with a day from `Mon` to `Sun`, in three letters. A month without a
  fifth such day has no meeting.

  Return the first meeting on or after `today`. Both dates are
  `YYYY-MM-DD` strings.

  `"2nd Tue"` from `"2025-03-12"` gives `"2025-04-08"`.
starterCode: |
  def find_meeting(rule, today):
solution: |
  from datetime import date, timedelta

  DAYS = "Mon Tue Wed Thu Fri Sat Sun".split()

  def is_meeting(rule, day):
      which, name = rule.split()
      if DAYS[day.weekday()] != name:
          return False
      if which == "last":
          later = day + timedelta(days=7)
          return later.month != day.month
      week = (day.day - 1) // 7 + 1
      return week == int(which[0])

  def find_meeting(rule, today):
      day = date.fromisoformat(today)
      while not is_meeting(rule, day):
          day += timedelta(days=1)
      return str(day)
incorrectSolutions:
  - |
    from datetime import date, timedelta

    DAYS = "Mon Tue Wed Thu Fri Sat Sun".split()

    def is_meeting(rule, day):
        which, name = rule.split()
        if DAYS[day.weekday()] != name:
            return False
        if which == "last":
            later = day + timedelta(days=7)
            return later.month != day.month
        week = day.day // 7 + 1
        return week == int(which[0])

    def find_meeting(rule, today):
        day = date.fromisoformat(today)
        while not is_meeting(rule, day):
            day += timedelta(days=1)
        return str(day)
tests:
  - testCode: |
      print(find_meeting("2nd Tue",
          "2025-03-12"))
    expectedStdout: '2025-04-08'
  - testCode: |
      print(find_meeting("1st Fri",
          "2025-03-07"))
    expectedStdout: '2025-03-07'
  - testCode: |
      print(find_meeting("last Mon",
          "2025-03-01"))
    expectedStdout: '2025-03-31'
  - testCode: |
      print(find_meeting("5th Sun",
          "2025-04-01"))
    expectedStdout: '2025-06-29'
    hidden: true
  - testCode: |
      print(find_meeting("1st Thu",
          "2025-12-05"))
    expectedStdout: '2026-01-01'
    hidden: true
  - testCode: |
      print(find_meeting("last Sat",
          "2025-02-01"))
    expectedStdout: '2025-02-22'
    hidden: true
hints:
  - It is easier to recognise a meeting day than to calculate one. Try each day in turn.
  - '`weekday()` is 0 for Monday. Days 1 to 7 hold the first of each weekday, and 8 to 14 the second. A day is the last of its kind if a week later is in another month.'
  - The week number is `(day.day - 1) // 7 + 1`. Add `timedelta(days=1)` until the rule fits.
discussion:
  approach: A simple test and a loop replace a lot of calendar arithmetic. New years, and months with no meeting, need no code at all.
  cost: Even a fifth weekday is never more than about 120 days away, so the loop is short.
  alternative: |
    Go a month at a time. List its matching days, and pick one with a
    slice.

    ```python
    from calendar import Calendar

    def find_meeting(rule, today):
        which, name = rule.split()
        year, month, _ = map(int, today.split("-"))
        index = -1
        if which != "last":
            index = int(which[0]) - 1
        list_dates = Calendar().itermonthdates
        while True:
            days = [
                str(d) for d in list_dates(year, month)
                if d.month == month
                and f"{d:%a}" == name][index:]
            if days and days[0] >= today:
                return days[0]
            year += month // 12
            month = month % 12 + 1
    ```
