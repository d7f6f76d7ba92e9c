id: itertools-groupby
kind: function
topic: Algorithms
name: groupby
owner: itertools
signature: groupby(items, key=None)
summary: Groups neighbouring items that are alike.
parameters:
  items: The items to group.
  key=None: A function that gives what to compare for each item.
example:
  code: |
    from itertools import groupby
    for result, run in groupby("WWLW"):
        print(result, len(list(run)))
  expectedOutput: |
    W 2
    L 1
    W 1
mistake: It groups only neighbours. Sort first to bring all the like items together.
relatedIds: [collections-defaultdict, sorted]
aliases: [consecutive runs, streaks, run length encoding]
