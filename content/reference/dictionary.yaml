id: dictionary
kind: syntax
topic: Dictionaries
name: dictionary
signature: '{key: value}'
summary: Stores values under keys, so that you can look them up.
example:
  code: |
    prices = {"tea": 2}
    prices["pie"] = 6
    print(prices["tea"])
    print(prices)
  expectedOutput: |
    2
    {'tea': 2, 'pie': 6}
mistake: Reading a missing key with square brackets raises a `KeyError`.
relatedIds: [dict-get, dict-items, key, dict, key-error]
stepId: dictionaries/look-up
aliases: [map, HashMap, hash table, associative array, lookup table, key value, make a dictionary, add to a dictionary, '{}', object literal]
concepts: ['syntax:dict']
