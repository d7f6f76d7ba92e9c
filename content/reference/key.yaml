id: key
kind: term
topic: Dictionaries
name: key
summary: The label under which a dictionary stores a value.
example:
  code: |
    prices = {"tea": 2}
    prices["tea"] = 3
    print(prices)
  expectedOutput: '{''tea'': 3}'
mistake: Each key appears once. Assigning to it again replaces its value.
relatedIds: [dictionary, hashable, dict-keys]
stepId: dictionaries/why-dictionaries
aliases: [dictionary key, label, lookup name]
