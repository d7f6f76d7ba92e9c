id: calendar-month
kind: function
topic: Dates and times
name: month
owner: calendar
signature: calendar.month(year, month)
summary: Lays out a month's calendar as text.
parameters:
  year: The year, in full.
  month: From 1 to 12.
example:
  code: |
    import calendar
    print(calendar.month(2027, 2))
  expectedOutput: |2
       February 2027
    Mo Tu We Th Fr Sa Su
     1  2  3  4  5  6  7
     8  9 10 11 12 13 14
    15 16 17 18 19 20 21
    22 23 24 25 26 27 28
relatedIds: [calendar-monthrange, calendar-calendar]
aliases: [print a calendar, month view]
