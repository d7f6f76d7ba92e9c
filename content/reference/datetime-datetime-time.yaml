id: datetime-datetime-time
kind: method
topic: Dates and times
name: time
owner: datetime.datetime
signature: moment.time()
summary: Gives just the time of day, without the date.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.time())
  expectedOutput: 09:30:00
relatedIds: [datetime-datetime-date, datetime-datetime-hour]
aliases: [time of day, drop the date, toLocalTime]
