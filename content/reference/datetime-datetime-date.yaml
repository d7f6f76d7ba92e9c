id: datetime-datetime-date
kind: method
topic: Dates and times
name: date
owner: datetime.datetime
signature: moment.date()
summary: Gives just the date, without the time.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.date())
  expectedOutput: '2031-05-17'
relatedIds: [datetime-datetime-time, datetime-date]
aliases: [datetime to date, drop the time, toLocalDate]
