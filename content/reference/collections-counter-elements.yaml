id: collections-counter-elements
kind: method
topic: Dictionaries
name: elements
owner: collections.Counter
signature: counts.elements()
summary: Hands out each item as many times as its count.
example:
  code: |
    from collections import Counter
    order = Counter(tea=2, pie=1)
    print(list(order.elements()))
  expectedOutput: '[''tea'', ''tea'', ''pie'']'
relatedIds: [collections-counter-most-common, collections-counter-total]
aliases: [expand counts, tally to a list]
