id: calendar-monthrange
kind: function
topic: Dates and times
name: monthrange
owner: calendar
signature: calendar.monthrange(year, month)
summary: Gives the weekday that a month starts on (Monday is 0), and its length.
parameters:
  year: The year, in full.
  month: From 1 to 12.
example:
  code: |
    from calendar import monthrange
    weekday, days = monthrange(2032, 2)
    print(days)
  expectedOutput: '29'
relatedIds: [calendar-month, datetime-date-weekday]
aliases: [days in a month, last day of the month, EOMONTH]
