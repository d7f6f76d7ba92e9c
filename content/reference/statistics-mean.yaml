id: statistics-mean
kind: function
topic: Numbers
name: mean
owner: statistics
signature: statistics.mean(data)
summary: 'Gives the average: the total divided by the count.'
parameters:
  data: The numbers. There must be at least one.
example:
  code: |
    from statistics import mean
    print(mean([4, 5, 9]))
  expectedOutput: '6'
relatedIds: [statistics-median, statistics-mode, sum]
stepId: math-and-statistics/three-averages
aliases: [average, average of a list, avg, arithmetic mean, mean of a list]
