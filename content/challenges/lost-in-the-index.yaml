id: lost-in-the-index
title: Lost in the index
track: interview
topic: Trees
difficulty: medium
lessonIds: [recursion, unpacking, binary-search-trees]
body: |
  A database keeps order numbers in a `tree`. A tree is `None` or a
  tuple `(number, left, right)` with two smaller trees. A search starts
  at the top, and goes left for a smaller number and right for a larger
  one, until it finds the number or reaches `None`.

  Some numbers were filed on the wrong side. Return those that a search
  would fail to find, in any order. All are different whole numbers from
  1 to 999.

  In `(50, (20, None, (60, None, None)), None)`, only `60` is lost: a
  search for it turns right at 50.
starterCode: |
  def find_lost(tree):
solution: |
  def collect_lost(tree, low, high):
      if tree is None:
          return []
      number, left, right = tree
      lost = []
      if number < low or number > high:
          lost.append(number)
      left_high = min(high, number)
      right_low = max(low, number)
      lost += collect_lost(left, low, left_high)
      lost += collect_lost(right, right_low, high)
      return lost

  def find_lost(tree):
      return collect_lost(tree, 1, 999)
incorrectSolutions:
  - |
    def collect_lost(tree, low, high):
        if tree is None:
            return []
        number, left, right = tree
        lost = []
        if number < low or number > high:
            lost.append(number)
        left_high = number
        right_low = max(low, number)
        lost += collect_lost(left, low, left_high)
        lost += collect_lost(right, right_low, high)
        return lost

    def find_lost(tree):
        return collect_lost(tree, 1, 999)
tests:
  - testCode: |
      tree = (
          50,
          (20, None, (60, None, None)),
          None,
      )
      print(sorted(find_lost(tree)))
    expectedStdout: '[60]'
  - testCode: |
      tree = (
          50,
          (1, None, None),
          (999, None, None),
      )
      print(sorted(find_lost(tree)))
    expectedStdout: '[]'
  - testCode: |
      tree = (
          5, (8, None, None),
          (2, None, None),
      )
      print(sorted(find_lost(tree)))
    expectedStdout: '[2, 8]'
  - testCode: print(sorted(find_lost(None)))
    expectedStdout: '[]'
    hidden: true
  - testCode: |
      tree = (
          50,
          (
              70,
              (60, (10, None, None), None),
              None,
          ),
          None,
      )
      print(sorted(find_lost(tree)))
    expectedStdout: '[60, 70]'
    hidden: true
  - testCode: |
      tree = (
          50,
          None,
          (
              30,
              None,
              (40, None, (90, None, None)),
          ),
      )
      print(sorted(find_lost(tree)))
    expectedStdout: '[30, 40]'
    hidden: true
  - testCode: |
      tree = (
          50,
          None,
          (80, (45, None, None), None),
      )
      print(sorted(find_lost(tree)))
    expectedStdout: '[45]'
    hidden: true
hints:
  - Comparing a number with its parent is not enough. Every turn on the way down limits which numbers can arrive there.
  - Write a helper that also takes `low` and `high`, the range of numbers whose search reaches this point.
  - Go left with `low, min(high, number)` and right with `max(low, number), high`. A number outside its range is lost, but those below it may not be.
discussion:
  approach: 'This is a **binary search tree**. Pass the allowed range down as you go: a left turn may lower its top, and a right turn may raise its bottom. `min` and `max` stop a misfiled number from widening the range.'
  cost: Each number is checked once, so a tree twice as big takes twice the time, written O(n).
  alternative: |
    List every number, and really search for each. It is easy to trust,
    but it walks down from the top once for every number.

    ```python
    def list_numbers(tree):
        if tree:
            yield tree[0]
            yield from list_numbers(tree[1])
            yield from list_numbers(tree[2])

    def find_lost(tree):
        for target in list_numbers(tree):
            node = tree
            while node and node[0] != target:
                side = 1 if target < node[0] else 2
                node = node[side]
            if node is None:
                yield target
    ```
