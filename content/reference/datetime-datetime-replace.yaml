id: datetime-datetime-replace
kind: method
topic: Dates and times
name: replace
owner: datetime.datetime
signature: moment.replace(day=..., hour=..., minute=...)
summary: Gives a new date and time with the parts that you name changed.
parameters:
  day=...: The new day. `year=` and `month=` work too, and all are optional.
  hour=...: The new hour.
  minute=...: The new minute.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.replace(day=1, hour=14))
    print(start.replace(minute=0))
  expectedOutput: |
    2031-05-01 14:30:00
    2031-05-17 09:00:00
relatedIds: [datetime-date-replace, datetime-timedelta]
aliases: [setHours, change the time, start of the hour]
