id: datetime-datetime-now
kind: method
topic: Dates and times
name: now
owner: datetime.datetime
signature: datetime.now(tz=None)
summary: Gives the date and time now, from the device's clock.
parameters:
  tz=None: A time zone. Leave it out for local time.
example:
  code: |
    from datetime import datetime
    now = datetime.now()
    print(0 <= now.hour <= 23)
  expectedOutput: 'True'
mistake: After a plain `import datetime`, it is `datetime.datetime.now()`.
relatedIds: [datetime-date-today, datetime-datetime-strftime, time-time]
aliases: [current time, what time is it, current date and time]
