id: timesheet
theme: work
title: Timesheet
summary: Add up a week of shifts and work out the pay.
code: |
  HOURLY_PAY = 14.50
  BREAK_MINUTES = 30

  shifts = [
      ("Mon", "09:00", "17:30"),
      ("Tue", "08:45", "16:00"),
      ("Thu", "12:00", "20:15"),
      ("Fri", "22:00", "06:00"),
  ]

  def count_minutes(time):
      h, m = time.split(":")
      return int(h) * 60 + int(m)

  total = 0
  for day, start, end in shifts:
      length = count_minutes(end)
      length -= count_minutes(start)
      length %= 24 * 60  # Night shifts
      length -= BREAK_MINUTES
      hours = length / 60
      total += hours
      print(f"{day:6}{hours:6.2f} h")

  pay = total * HOURLY_PAY
  print("-" * 14)
  print(f"Total {total:6.2f} h")
  print(f"Pay   {pay:6.2f}")
