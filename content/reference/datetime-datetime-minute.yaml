id: datetime-datetime-minute
kind: attribute
topic: Dates and times
name: minute
owner: datetime.datetime
signature: moment.minute
summary: The minute of a date and time, from 0 to 59.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.minute)
  expectedOutput: '30'
relatedIds: [datetime-datetime-hour, datetime-datetime-second]
aliases: [getMinutes, minutes past the hour]
