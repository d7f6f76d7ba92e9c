id: first-broken-version
title: When did it break?
track: interview
topic: Binary search
difficulty: easy
lessonIds: [while-loops, functions-as-values, binary-search]
body: |
  A shared spreadsheet has versions numbered from 1 to `count`. At some
  point a formula may have broken, and then it stayed broken in every
  later version.

  `is_broken` is a function: `is_broken(7)` returns `True` if version 7
  is broken. Return the number of the first broken version, or `None` if
  even the latest is fine. `count` is at least 1.

  With `10` versions, of which 7 to 10 are broken, the answer is `7`.

  There can be two billion versions, so you cannot try them all.
starterCode: |
  def find_break(count, is_broken):
solution: |
  def find_break(count, is_broken):
      if not is_broken(count):
          return None
      low = 1
      high = count
      while low < high:
          middle = (low + high) // 2
          if is_broken(middle):
              high = middle
          else:
              low = middle + 1
      return low
slowSolution: |
  def find_break(count, is_broken):
      for version in range(1, count + 1):
          if is_broken(version):
              return version
incorrectSolutions:
  - |
    def find_break(count, is_broken):
        if not is_broken(count):
            return None
        low = 1
        high = count
        while low < high:
            middle = (low + high) // 2
            if is_broken(middle):
                high = middle - 1
            else:
                low = middle + 1
        return low
tests:
  - testCode: 'print(find_break(10, lambda n: n >= 7))'
    expectedStdout: '7'
  - testCode: 'print(find_break(5, lambda n: False))'
    expectedStdout: None
  - testCode: 'print(find_break(8, lambda n: True))'
    expectedStdout: '1'
  - testCode: 'print(find_break(1, lambda n: True))'
    expectedStdout: '1'
    hidden: true
  - testCode: 'print(find_break(9, lambda n: n >= 9))'
    expectedStdout: '9'
    hidden: true
  - testCode: 'print(find_break(9, lambda n: n >= 5))'
    expectedStdout: '5'
    hidden: true
  - testCode: 'print(find_break(9, lambda n: n >= 6))'
    expectedStdout: '6'
    hidden: true
  - testCode: |
      def is_broken(version):
          return version >= 1_234_567_890

      count = 2_000_000_000
      print(find_break(count, is_broken))
    expectedStdout: '1234567890'
    timeoutExplanation: Trying versions one by one takes hundreds of millions of calls. Testing the middle one rules out half of them at once.
hints:
  - If the middle version is broken, what do you know about all the later ones?
  - Keep `low` and `high`, the first and last versions that could be the answer, and loop until they meet.
  - If `is_broken(middle)`, set `high = middle`, because it might be the first. Otherwise set `low = middle + 1`.
discussion:
  approach: Test the middle of the range and keep the half that must hold the answer. This is **binary search**, and it works whenever the answers go no, no, no, yes, yes. Programmers use it to find the change that introduced a bug.
  cost: Two billion versions need about 31 tests, and doubling the versions adds just one more. That is written O(log n).
  alternative: |
    `bisect_left` is a ready-made binary search. `False` sorts before
    `True`, so it can find the first `True`, and a `range` takes up almost
    no memory.

    ```python
    from bisect import bisect_left

    def find_break(count, is_broken):
        versions = range(1, count + 1)
        index = bisect_left(
            versions, True, key=is_broken
        )
        return index + 1 if index < count else None
    ```
