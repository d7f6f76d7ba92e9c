id: collections-counter-update
kind: method
topic: Dictionaries
name: update
owner: collections.Counter
signature: counts.update(items)
summary: Counts more items, adding to the counts so far.
parameters:
  items: The things to count, or a dictionary of counts.
example:
  code: |
    from collections import Counter
    stock = Counter(tea=3)
    stock.update(["tea", "jam"])
    print(stock)
  expectedOutput: 'Counter({''tea'': 4, ''jam'': 1})'
relatedIds: [collections-counter-subtract, dict-update]
aliases: [add to a tally, count more items]
