id: datetime-datetime-weekday
kind: method
topic: Dates and times
name: weekday
owner: datetime.datetime
signature: moment.weekday()
summary: Gives the day of the week, from 0 for Monday to 6 for Sunday.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.weekday())  # Saturday
  expectedOutput: '5'
relatedIds: [datetime-date-weekday, datetime-datetime-day]
aliases: [weekday of a datetime]
