id: statistics-variance
kind: function
topic: Numbers
name: variance
owner: statistics
signature: statistics.variance(data)
summary: 'Gives a sample''s variance: its standard deviation squared.'
parameters:
  data: At least two numbers.
example:
  code: |
    from statistics import variance
    print(variance([0, 10, 20]))
  expectedOutput: '100'
relatedIds: [statistics-stdev]
aliases: [VAR.S, sample variance]
