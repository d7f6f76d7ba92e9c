id: datetime-utc
kind: attribute
topic: Dates and times
name: UTC
owner: datetime
signature: datetime.UTC
summary: The time zone from which all the others are measured.
example:
  code: |
    from datetime import UTC, datetime
    print(datetime(2031, 5, 17,
                   tzinfo=UTC))
  expectedOutput: '2031-05-17 00:00:00+00:00'
relatedIds: [datetime-timezone, datetime-datetime-astimezone]
aliases: [GMT, universal time, Zulu time]
