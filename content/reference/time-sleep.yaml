id: time-sleep
kind: function
topic: Dates and times
name: sleep
owner: time
signature: time.sleep(seconds)
summary: Pauses the program.
parameters:
  seconds: How long to wait, such as `0.5`.
example:
  code: |
    import time
    for number in [3, 2, 1]:
        print(number)
        time.sleep(0.1)
  expectedOutput: |
    3
    2
    1
mistake: It takes seconds, not milliseconds, and pauses count towards this app's 5-second limit.
relatedIds: [time-perf-counter, time]
aliases: [wait, pause, delay, setTimeout, Thread.sleep, countdown]
