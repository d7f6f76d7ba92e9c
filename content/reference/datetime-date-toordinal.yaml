id: datetime-date-toordinal
kind: method
topic: Dates and times
name: toordinal
owner: datetime.date
signature: birthday.toordinal()
summary: Numbers a date, counting 1 January of year 1 as day 1.
example:
  code: |
    from datetime import date
    print(date(2031, 5, 17).toordinal())
    print(date(2031, 5, 18).toordinal())
  expectedOutput: |
    741579
    741580
relatedIds: [datetime-timedelta-days, datetime-date-weekday]
aliases: [date as a number, serial number of a date, day number]
