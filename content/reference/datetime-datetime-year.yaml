id: datetime-datetime-year
kind: attribute
topic: Dates and times
name: year
owner: datetime.datetime
signature: moment.year
summary: The year of a date and time.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.year)
  expectedOutput: '2031'
relatedIds: [datetime-datetime-month, datetime-datetime-day]
aliases: [year of a datetime]
