id: monthly-renewals
title: Monthly renewals
track: everyday
topic: Dates and times
difficulty: medium
lessonIds: [changing-a-list, datetime]
body: |
  A subscription begins on `start`, a `YYYY-MM-DD` string, and renews on
  the same day of each month. In a month that is too short, it renews on
  the last day, and goes back to its usual day afterwards.

  Return the next `count` renewal dates in the same form. `count` may
  be 0.

  `"2025-01-31"` and `2` give `["2025-02-28", "2025-03-31"]`.
starterCode: |
  def list_renewals(start, count):
solution: |
  from datetime import date, timedelta

  def get_next_month(first):
      later = first + timedelta(days=31)
      return date(later.year, later.month, 1)

  def list_renewals(start, count):
      begun = date.fromisoformat(start)
      first = begun.replace(day=1)
      renewals = []
      for _ in range(count):
          first = get_next_month(first)
          length = get_next_month(first) - first
          day = min(begun.day, length.days)
          renewal = first.replace(day=day)
          renewals.append(str(renewal))
      return renewals
incorrectSolutions:
  - |
    from datetime import date, timedelta

    def get_next_month(first):
        later = first + timedelta(days=31)
        return date(later.year, later.month, 1)

    def list_renewals(start, count):
        begun = date.fromisoformat(start)
        first = begun.replace(day=1)
        renewals = []
        for _ in range(count):
            first = get_next_month(first)
            length = get_next_month(first) - first
            day = min(begun.day, length.days)
            begun = renewal = first.replace(day=day)
            renewals.append(str(renewal))
        return renewals
tests:
  - testCode: |
      result = list_renewals("2025-01-31", 2)
      print(list(result))
    expectedStdout: '[''2025-02-28'', ''2025-03-31'']'
  - testCode: |
      result = list_renewals("2025-11-05", 2)
      print(list(result))
    expectedStdout: '[''2025-12-05'', ''2026-01-05'']'
  - testCode: |
      result = list_renewals("2025-06-01", 0)
      print(list(result))
    expectedStdout: '[]'
  - testCode: |
      result = list_renewals("2023-12-30", 3)
      print(list(result))
    expectedStdout: '[''2024-01-30'', ''2024-02-29'', ''2024-03-30'']'
    hidden: true
  - testCode: |
      result = list_renewals("2025-08-31", 2)
      print(list(result))
    expectedStdout: '[''2025-09-30'', ''2025-10-31'']'
    hidden: true
hints:
  - Work out each renewal from the original day, never from the previous renewal.
  - Step through the 1st of each month. 31 days after a 1st is always in the next month, and the gap between two 1sts is a month's length.
  - The day is `min(begun.day, length.days)`, and `first.replace(day=day)` makes a date with that day.
discussion:
  approach: Every month has a 1st, so it is a safe date to step through. Keeping the original day separately stops one February from moving all the later renewals to the 28th.
  cost: Each renewal takes the same small amount of work.
  alternative: |
    Number the months from year zero, and let `calendar.monthrange` supply
    each one's length.

    ```python
    from calendar import monthrange

    def list_renewals(start, count):
        year, month, day = map(int, start.split("-"))
        for step in range(count):
            y, m = divmod(year * 12 + month + step, 12)
            d = min(day, monthrange(y, m + 1)[1])
            yield f"{y}-{m + 1:02}-{d:02}"
    ```
