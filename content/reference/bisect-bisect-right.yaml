id: bisect-bisect-right
kind: function
topic: Algorithms
name: bisect_right
owner: bisect
signature: bisect_right(items, value, key=None)
summary: Finds where a value belongs in a sorted list, after any equal ones.
parameters:
  items: A list that is already sorted.
  value: The value to place.
  key=None: A function that gives what each item is sorted by. It is not applied to `value`.
example:
  code: |
    from bisect import bisect_right
    band = bisect_right([50, 70], 70)
    print(["C", "B", "A"][band])
  expectedOutput: A
relatedIds: [bisect-bisect-left, binary-search]
stepId: binary-search/bisect
aliases: [upper_bound, grade boundaries, approximate match, which band]
