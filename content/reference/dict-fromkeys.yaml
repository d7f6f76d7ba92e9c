id: dict-fromkeys
kind: method
topic: Dictionaries
name: fromkeys
owner: dict
signature: dict.fromkeys(keys, value)
summary: Makes a dictionary in which every key starts with the same value.
parameters:
  keys: The keys.
  value: The value for them all. Leave it out for `None`.
example:
  code: |
    names = ["Ana", "Ben"]
    print(dict.fromkeys(names, 0))
  expectedOutput: '{''Ana'': 0, ''Ben'': 0}'
mistake: With `[]` as the value, every key shares one list. Use a dict comprehension instead.
relatedIds: [dict, dict-comprehension, set]
aliases: [dictionary from a list, same value for every key, remove duplicates and keep order]
