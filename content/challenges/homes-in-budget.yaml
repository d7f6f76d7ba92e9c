id: homes-in-budget
title: Homes within budget
track: interview
topic: Binary search
difficulty: medium
lessonIds: [splitting-up-a-program, lists, binary-search]
body: |
  A property site shows how many homes match as you drag its price
  sliders. `prices` is a sorted list of whole numbers, lowest first. It
  may be empty or have repeats.

  Return how many prices are from `least` to `most`, including both.
  These are whole numbers too, and `least` is never above `most`.

  In `[90, 120, 120, 150, 200]`, there are `3` prices from `100` to
  `150`.

  Your function is called 5,000 times on 300,000 prices, so it cannot
  read them all.
starterCode: |
  def count_homes(prices, least, most):
solution: |
  def count_below(prices, limit):
      low = 0
      high = len(prices)
      while low < high:
          middle = (low + high) // 2
          if prices[middle] < limit:
              low = middle + 1
          else:
              high = middle
      return low

  def count_homes(prices, least, most):
      start = count_below(prices, least)
      end = count_below(prices, most + 1)
      return end - start
slowSolution: |
  def count_homes(prices, least, most):
      count = 0
      for price in prices:
          if least <= price <= most:
              count += 1
      return count
incorrectSolutions:
  - |
    def count_below(prices, limit):
        low = 0
        high = len(prices)
        while low < high:
            middle = (low + high) // 2
            if prices[middle] < limit:
                low = middle + 1
            else:
                high = middle
        return low

    def count_homes(prices, least, most):
        start = count_below(prices, least)
        end = count_below(prices, most)
        return end - start
tests:
  - testCode: |
      prices = [90, 120, 120, 150, 200]
      print(count_homes(prices, 100, 150))
    expectedStdout: '3'
  - testCode: |
      prices = [80, 80, 80, 80]
      print(count_homes(prices, 80, 80))
    expectedStdout: '4'
  - testCode: print(count_homes([70, 95], 75, 90))
    expectedStdout: '0'
  - testCode: print(count_homes([], 0, 500))
    expectedStdout: '0'
    hidden: true
  - testCode: |
      prices = [59, 60, 61, 62, 63]
      print(count_homes(prices, 60, 61))
    expectedStdout: '2'
    hidden: true
  - testCode: print(count_homes([10, 20, 30], 0, 999))
    expectedStdout: '3'
    hidden: true
  - testCode: print(count_homes([10, 20, 30], 31, 40))
    expectedStdout: '0'
    hidden: true
  - testCode: print(count_homes([50], 10, 50))
    expectedStdout: '1'
    hidden: true
  - testCode: |
      prices = list(range(300_000))
      total = 0
      for least in range(5_000):
          most = least + 249_999
          total += count_homes(prices, least, most)
      print(total)
    expectedStdout: '1250000000'
    timeoutExplanation: Reading 300,000 prices 5,000 times is over a billion steps. Find where the matches start and end by halving, and subtract.
hints:
  - The matching prices sit next to each other, so you need only where they start and where they stop.
  - Write a helper that uses binary search to count the prices below a limit, and call it twice.
  - The answer is `count_below(prices, most + 1) - count_below(prices, least)`.
discussion:
  approach: In a sorted list, the index of the first price that reaches a limit is also the number of prices below it. Two binary searches find the two edges. Neither stops on an equal price, since there may be more of them to the left.
  cost: Each search halves the list about 18 times, however many homes match. Twice the prices add one step, which is written O(log n).
  alternative: |
    The `bisect` module has a search for each edge: `bisect_left` stops
    before equal values, and `bisect_right` after them.

    ```python
    from bisect import bisect_left, bisect_right

    def count_homes(prices, least, most):
        start = bisect_left(prices, least)
        return bisect_right(prices, most) - start
    ```
