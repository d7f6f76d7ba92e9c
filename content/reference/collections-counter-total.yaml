id: collections-counter-total
kind: method
topic: Dictionaries
name: total
owner: collections.Counter
signature: counts.total()
summary: Adds up all the counts.
example:
  code: |
    from collections import Counter
    stock = Counter(tea=3, jam=2)
    print(stock.total())
  expectedOutput: '5'
relatedIds: [collections-counter-most-common, sum]
aliases: [sum of counts, total votes]
