id: bisect
kind: module
topic: Algorithms
name: bisect
signature: import bisect
summary: Searches a sorted list quickly, by halving.
example:
  code: |
    import bisect
    times = [9, 12, 17]
    bisect.insort(times, 14)
    print(times)
  expectedOutput: '[9, 12, 14, 17]'
relatedIds: [bisect-bisect-left, bisect-bisect-right, binary-search]
stepId: binary-search/bisect
aliases: [sorted list search, insort, keep a list sorted]
