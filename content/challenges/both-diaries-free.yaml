id: both-diaries-free
title: When are we both free?
track: interview
topic: Two pointers
difficulty: medium
lessonIds: [while-loops, unpacking, two-pointers]
body: |
  `mine` and `yours` list our free periods as `(start, end)` tuples of
  whole hours. Each list is in time order, may be empty, and has no
  periods that touch or overlap.

  Return the periods when we are both free for at least `hours` hours,
  as `(start, end)` pairs in time order. Give each period in full.
  `hours` is at least 1.

  With `[(9, 12), (14, 18)]`, `[(11, 17)]` and `2` hours, the answer is
  `[(14, 17)]`. We are also free from 11 to 12, but that is too short.
starterCode: |
  def find_shared(mine, yours, hours):
solution: |
  def find_shared(mine, yours, hours):
      shared = []
      i, j = 0, 0
      while i < len(mine) and j < len(yours):
          my_start, my_end = mine[i]
          your_start, your_end = yours[j]
          start = max(my_start, your_start)
          end = min(my_end, your_end)
          if end - start >= hours:
              shared.append((start, end))
          if my_end < your_end:
              i += 1
          else:
              j += 1
      return shared
incorrectSolutions:
  - |
    def find_shared(mine, yours, hours):
        shared = []
        i, j = 0, 0
        while i < len(mine) and j < len(yours):
            my_start, my_end = mine[i]
            your_start, your_end = yours[j]
            start = max(my_start, your_start)
            end = min(my_end, your_end)
            if end - start >= hours:
                shared.append((start, end))
            if my_start < your_start:
                i += 1
            else:
                j += 1
        return shared
tests:
  - testCode: |
      mine = [(9, 12), (14, 18)]
      result = find_shared(mine, [(11, 17)], 2)
      print([tuple(pair) for pair in result])
    expectedStdout: '[(14, 17)]'
  - testCode: |
      yours = [(9, 10), (13, 15)]
      result = find_shared([(8, 20)], yours, 1)
      print([tuple(pair) for pair in result])
    expectedStdout: '[(9, 10), (13, 15)]'
  - testCode: |
      yours = [(11, 13)]
      result = find_shared([(9, 11)], yours, 1)
      print([tuple(pair) for pair in result])
    expectedStdout: '[]'
  - testCode: |
      result = find_shared([], [(9, 17)], 1)
      print([tuple(pair) for pair in result])
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      result = find_shared([(9, 17)], [], 1)
      print([tuple(pair) for pair in result])
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      mine = [(6, 8), (9, 12), (15, 19)]
      yours = [(5, 12), (13, 14), (16, 22)]
      result = find_shared(mine, yours, 2)
      print([tuple(pair) for pair in result])
    expectedStdout: '[(6, 8), (9, 12), (16, 19)]'
    hidden: true
hints:
  - Two periods overlap from the later of their starts to the earlier of their ends.
  - Keep an index into each list. After comparing two periods, one of them can be of no further use.
  - 'Move past the period that **ends** first: `if my_end < your_end: i += 1`, and otherwise `j += 1`.'
discussion:
  approach: Compare the current period of each diary and keep their overlap if it is long enough. The period that ends first cannot meet anything later in the other diary, so its index moves on.
  cost: Each step finishes with one period, so diaries of n and m periods take at most n + m steps, written O(n + m).
  alternative: |
    Comparing every period with every other is simpler, and fine for one
    week's diary. It takes n times m steps.

    ```python
    from itertools import product

    def find_shared(mine, yours, hours):
        for first, second in product(mine, yours):
            start = max(first[0], second[0])
            end = min(first[1], second[1])
            if end - start >= hours:
                yield [start, end]
    ```
