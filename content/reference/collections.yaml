id: collections
kind: module
topic: Dictionaries
name: collections
signature: import collections
summary: Extra containers for counting, grouping and queueing.
example:
  code: |
    from collections import Counter
    print(Counter("banana")["a"])
  expectedOutput: '3'
relatedIds: [collections-counter, collections-defaultdict, collections-deque, collections-namedtuple]
stepId: collections/counter
aliases: [containers, data structures]
