id: datetime
kind: module
topic: Dates and times
name: datetime
signature: import datetime
summary: Dates, times and the gaps between them.
example:
  code: |
    from datetime import date, timedelta
    start = date(2031, 5, 17)
    print(start + timedelta(days=30))
  expectedOutput: '2031-06-16'
mistake: The module holds a class of the same name. After `import datetime`, that is `datetime.datetime`.
relatedIds: [datetime-date, datetime-datetime, datetime-timedelta]
stepId: datetime/dates-are-objects
aliases: [dates, date and time, work with dates, java.time]
