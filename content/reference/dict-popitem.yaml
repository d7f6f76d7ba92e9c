id: dict-popitem
kind: method
topic: Dictionaries
name: popitem
owner: dict
signature: data.popitem()
summary: Removes the pair that was added last, and returns it.
example:
  code: |
    prices = {"tea": 2, "pie": 6}
    print(prices.popitem())
    print(prices)
  expectedOutput: |
    ('pie', 6)
    {'tea': 2}
relatedIds: [dict-pop]
aliases: [remove the last entry, take the newest pair]
