id: collections-counter-subtract
kind: method
topic: Dictionaries
name: subtract
owner: collections.Counter
signature: counts.subtract(items)
summary: Takes items away from the counts, which may go below zero.
parameters:
  items: The things to take away, or a dictionary of counts.
example:
  code: |
    from collections import Counter
    stock = Counter(tea=3)
    stock.subtract(["tea", "jam"])
    print(stock)
  expectedOutput: 'Counter({''tea'': 2, ''jam'': -1})'
relatedIds: [collections-counter-update, collections-counter-total]
aliases: [take from a tally, reduce counts]
