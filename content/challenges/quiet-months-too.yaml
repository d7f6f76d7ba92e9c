id: quiet-months-too
title: Show the quiet months too
track: work
topic: Reports
difficulty: medium
lessonIds: [unpacking, counting-things, formatting-numbers]
body: |
  A chart misleads if it skips the months with no sales. Write
  `sum_by_month(sales)`. Each sale is `(date, amount)`, with a date such
  as `"2026-01-15"` and a whole amount. They can be in any order.

  Return a list of `(month, total)` pairs for **every** month from the
  earliest sale to the latest, in order. A month without sales has a total
  of 0. No sales give an empty list.

  Sales of 40 in January 2026 and 25 in March give:

  ```python
  [("2026-01", 40),
   ("2026-02", 0),
   ("2026-03", 25)]
  ```

  To pad a number with a zero, use `:02`, so that `f"{5:02}"` gives
  `05`.
starterCode: |
  def sum_by_month(sales):
solution: |
  def sum_by_month(sales):
      totals = {}
      for day, amount in sales:
          year = int(day[:4])
          month = int(day[5:7])
          index = year * 12 + month - 1
          totals.setdefault(index, 0)
          totals[index] += amount
      if not totals:
          return []
      rows = []
      first, last = min(totals), max(totals)
      for index in range(first, last + 1):
          year, month = divmod(index, 12)
          label = f"{year}-{month + 1:02}"
          total = totals.get(index, 0)
          rows.append((label, total))
      return rows
incorrectSolutions:
  - |
    def sum_by_month(sales):
        totals = {}
        for day, amount in sales:
            year = int(day[:4])
            month = int(day[5:7])
            index = year * 12 + month - 1
            totals.setdefault(index, 0)
            totals[index] += amount
        if not totals:
            return []
        rows = []
        first, last = min(totals), max(totals)
        for index in sorted(totals):
            year, month = divmod(index, 12)
            label = f"{year}-{month + 1:02}"
            total = totals.get(index, 0)
            rows.append((label, total))
        return rows
tests:
  - testCode: |
      rows = sum_by_month([
          ("2026-01-15", 40),
          ("2026-03-02", 25),
      ])
      for month, total in rows:
          print(f"{month} {total:g}")
    expectedStdout: |
      2026-01 40
      2026-02 0
      2026-03 25
  - testCode: |
      rows = sum_by_month([
          ("2026-07-01", 5),
          ("2026-07-31", 6),
      ])
      for month, total in rows:
          print(f"{month} {total:g}")
    expectedStdout: 2026-07 11
  - testCode: print(list(sum_by_month([])))
    expectedStdout: '[]'
  - testCode: |
      rows = sum_by_month([
          ("2027-02-01", 3),
          ("2026-11-30", 8),
      ])
      for month, total in rows:
          print(f"{month} {total:g}")
    expectedStdout: |
      2026-11 8
      2026-12 0
      2027-01 0
      2027-02 3
    hidden: true
  - testCode: |
      rows = sum_by_month([
          ("2025-12-09", 9),
          ("2025-10-01", 2),
          ("2025-12-10", -9),
      ])
      for month, total in rows:
          print(f"{month} {total:g}")
    expectedStdout: |
      2025-10 2
      2025-11 0
      2025-12 0
    hidden: true
hints:
  - Total the sales by month first. Then go through the calendar, not through the months that you found.
  - Months are easier to count if each is a single number, such as `year * 12 + month - 1`.
  - Loop over a `range()` of those numbers. `divmod(index, 12)` gives back the year, and the month counted from 0.
discussion:
  approach: Numbering the months in one long sequence makes December to January an ordinary step. `get()` then supplies the zero for a month that never appeared.
  cost: One step for each sale, and one for each month in the report.
  alternative: |
    Or keep the months as text and step through them with dates. From the
    1st, 31 days on is always in the next month.

    ```python
    from collections import Counter
    from datetime import date, timedelta

    def sum_by_month(sales):
        totals = Counter()
        for day, amount in sales:
            totals[day[:7]] += amount
        if not totals:
            return
        month, last = min(totals), max(totals)
        while month <= last:
            yield month, totals[month]
            text = month + "-01"
            day = date.fromisoformat(text)
            month = str(day + timedelta(31))[:7]
    ```
