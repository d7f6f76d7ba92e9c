id: statistics-statistics-error
kind: exception
topic: Numbers
name: StatisticsError
owner: statistics
summary: Raised when there is too little data, as for the mean of nothing.
example:
  code: |
    import statistics
    try:
        statistics.mean([])
    except statistics.StatisticsError:
        print("No scores yet")
  expectedOutput: No scores yet
relatedIds: [statistics-mean, value-error]
aliases: [average of an empty list, requires at least one data point]
