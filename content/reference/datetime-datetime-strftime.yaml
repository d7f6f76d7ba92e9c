id: datetime-datetime-strftime
kind: method
topic: Dates and times
name: strftime
owner: datetime.datetime
signature: moment.strftime(format)
summary: Writes a date and time as text in a layout that you choose.
parameters:
  format: 'Text with codes: `%d` day, `%m` month, `%Y` year, `%H` hour, `%M` minute.'
example:
  code: |
    from datetime import datetime
    start = datetime(2031, 5, 17, 9, 30)
    print(start.strftime("%d/%m %H:%M"))
  expectedOutput: 17/05 09:30
mistake: '`%m` is the month, and `%M` is the minute.'
relatedIds: [datetime-datetime-strptime, datetime-date-strftime]
stepId: datetime/dates-as-text
aliases: [format a time, time to string, SimpleDateFormat, 'HH:MM']
