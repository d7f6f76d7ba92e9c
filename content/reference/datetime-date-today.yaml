id: datetime-date-today
kind: method
topic: Dates and times
name: today
owner: datetime.date
signature: date.today()
summary: Gives today's date, from the device's clock.
example:
  code: |
    from datetime import date
    today = date.today()
    print(today > date(2000, 1, 1))
  expectedOutput: 'True'
relatedIds: [datetime-datetime-now, datetime-date]
stepId: datetime/dates-are-objects
aliases: [today's date, current date, current year, LocalDate.now]
