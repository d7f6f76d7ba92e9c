id: datetime-datetime-day
kind: attribute
topic: Dates and times
name: day
owner: datetime.datetime
signature: moment.day
summary: The day of the month of a date and time, from 1 to 31.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.day)
  expectedOutput: '17'
relatedIds: [datetime-datetime-month, datetime-datetime-weekday]
aliases: [day of a datetime]
