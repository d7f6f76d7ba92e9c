id: datetime-date
kind: class
topic: Dates and times
name: date
owner: datetime
signature: date(year, month, day)
summary: A day in the calendar.
parameters:
  year: The year, in full.
  month: From 1 to 12.
  day: The day of the month.
example:
  code: |
    from datetime import date
    trip = date(2031, 5, 17)
    print(trip)
    print(trip < date(2031, 12, 25))
  expectedOutput: |
    2031-05-17
    True
mistake: 'Leave off leading zeros: `05` is a `SyntaxError`.'
relatedIds: [datetime-date-today, datetime-date-strftime, datetime-timedelta, datetime-datetime]
stepId: datetime/dates-are-objects
aliases: [LocalDate, make a date, calendar day, compare dates, birthday]
