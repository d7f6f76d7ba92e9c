id: statistics-mode
kind: function
topic: Numbers
name: mode
owner: statistics
signature: statistics.mode(data)
summary: Gives the most common value, or the first of them in a tie.
parameters:
  data: The values, which need not be numbers.
example:
  code: |
    from statistics import mode
    print(mode(["M", "L", "M", "S"]))
  expectedOutput: M
relatedIds: [statistics-mean, collections-counter-most-common]
stepId: math-and-statistics/three-averages
aliases: [most frequent value, commonest, most popular]
