id: datetime-date-isoweekday
kind: method
topic: Dates and times
name: isoweekday
owner: datetime.date
signature: birthday.isoweekday()
summary: Gives the day of the week, from 1 for Monday to 7 for Sunday.
example:
  code: |
    from datetime import date
    trip = date(2031, 5, 17)
    print(trip.isoweekday())  # Saturday
  expectedOutput: '6'
relatedIds: [datetime-date-weekday]
aliases: [ISO day of the week, getDayOfWeek]
