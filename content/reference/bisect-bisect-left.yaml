id: bisect-bisect-left
kind: function
topic: Algorithms
name: bisect_left
owner: bisect
signature: bisect_left(items, value, key=None)
summary: Finds where a value belongs in a sorted list, before any equal ones.
parameters:
  items: A list that is already sorted.
  value: The value to place.
  key=None: A function that gives what each item is sorted by. It is not applied to `value`.
example:
  code: |
    from bisect import bisect_left
    buses = [9, 12, 17]
    print(bisect_left(buses, 12))
    print(bisect_left(buses, 13))
  expectedOutput: |
    1
    2
relatedIds: [bisect-bisect-right, binary-search]
stepId: binary-search/bisect
aliases: [lower_bound, binarySearch, insertion point]
