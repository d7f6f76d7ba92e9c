id: statistics-stdev
kind: function
topic: Numbers
name: stdev
owner: statistics
signature: statistics.stdev(data)
summary: 'Gives a sample''s standard deviation: how spread out it is.'
parameters:
  data: At least two numbers.
example:
  code: |
    from statistics import stdev
    print(stdev([9, 10, 11]))
    print(stdev([0, 10, 20]))
  expectedOutput: |
    1.0
    10.0
relatedIds: [statistics-variance, statistics-mean]
aliases: [standard deviation, STDEV.S, spread]
