id: operator-itemgetter
kind: function
topic: Algorithms
name: itemgetter
owner: operator
signature: itemgetter(*keys)
summary: Makes a function that picks an item by its index or key.
parameters:
  '*keys': The index or key to pick. Several give a tuple.
example:
  code: |
    from operator import itemgetter
    menu = [("pie", 6), ("tea", 2)]
    print(min(menu, key=itemgetter(1)))
  expectedOutput: ('tea', 2)
relatedIds: [operator-attrgetter, sorted, lambda]
aliases: [sort by a column, sort by the second item, pluck]
