id: sorted
kind: builtin
topic: Lists and tuples
name: sorted
signature: sorted(items, key=None, reverse=False)
summary: Gives a new list with the items in order.
parameters:
  items: A list, or any other collection.
  key=None: A function that gives what to sort each item by. Give it by name, as in `key=len`.
  reverse=False: '`True` puts the largest first.'
example:
  code: |
    prices = [7, 2, 5]
    print(sorted(prices))
    print(sorted(prices, reverse=True))
    print(prices)
  expectedOutput: |
    [2, 5, 7]
    [7, 5, 2]
    [7, 2, 5]
mistake: Capitals sort before small letters. Use `key=str.lower` to ignore case.
relatedIds: [list-sort, reversed, lambda]
stepId: sorting/sorted-copy
aliases: [sort a list, put in order, alphabetical order, ascending, descending, sort a dictionary by value, toSorted, SORTBY, order by, rank]
