id: datetime-timezone
kind: class
topic: Dates and times
name: timezone
owner: datetime
signature: timezone(offset)
summary: A time zone at a fixed distance from UTC.
parameters:
  offset: 'A `timedelta`: how far the zone is ahead of UTC.'
example:
  code: |
    import datetime as dt
    offset = dt.timedelta(hours=9)
    print(dt.timezone(offset))
  expectedOutput: UTC+09:00
mistake: A fixed offset does not follow summer time.
relatedIds: [datetime-utc, datetime-datetime-astimezone]
aliases: [time zone, UTC offset, ZoneOffset]
