id: datetime-date-replace
kind: method
topic: Dates and times
name: replace
owner: datetime.date
signature: birthday.replace(year=..., month=..., day=...)
summary: Gives a new date with some parts changed.
parameters:
  year=...: The new year. Optional.
  month=...: The new month. Optional.
  day=...: The new day. Optional.
example:
  code: |
    from datetime import date
    trip = date(2031, 5, 17)
    print(trip.replace(day=1))
    print(trip.replace(month=12))
    print(trip.replace(year=2040))
  expectedOutput: |
    2031-05-01
    2031-12-17
    2040-05-17
mistake: An impossible result, such as 31 June, raises a `ValueError`.
relatedIds: [datetime-timedelta, datetime-date]
aliases: [first of the month, change the year, setDate, withDayOfMonth]
