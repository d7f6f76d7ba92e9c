id: datetime-date-fromisoformat
kind: method
topic: Dates and times
name: fromisoformat
owner: datetime.date
signature: date.fromisoformat(text)
summary: Makes a date from text written as year-month-day.
parameters:
  text: A date such as `"2031-05-17"`. An impossible one raises a `ValueError`.
example:
  code: |
    from datetime import date
    text = "2031-05-17"
    print(date.fromisoformat(text).day)
  expectedOutput: '17'
relatedIds: [datetime-date-isoformat, datetime-datetime-strptime]
stepId: datetime/dates-are-objects
aliases: [parse an ISO date, YYYY-MM-DD to date, LocalDate.parse]
