id: fair-shares
title: Share it out fairly
track: interview
topic: Recursion
difficulty: hard
lessonIds: [recursion, searching-and-summing, sorting]
body: |
  A family is sharing out some heirlooms. `values` lists what each is
  worth: one to ten positive whole numbers. No item can be split or left
  over.

  Return `True` if the items can be divided between this number of
  `heirs` so that everyone gets the same total value, and `False` if
  not. There are one to four heirs.

  `[5, 4, 3, 3, 3]` works for `2` heirs: one gets 5 and 4, and the other
  gets the rest.
starterCode: |
  def can_share(values, heirs):
solution: |
  def can_fill(items, shares, target):
      if not items:
          return True
      value = items[0]
      rest = items[1:]
      for index in range(len(shares)):
          if shares[index] + value <= target:
              shares[index] += value
              if can_fill(rest, shares, target):
                  return True
              shares[index] -= value
      return False

  def can_share(values, heirs):
      if sum(values) % heirs != 0:
          return False
      target = sum(values) // heirs
      items = sorted(values, reverse=True)
      return can_fill(items, [0] * heirs, target)
incorrectSolutions:
  - |
    def can_share(values, heirs):
        shares = [0] * heirs
        for value in sorted(values, reverse=True):
            shares[shares.index(min(shares))] += value
        return min(shares) == max(shares)
tests:
  - testCode: print(can_share([5, 4, 3, 3, 3], 2))
    expectedStdout: 'True'
  - testCode: print(can_share([9, 2, 1], 2))
    expectedStdout: 'False'
  - testCode: |
      print(can_share([4, 4, 4], 3))
      print(can_share([4, 4, 4], 2))
    expectedStdout: |
      True
      False
  - testCode: print(can_share([7], 1))
    expectedStdout: 'True'
    hidden: true
  - testCode: print(can_share([6, 6], 3))
    expectedStdout: 'False'
    hidden: true
  - testCode: print(can_share([3, 2, 2], 2))
    expectedStdout: 'False'
    hidden: true
  - testCode: |
      values = [7, 6, 5, 4, 4, 3, 3, 2, 2]
      print(can_share(values, 3))
    expectedStdout: 'True'
    hidden: true
  - testCode: print(can_share([5, 5, 5, 5, 5, 3], 4))
    expectedStdout: 'False'
    hidden: true
  - testCode: print(can_share([3, 3, 2], 2))
    expectedStdout: 'False'
    hidden: true
  - testCode: print(can_share([5, 4, 3, 3, 3, 2], 2))
    expectedStdout: 'True'
    hidden: true
  - testCode: |
      values = [7, 7, 6, 6, 5, 5, 4, 4, 4]
      print(can_share(values, 4))
    expectedStdout: 'True'
    hidden: true
hints:
  - You know what each share must add up to. No simple rule says who gets which item, so be ready to try a choice and take it back.
  - Write a helper that offers the first item to each heir who has room for it, and calls itself with the remaining items.
  - Do `shares[index] += value` and make the call. If it fails, undo the choice with `shares[index] -= value` and try the next heir.
discussion:
  approach: 'This is **backtracking**: choose, explore, undo. No share may pass the target, so once every item is given out, all the shares must equal it. Starting with the most valuable items makes a bad choice fail sooner.'
  cost: At worst every item is tried with every heir, so with four heirs each extra item multiplies the work by four. Nobody knows a method that is quick for every large case.
  alternative: |
    Keep a set of every way that the shares could stand so far. Sorting
    each one merges those that differ only in who holds which share.

    ```python
    def can_share(values, heirs):
        target = sum(values) // heirs
        states = {(0,) * heirs}
        for value in values:
            previous, states = states, set()
            for state in previous:
                for index in range(heirs):
                    shares = list(state)
                    shares[index] += value
                    shares.sort()
                    if shares[-1] <= target:
                        states.add(tuple(shares))
        return bool(states)
    ```
