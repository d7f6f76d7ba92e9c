id: datetime-datetime-hour
kind: attribute
topic: Dates and times
name: hour
owner: datetime.datetime
signature: moment.hour
summary: The hour of a date and time, from 0 to 23.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.hour)
  expectedOutput: '9'
relatedIds: [datetime-datetime-minute, datetime-datetime-time]
aliases: [getHours, hour of the day]
