id: datetime-datetime-second
kind: attribute
topic: Dates and times
name: second
owner: datetime.datetime
signature: moment.second
summary: The second of a date and time, from 0 to 59.
example:
  code: |
    from datetime import datetime
    end = datetime(2031, 5, 7, 9, 30, 8)
    print(end.second)
  expectedOutput: '8'
relatedIds: [datetime-datetime-minute, datetime-datetime-hour]
aliases: [getSeconds, seconds on the clock]
