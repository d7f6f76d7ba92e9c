id: garden-path-patterns
title: Pave the garden path
track: interview
topic: Dynamic programming
difficulty: easy
lessonIds: [return-values, changing-a-list, dynamic-programming]
body: |
  You are laying one row of slabs to make a path of exactly `length`
  feet. `slabs` lists the different lengths on sale, in whole feet, and
  you can buy any number of each.

  Return how many patterns are possible. The same slabs in another order
  make a different pattern. `length` is at least 1.

  A path of `7` with slabs of `[2, 3]` has `3` patterns: 2-2-3, 2-3-2
  and 3-2-2.

  A path can be 100 feet long, with far too many patterns to count one
  by one.
starterCode: |
  def count_patterns(length, slabs):
solution: |
  def count_patterns(length, slabs):
      counts = [1]
      for end in range(1, length + 1):
          total = 0
          for slab in slabs:
              if slab <= end:
                  total += counts[end - slab]
          counts.append(total)
      return counts[length]
slowSolution: |
  def count_patterns(length, slabs):
      if length <= 0:
          return int(length == 0)
      return sum(
          count_patterns(length - slab, slabs)
          for slab in slabs
      )
incorrectSolutions:
  - |
    def count_patterns(length, slabs):
        counts = [1]
        for end in range(1, length + 1):
            total = 0
            for slab in slabs:
                if slab < end:
                    total += counts[end - slab]
            counts.append(total)
        return counts[length]
tests:
  - testCode: print(count_patterns(7, [2, 3]))
    expectedStdout: '3'
  - testCode: print(count_patterns(4, [1, 2]))
    expectedStdout: '5'
  - testCode: print(count_patterns(5, [2, 4]))
    expectedStdout: '0'
  - testCode: print(count_patterns(1, [1]))
    expectedStdout: '1'
    hidden: true
  - testCode: print(count_patterns(6, [9, 3, 1]))
    expectedStdout: '6'
    hidden: true
  - testCode: print(count_patterns(3, [5]))
    expectedStdout: '0'
    hidden: true
  - testCode: print(count_patterns(100, [2, 3]))
    expectedStdout: '670976837021'
    timeoutExplanation: There are over 600 billion patterns. Work out the count for each shorter path once, and keep it in a list.
hints:
  - Take away the last slab, and what is left is a pattern for a shorter path.
  - 'Build a list of the counts for lengths 0, 1, 2 and so on. Length 0 has one pattern: no slabs at all.'
  - The count for `end` is the sum of `counts[end - slab]` over every slab that is no longer than `end`.
discussion:
  approach: Solve the smallest case first, store its answer, and build each larger answer from the stored ones. That is all that **dynamic programming** means. Here every pattern ends in some slab, so add up the counts of the paths that each slab would complete.
  cost: 'One step for each foot and each kind of slab: 200 steps to count over 600 billion patterns.'
  alternative: |
    Write the rule as recursion, and let `functools.cache` remember each
    result. This is called **memoisation**. Without it, the same lengths
    would be worked out billions of times.

    ```python
    from functools import cache

    def count_patterns(length, slabs):
        @cache
        def count_rest(rest):
            if rest <= 0:
                return 1 if rest == 0 else 0
            total = 0
            for slab in slabs:
                total += count_rest(rest - slab)
            return total

        return count_rest(length)
    ```
