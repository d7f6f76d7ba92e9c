id: datetime-date-weekday
kind: method
topic: Dates and times
name: weekday
owner: datetime.date
signature: birthday.weekday()
summary: Gives the day of the week, from 0 for Monday to 6 for Sunday.
example:
  code: |
    from datetime import date
    trip = date(2031, 5, 17)
    print(trip.weekday())  # Saturday
  expectedOutput: '5'
mistake: It is a method, so it needs brackets, unlike `day` and `month`.
relatedIds: [datetime-date-isoweekday, datetime-date-strftime]
aliases: [day of the week, getDay, is it a weekend]
