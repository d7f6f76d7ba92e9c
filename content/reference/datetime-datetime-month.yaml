id: datetime-datetime-month
kind: attribute
topic: Dates and times
name: month
owner: datetime.datetime
signature: moment.month
summary: The month of a date and time, from 1 to 12.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.month)
  expectedOutput: '5'
relatedIds: [datetime-datetime-year, datetime-datetime-day]
aliases: [month of a datetime]
