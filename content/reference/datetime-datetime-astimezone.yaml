id: datetime-datetime-astimezone
kind: method
topic: Dates and times
name: astimezone
owner: datetime.datetime
signature: moment.astimezone(tz=None)
summary: Gives the same moment as the clocks in another time zone show it.
parameters:
  tz=None: The time zone. Leave it out for local time.
example:
  code: |
    from datetime import UTC, datetime
    text = "2031-05-17 09:30+02:00"
    rome = datetime.fromisoformat(text)
    print(rome.astimezone(tz=UTC))
  expectedOutput: '2031-05-17 07:30:00+00:00'
relatedIds: [datetime-timezone, datetime-utc]
aliases: [convert time zones, to UTC, local time]
