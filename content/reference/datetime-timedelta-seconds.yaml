id: datetime-timedelta-seconds
kind: attribute
topic: Dates and times
name: seconds
owner: datetime.timedelta
signature: gap.seconds
summary: The seconds left over after the whole days in a length of time.
example:
  code: |
    from datetime import timedelta
    gap = timedelta(days=1, minutes=2)
    print(gap.seconds)
  expectedOutput: '120'
mistake: It leaves out the days. For the whole length, use `total_seconds()`.
relatedIds: [datetime-timedelta-total-seconds, datetime-timedelta-days]
aliases: [leftover seconds]
