id: two-to-a-parcel
title: Two to a parcel
track: interview
topic: Two pointers
difficulty: medium
lessonIds: [while-loops, sorting, two-pointers]
body: |
  A courier charges by the parcel. A parcel holds one or two items, and
  may weigh up to and including `limit` kilograms.

  `weights` lists your items in no particular order, and none is over
  the limit by itself. Return the fewest parcels that will carry them
  all, which is `0` for no items.

  With `[7, 2, 5, 3]` and a limit of `9`, you need `2` parcels: 7 with
  2, and 5 with 3.
starterCode: |
  def count_parcels(weights, limit):
solution: |
  def count_parcels(weights, limit):
      items = sorted(weights)
      low = 0
      high = len(items) - 1
      parcel_count = 0
      while low <= high:
          if items[low] + items[high] <= limit:
              low += 1
          high -= 1
          parcel_count += 1
      return parcel_count
incorrectSolutions:
  - |
    def count_parcels(weights, limit):
        items = sorted(weights)
        low = 0
        high = len(items) - 1
        parcel_count = 0
        while low < high:
            if items[low] + items[high] <= limit:
                low += 1
            high -= 1
            parcel_count += 1
        return parcel_count
tests:
  - testCode: print(count_parcels([7, 2, 5, 3], 9))
    expectedStdout: '2'
  - testCode: print(count_parcels([6, 6, 6], 10))
    expectedStdout: '3'
  - testCode: print(count_parcels([1, 1, 1, 1, 1], 20))
    expectedStdout: '3'
  - testCode: print(count_parcels([], 5))
    expectedStdout: '0'
    hidden: true
  - testCode: print(count_parcels([4], 4))
    expectedStdout: '1'
    hidden: true
  - testCode: print(count_parcels([1, 9, 8, 2], 10))
    expectedStdout: '2'
    hidden: true
  - testCode: print(count_parcels([10, 3, 9, 4, 8], 10))
    expectedStdout: '4'
    hidden: true
hints:
  - The heaviest item has to go in some parcel. Which item has the best chance of fitting in with it?
  - Sort the weights, and keep one index at the light end and one at the heavy end.
  - Each turn sends off the item at `high`. Move `low` as well only if `items[low] + items[high] <= limit`.
discussion:
  approach: Sort, then deal with the heaviest item left. If even the lightest does not fit beside it, nothing will, and it travels alone. If the lightest does fit, pairing them loses nothing, since any other partner of the heaviest would fit with every remaining item too.
  cost: 'The loop takes one step for each parcel. Sorting costs the most: O(n log n), which means that twice the items take a little over twice the time.'
  alternative: |
    A `deque` lets you take items from either end quickly, so the indexes
    disappear.

    ```python
    from collections import deque

    def count_parcels(weights, limit):
        items = deque(sorted(weights))
        parcel_count = 0
        while items:
            spare = limit - items.pop()
            if items and items[0] <= spare:
                items.popleft()
            parcel_count += 1
        return parcel_count
    ```
