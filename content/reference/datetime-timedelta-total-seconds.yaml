id: datetime-timedelta-total-seconds
kind: method
topic: Dates and times
name: total_seconds
owner: datetime.timedelta
signature: gap.total_seconds()
summary: Gives a whole length of time in seconds.
example:
  code: |
    from datetime import timedelta
    gap = timedelta(days=1, hours=2)
    print(gap.total_seconds() / 3600)
  expectedOutput: '26.0'
relatedIds: [datetime-timedelta-seconds, datetime-timedelta-days]
aliases: [duration in seconds, minutes between two times, hours between]
