id: dict
kind: builtin
topic: Dictionaries
name: dict
signature: dict(pairs)
summary: Makes a dictionary from pairs of keys and values.
parameters:
  pairs: Pairs of a key and a value, or another dictionary. Optional.
example:
  code: |
    names = ["tea", "pie"]
    prices = [2, 6]
    print(dict(zip(names, prices)))
  expectedOutput: '{''tea'': 2, ''pie'': 6}'
relatedIds: [dictionary, zip, dict-fromkeys]
stepId: looping-over-items/pairs-to-dictionary
aliases: [two lists to a dictionary, pairs to dictionary, Object.fromEntries, new Map, convert to a dictionary]
