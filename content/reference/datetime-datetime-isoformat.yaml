id: datetime-datetime-isoformat
kind: method
topic: Dates and times
name: isoformat
owner: datetime.datetime
signature: moment.isoformat()
summary: Writes a date and time as standard text, with a T between them.
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.isoformat())
  expectedOutput: '2031-05-17T09:30:00'
relatedIds: [datetime-datetime-fromisoformat, datetime-datetime-strftime]
aliases: [toISOString, ISO timestamp]
