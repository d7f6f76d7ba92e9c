id: statistics
kind: module
topic: Numbers
name: statistics
signature: import statistics
summary: Averages and measures of spread.
example:
  code: |
    import statistics
    waits = [2, 3, 25]
    print(statistics.mean(waits))
    print(statistics.median(waits))
  expectedOutput: |
    10
    3
relatedIds: [statistics-mean, statistics-median, statistics-mode, statistics-stdev]
stepId: math-and-statistics/three-averages
aliases: [stats, averages, analyse numbers]
