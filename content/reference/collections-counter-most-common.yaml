id: collections-counter-most-common
kind: method
topic: Dictionaries
name: most_common
owner: collections.Counter
signature: counts.most_common(n=None)
summary: Lists items with their counts, from the most frequent down.
parameters:
  n=None: How many to list. Leave it out for all.
example:
  code: |
    from collections import Counter
    counts = Counter("banana")
    print(counts.most_common(2))
  expectedOutput: '[(''a'', 3), (''n'', 2)]'
mistake: Even `most_common(1)` is a list of pairs. The item itself is at `[0][0]`.
relatedIds: [collections-counter, statistics-mode]
stepId: collections/counter
aliases: [most frequent, top 3, most common word, ranking]
