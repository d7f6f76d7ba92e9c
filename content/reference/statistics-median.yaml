id: statistics-median
kind: function
topic: Numbers
name: median
owner: statistics
signature: statistics.median(data)
summary: Gives the middle value, or the average of the middle two.
parameters:
  data: The numbers, in any order.
example:
  code: |
    from statistics import median
    print(median([90, 2, 3]))
    print(median([1, 2, 3, 90]))
  expectedOutput: |
    3
    2.5
relatedIds: [statistics-mean, statistics-mode]
stepId: math-and-statistics/three-averages
aliases: [middle value, typical value, midpoint]
