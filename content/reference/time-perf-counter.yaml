id: time-perf-counter
kind: function
topic: Dates and times
name: perf_counter
owner: time
signature: time.perf_counter()
summary: Reads a stopwatch, in seconds, for timing code.
example:
  code: |
    from time import perf_counter, sleep
    start = perf_counter()
    sleep(0.1)
    elapsed = perf_counter() - start
    print(elapsed > 0.05)
  expectedOutput: 'True'
mistake: One reading means nothing alone. Subtract an earlier one from it.
relatedIds: [time-time, time-sleep]
aliases: [stopwatch, time my code, elapsed time, performance.now, nanoTime, benchmark]
