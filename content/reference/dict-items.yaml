id: dict-items
kind: method
topic: Dictionaries
name: items
owner: dict
signature: data.items()
summary: Gives each key together with its value.
example:
  code: |
    prices = {"tea": 2, "pie": 6}
    for name, price in prices.items():
        print(name, price)
  expectedOutput: |
    tea 2
    pie 6
mistake: Without `.items()`, a loop over a dictionary gets only the keys.
relatedIds: [dict-keys, dict-values]
stepId: looping-over-items/both-with-items
aliases: [Object.entries, entrySet, loop through a dictionary, key value pairs, iterate over a dictionary]
