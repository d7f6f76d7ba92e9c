id: datetime-date-year
kind: attribute
topic: Dates and times
name: year
owner: datetime.date
signature: birthday.year
summary: The year of a date.
example:
  code: |
    from datetime import date
    print(date(2031, 5, 17).year)
  expectedOutput: '2031'
relatedIds: [datetime-date-month, datetime-date-day]
stepId: datetime/dates-are-objects
aliases: [getFullYear, year of a date]
