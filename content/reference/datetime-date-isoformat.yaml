id: datetime-date-isoformat
kind: method
topic: Dates and times
name: isoformat
owner: datetime.date
signature: birthday.isoformat()
summary: Writes a date as year-month-day text.
example:
  code: |
    from datetime import date
    trip = date(2031, 5, 17)
    print("trip-" + trip.isoformat())
  expectedOutput: trip-2031-05-17
relatedIds: [datetime-date-fromisoformat, datetime-date-strftime]
aliases: [date to YYYY-MM-DD, ISO 8601, save a date in JSON]
