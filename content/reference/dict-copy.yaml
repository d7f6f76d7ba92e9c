id: dict-copy
kind: method
topic: Dictionaries
name: copy
owner: dict
signature: data.copy()
summary: Makes a new dictionary with the same pairs.
example:
  code: |
    prices = {"tea": 2}
    sale = prices.copy()
    sale["tea"] = 1
    print(prices, sale)
  expectedOutput: '{''tea'': 2} {''tea'': 1}'
mistake: Lists inside it are still shared. `copy.deepcopy()` copies those too.
relatedIds: [list-copy, copy-deepcopy]
stepId: nested-data/change-nested-data
aliases: [clone a dictionary, duplicate a dictionary]
