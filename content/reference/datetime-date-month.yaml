id: datetime-date-month
kind: attribute
topic: Dates and times
name: month
owner: datetime.date
signature: birthday.month
summary: The month of a date, from 1 to 12.
example:
  code: |
    from datetime import date
    print(date(2031, 5, 17).month)
  expectedOutput: '5'
relatedIds: [datetime-date-year, datetime-date-day]
stepId: datetime/dates-are-objects
aliases: [getMonth, month number]
