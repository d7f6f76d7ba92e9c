id: datetime-datetime-strptime
kind: method
topic: Dates and times
name: strptime
owner: datetime.datetime
signature: datetime.strptime(text, format)
summary: Reads a date and time from text in a layout that you describe.
parameters:
  text: The text to read.
  format: 'Its layout: `%d` day, `%m` month, `%Y` year, `%H` hour, `%M` minute.'
example:
  code: |
    from datetime import datetime
    print(datetime.strptime(
        "17/05/2031", "%d/%m/%Y"))
  expectedOutput: '2031-05-17 00:00:00'
mistake: '`%m` is the month, and `%M` is the minute.'
relatedIds: [datetime-datetime-strftime, datetime-datetime-fromisoformat]
stepId: datetime/dates-as-text
aliases: [parse a date, string to date, DATEVALUE, Date.parse, convert text to a date]
