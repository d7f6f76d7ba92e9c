id: datetime-date-day
kind: attribute
topic: Dates and times
name: day
owner: datetime.date
signature: birthday.day
summary: A date's day of the month, from 1 to 31.
example:
  code: |
    from datetime import date
    print(date(2031, 5, 17).day)
  expectedOutput: '17'
relatedIds: [datetime-date-month, datetime-date-weekday]
stepId: datetime/dates-are-objects
aliases: [getDate, day of the month]
