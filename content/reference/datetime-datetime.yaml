id: datetime-datetime
kind: class
topic: Dates and times
name: datetime
owner: datetime
signature: datetime(year, month, day, hour=0, minute=0)
summary: A date together with a time of day.
parameters:
  year: The year, in full.
  month: From 1 to 12.
  day: The day of the month.
  hour=0: From 0 to 23.
  minute=0: From 0 to 59.
example:
  code: |
    from datetime import datetime
    print(datetime(2031, 5, 17,
                   hour=9, minute=30))
  expectedOutput: '2031-05-17 09:30:00'
relatedIds: [datetime-datetime-now, datetime-datetime-strptime, datetime-datetime-date, datetime-timedelta]
stepId: datetime/dates-as-text
aliases: [LocalDateTime, new Date, date with a time, moment]
