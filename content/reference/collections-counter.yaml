id: collections-counter
kind: class
topic: Dictionaries
name: Counter
owner: collections
signature: Counter(items)
summary: A dictionary that counts how often each item appears.
parameters:
  items: The things to count. Optional.
example:
  code: |
    from collections import Counter
    votes = Counter(["no", "yes", "no"])
    print(votes["no"])
    print(votes["maybe"])
  expectedOutput: |
    2
    0
mistake: Given a string, it counts characters. To count words, `split()` it first.
relatedIds: [collections-counter-most-common, collections-counter-total, collections-defaultdict]
stepId: collections/counter
aliases: [tally, frequency, count words, count each item, histogram, multiset]
