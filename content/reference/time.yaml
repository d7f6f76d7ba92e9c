id: time
kind: module
topic: Dates and times
name: time
signature: import time
summary: Pauses a program and measures how long things take.
example:
  code: |
    import time
    print("Ready")
    time.sleep(0.1)
    print("Go")
  expectedOutput: |
    Ready
    Go
relatedIds: [time-sleep, time-perf-counter, time-time, datetime]
aliases: [clock, timer, time.h]
