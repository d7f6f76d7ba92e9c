id: sum
kind: builtin
topic: Numbers
name: sum
signature: sum(numbers, start=0)
summary: Adds up a collection of numbers.
parameters:
  numbers: A list, or any other collection, of numbers.
  start=0: The number to start from.
example:
  code: |
    prices = [4, 10, 7]
    print(sum(prices))
    print(sum(prices) / len(prices))
  expectedOutput: |
    21
    7.0
mistake: 'It takes one collection: `sum([1, 2, 3])`, not `sum(1, 2, 3)`.'
relatedIds: [len, statistics-mean, generator-expression]
stepId: searching-and-summing/sum-min-max
aliases: [total, add up a list, add all numbers, SUMIF, grand total]
