id: dict-keys
kind: method
topic: Dictionaries
name: keys
owner: dict
signature: data.keys()
summary: Gives the keys of a dictionary, in the order they were added.
example:
  code: |
    prices = {"tea": 2, "pie": 6}
    print(list(prices.keys()))
  expectedOutput: '[''tea'', ''pie'']'
mistake: The result has no indexes. Wrap it in `list()` first.
relatedIds: [dict-values, dict-items]
stepId: looping-over-items/keys-and-values
aliases: [Object.keys, keySet, list of keys, all the keys]
