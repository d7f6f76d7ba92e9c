id: datetime-datetime-timestamp
kind: method
topic: Dates and times
name: timestamp
owner: datetime.datetime
signature: moment.timestamp()
summary: Gives the seconds from the start of 1970, in UTC, to this moment.
example:
  code: |
    from datetime import UTC, datetime
    moment = datetime(1970, 1, 2,
                      tzinfo=UTC)
    print(moment.timestamp())
  expectedOutput: '86400.0'
relatedIds: [time-time, datetime-utc]
aliases: [Unix time, epoch seconds, getTime]
