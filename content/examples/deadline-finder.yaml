id: deadline-finder
theme: work
title: Deadline finder
summary: Count working days from today, skipping weekends.
code: |
  import calendar
  from datetime import date, timedelta

  left = int(input("Working days: "))

  day = date.today()
  while left > 0:
      day += timedelta(days=1)
      # Monday is 0 and Friday is 4.
      if day.weekday() <= 4:
          left -= 1

  print(f"Due {day:%A %d %B}\n")
  year, month = day.year, day.month
  print(calendar.month(year, month))
stdin: '10'
