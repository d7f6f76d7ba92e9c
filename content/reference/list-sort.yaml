id: list-sort
kind: method
topic: Lists and tuples
name: sort
owner: list
signature: items.sort(key=None, reverse=False)
summary: Puts the list itself in order.
parameters:
  key=None: A function that gives what to sort each item by. Give it by name, as in `key=len`.
  reverse=False: '`True` puts the largest first.'
example:
  code: |
    prices = [7, 2, 5]
    prices.sort()
    print(prices)
  expectedOutput: '[2, 5, 7]'
mistake: It returns `None`, so `prices = prices.sort()` loses the list.
relatedIds: [sorted, list-reverse, lambda]
stepId: sorting/sort-in-place
aliases: [sort a list in place, order a list, Collections.sort, qsort, arrange]
