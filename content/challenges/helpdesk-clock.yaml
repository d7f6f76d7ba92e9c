id: helpdesk-clock
title: The helpdesk clock
track: work
topic: Logs
difficulty: hard
lessonIds: [unpacking, counting-things, datetime]
body: |
  Write `count_minutes(lines)` to return a dictionary of the working
  minutes that each ticket has spent open. The log is in time order:

  ```output
  2026-03-06 16:30 T1 open
  2026-03-09 09:45 T1 close
  ```

  `open` starts a ticket's clock, unless it is running already. `hold` or
  `close` stops it, if it is running. A ticket can be opened again, and
  every clock has stopped by the end. Include every ticket, even with 0.

  Only 09:00 to 17:00, Monday to Friday, counts. A date's `weekday()` is 0
  for Monday and 6 for Sunday.

  This log runs from Friday to Monday, and gives `{"T1": 75}`.
starterCode: |
  def count_minutes(lines):
solution: |
  from datetime import datetime, timedelta

  def measure_work(start, end):
      total = timedelta()
      opens = start.replace(hour=9, minute=0)
      while opens < end:
          closes = opens + timedelta(hours=8)
          first = max(start, opens)
          last = min(end, closes)
          is_weekday = opens.weekday() < 5
          if is_weekday and first < last:
              total += last - first
          opens += timedelta(days=1)
      return total // timedelta(minutes=1)

  def count_minutes(lines):
      totals = {}
      starts = {}
      for line in lines:
          now = datetime.strptime(
              line[:16], "%Y-%m-%d %H:%M"
          )
          ticket, action = line.split()[2:]
          totals.setdefault(ticket, 0)
          if action == "open":
              starts.setdefault(ticket, now)
          elif ticket in starts:
              totals[ticket] += measure_work(
                  starts.pop(ticket), now
              )
      return totals
incorrectSolutions:
  - |
    from datetime import datetime, timedelta

    def measure_work(start, end):
        total = timedelta()
        opens = start.replace(hour=9, minute=0)
        while opens < end:
            closes = opens + timedelta(hours=8)
            first = max(start, opens)
            last = min(end, closes)
            is_weekday = opens.weekday() < 5
            if is_weekday and first < last:
                total += last - first
            opens += timedelta(days=1)
        return total // timedelta(minutes=1)

    def count_minutes(lines):
        totals = {}
        starts = {}
        for line in lines:
            now = datetime.strptime(
                line[:16], "%Y-%m-%d %H:%M"
            )
            ticket, action = line.split()[2:]
            totals.setdefault(ticket, 0)
            if action == "open":
                starts[ticket] = now
            elif ticket in starts:
                totals[ticket] += measure_work(
                    starts.pop(ticket), now
                )
        return totals
tests:
  - testCode: |
      totals = count_minutes([
          "2026-03-06 16:30 T1 open",
          "2026-03-09 09:45 T1 close",
      ])
      for ticket in sorted(totals):
          print(f"{ticket}: {totals[ticket]:g}")
    expectedStdout: 'T1: 75'
  - testCode: |
      totals = count_minutes([
          "2026-03-02 10:00 T1 open",
          "2026-03-02 10:05 T2 open",
          "2026-03-02 10:20 T1 hold",
          "2026-03-02 14:00 T1 open",
          "2026-03-02 14:01 T1 close",
          "2026-03-02 19:00 T2 close",
      ])
      for ticket in sorted(totals):
          print(f"{ticket}: {totals[ticket]:g}")
    expectedStdout: |
      T1: 21
      T2: 415
  - testCode: |
      totals = count_minutes([
          "2026-03-07 10:00 T3 open",
          "2026-03-08 15:00 T3 close",
      ])
      for ticket in sorted(totals):
          print(f"{ticket}: {totals[ticket]:g}")
    expectedStdout: 'T3: 0'
  - testCode: |
      totals = count_minutes([
          "2026-03-03 07:00 T40 open",
          "2026-03-03 09:30 T40 open",
          "2026-03-03 10:00 T40 hold",
          "2026-03-03 12:00 T40 close",
          "2026-03-03 12:00 T5 close",
      ])
      for ticket in sorted(totals):
          print(f"{ticket}: {totals[ticket]:g}")
    expectedStdout: |
      T40: 60
      T5: 0
    hidden: true
  - testCode: |
      totals = count_minutes([
          "2026-02-25 18:30 T6 open",
          "2026-03-10 08:00 T6 close",
      ])
      for ticket in sorted(totals):
          print(f"{ticket}: {totals[ticket]:g}")
    expectedStdout: 'T6: 3840'
    hidden: true
  - testCode: print(dict(count_minutes([])))
    expectedStdout: '{}'
    hidden: true
hints:
  - 'Split it in two: pairing each start with its stop, and measuring the working time between two moments.'
  - Keep the start times of running tickets in a dictionary. To measure, step through the days with `timedelta(days=1)`.
  - On each weekday, the time that counts runs from `max(start, opens)` to `min(end, closes)`, if that is the right way round.
discussion:
  approach: The overlap of two periods runs from the later start to the earlier end. Applying that to each day covers evenings, early mornings and weekends with a single rule. `replace()` copies a datetime with some parts changed, and `//` counts how many times one `timedelta` fits into another.
  cost: One step for each line, and one for each day that a clock was running.
  alternative: |
    Give every moment a reading: the working minutes since a Monday long
    ago. Any period is then one reading minus another, with no loop over
    days.

    ```python
    from collections import Counter
    from datetime import datetime

    def read_clock(text):
        now = datetime.fromisoformat(text)
        weeks, day = divmod(now.toordinal() - 1, 7)
        minute = (now.hour - 9) * 60 + now.minute
        today = min(max(minute, 0), 480)
        this_week = min(day * 480 + today, 2400)
        return weeks * 2400 + this_week

    def count_minutes(lines):
        totals, starts = Counter(), {}
        for line in lines:
            now = read_clock(line[:16])
            ticket, action = line.split()[2:]
            start = starts.pop(ticket, now)
            totals[ticket] += now - start
            if action == "open":
                starts[ticket] = now
        return totals
    ```
