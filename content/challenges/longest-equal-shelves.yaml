id: longest-equal-shelves
title: Cut equal shelves
track: interview
topic: Binary search
difficulty: medium
lessonIds: [while-loops, lists, binary-search]
body: |
  You need `count` shelves, all the same length, cut from the `planks`
  in your shed. A plank can give several shelves, but offcuts cannot be
  joined, and the saw wastes nothing.

  All lengths are whole numbers, and `count` is at least 1. Return the
  greatest shelf length that gives enough shelves, or `0` if none does
  or there are no planks.

  With planks of `[200, 130, 50]`, the best for `5` shelves is `65`:
  three from the first plank and two from the second.

  Lengths can reach a billion, so trying each is too slow.
starterCode: |
  def find_length(planks, count):
solution: |
  def count_shelves(planks, length):
      total = 0
      for plank in planks:
          total += plank // length
      return total

  def find_length(planks, count):
      best = 0
      low = 1
      high = max(planks, default=0)
      while low <= high:
          length = (low + high) // 2
          total = count_shelves(planks, length)
          if total >= count:
              best = length
              low = length + 1
          else:
              high = length - 1
      return best
slowSolution: |
  def find_length(planks, count):
      length = 1
      while sum(plank // length for plank in planks) >= count:
          length += 1
      return length - 1
incorrectSolutions:
  - |
    def find_length(planks, count):
        return sum(planks) // count
tests:
  - testCode: print(find_length([200, 130, 50], 5))
    expectedStdout: '65'
  - testCode: print(find_length([90, 10], 1))
    expectedStdout: '90'
  - testCode: print(find_length([2, 3], 6))
    expectedStdout: '0'
  - testCode: print(find_length([], 2))
    expectedStdout: '0'
    hidden: true
  - testCode: print(find_length([2, 3], 5))
    expectedStdout: '1'
    hidden: true
  - testCode: print(find_length([60, 60, 60], 4))
    expectedStdout: '30'
    hidden: true
  - testCode: print(find_length([7, 11], 4))
    expectedStdout: '3'
    hidden: true
  - testCode: print(find_length([8], 4))
    expectedStdout: '2'
    hidden: true
  - testCode: |
      planks = [10**9, 7 * 10**8] * 10
      print(find_length(planks, 31))
    expectedStdout: '350000000'
    timeoutExplanation: There are hundreds of millions of lengths to try. Test the middle one, and you can rule out all the longer or all the shorter ones.
hints:
  - 'It is easy to check one length: each plank gives `plank // length` shelves.'
  - If a length gives enough shelves, so does every shorter one. So you can binary search the lengths from 1 to the longest plank. `max(planks, default=0)` gives 0 for an empty list.
  - When the middle length gives enough, remember it and set `low = length + 1`. Otherwise set `high = length - 1`.
discussion:
  approach: 'There is no sorted list here, but the possible answers are in order: short lengths work, long ones do not. So guess the middle, check it and halve the range. This is called **binary search on the answer**.'
  cost: A billion lengths take about 30 guesses, and each reads all n planks. That is written O(n log m), where log m is how often the longest length can be halved.
  alternative: |
    `bisect_left` can search a `range` of lengths for the first that
    fails. Its index is the number of lengths that work, which is also the
    longest of them.

    ```python
    from bisect import bisect_left

    def find_length(planks, count):
        def is_too_long(length):
            return count > sum(
                plank // length for plank in planks
            )

        longest = max(planks, default=0)
        lengths = range(1, longest + 1)
        return bisect_left(
            lengths, True, key=is_too_long
        )
    ```
