id: dict-get
kind: method
topic: Dictionaries
name: get
owner: dict
signature: data.get(key, default)
summary: Looks up a key, with a fallback if it is missing.
parameters:
  key: The key to look up.
  default: What to return if it is missing. Leave it out for `None`.
example:
  code: |
    prices = {"tea": 2}
    print(prices.get("tea"))
    print(prices.get("pie"))
    print(prices.get("pie", 0))
  expectedOutput: |
    2
    None
    0
mistake: 'It takes round brackets: `prices.get("tea")`, not `prices.get["tea"]`.'
relatedIds: [dict-setdefault, key-error, in]
stepId: missing-keys/get-with-default
aliases: [getOrDefault, look up a key safely, default for a missing key, VLOOKUP, XLOOKUP, avoid KeyError]
