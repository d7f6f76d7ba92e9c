id: datetime-timedelta-days
kind: attribute
topic: Dates and times
name: days
owner: datetime.timedelta
signature: gap.days
summary: The whole days in a length of time.
example:
  code: |
    from datetime import date
    trip = date(2031, 5, 17)
    gap = trip - date(2031, 5, 1)
    print(gap.days)
  expectedOutput: '16'
relatedIds: [datetime-timedelta-total-seconds, datetime-timedelta]
stepId: datetime/date-sums
aliases: [days between two dates, DATEDIF, days until, subtract dates]
