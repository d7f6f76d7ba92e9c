id: time-time
kind: function
topic: Dates and times
name: time
owner: time
signature: time.time()
summary: Gives the seconds since the start of 1970, in UTC.
example:
  code: |
    import time
    years = time.time() / 31_557_600
    print(years > 50)
  expectedOutput: 'True'
relatedIds: [time-perf-counter, datetime-datetime-now]
aliases: [Date.now, currentTimeMillis, current timestamp, epoch]
