id: datetime-datetime-fromisoformat
kind: method
topic: Dates and times
name: fromisoformat
owner: datetime.datetime
signature: datetime.fromisoformat(text)
summary: Makes a date and time from text such as `"2031-05-17 09:30"`.
parameters:
  text: The date as year-month-day, then the time, if there is one.
example:
  code: |
    from datetime import datetime
    text = "2031-05-17T09:30"
    print(datetime.fromisoformat(text))
  expectedOutput: '2031-05-17 09:30:00'
relatedIds: [datetime-datetime-isoformat, datetime-datetime-strptime]
aliases: [parse an ISO timestamp]
