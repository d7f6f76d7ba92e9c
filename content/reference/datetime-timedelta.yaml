id: datetime-timedelta
kind: class
topic: Dates and times
name: timedelta
owner: datetime
signature: timedelta(days=0, hours=0, minutes=0, weeks=0)
summary: A length of time, to add to a date or take from it.
parameters:
  days=0: A number of days.
  hours=0: A number of hours. Give this and the rest by name.
  minutes=0: A number of minutes.
  weeks=0: A number of weeks.
example:
  code: |
    from datetime import date, timedelta
    stay = timedelta(weeks=2, days=1)
    print(date(2031, 5, 17) + stay)
    print(timedelta(hours=1, minutes=5))
  expectedOutput: |
    2031-06-01
    1:05:00
mistake: It has no months or years, because their lengths vary.
relatedIds: [datetime-timedelta-days, datetime-timedelta-total-seconds, datetime-date]
stepId: datetime/date-sums
aliases: [add days to a date, duration, time difference, tomorrow, yesterday, plusDays, DateAdd]
