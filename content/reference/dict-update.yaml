id: dict-update
kind: method
topic: Dictionaries
name: update
owner: dict
signature: data.update(other)
summary: Adds the pairs of another dictionary, replacing values of shared keys.
parameters:
  other: A dictionary, or pairs of a key and a value.
example:
  code: |
    prices = {"tea": 2}
    prices.update({"tea": 3, "pie": 6})
    print(prices)
  expectedOutput: '{''tea'': 3, ''pie'': 6}'
mistake: It changes the dictionary itself and returns `None`.
relatedIds: [union, dict-setdefault]
aliases: [merge two dictionaries, Object.assign, putAll, add several keys]
