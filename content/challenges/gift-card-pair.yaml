id: gift-card-pair
title: Spend the gift card
track: interview
topic: Hashing
difficulty: easy
lessonIds: [return-values, sets, how-work-grows]
body: |
  You want to use up a gift card exactly, on two items. Return the
  prices of two different items that add up to `balance`, in either
  order, or `None` if there are none. Items may share a price, and at
  most one pair of prices fits.

  With the prices `[8, 3, 12, 5]` and a balance of `15`, the answer
  is `3` and `12`.

  The shop can have 50,000 items, so trying every pair is too slow.
starterCode: |
  def find_pair(prices, balance):
solution: |
  def find_pair(prices, balance):
      seen = set()
      for price in prices:
          rest = balance - price
          if rest in seen:
              return rest, price
          seen.add(price)
      return None
slowSolution: |
  def find_pair(prices, balance):
      for i, first in enumerate(prices):
          for second in prices[i + 1:]:
              if first + second == balance:
                  return first, second
incorrectSolutions:
  - |
    def find_pair(prices, balance):
        seen = set(prices)
        for price in prices:
            if balance - price in seen:
                return price, balance - price
tests:
  - testCode: |
      pair = find_pair([8, 3, 12, 5], 15)
      print(sorted(pair))
    expectedStdout: '[3, 12]'
  - testCode: print(find_pair([4, 9, 2], 20))
    expectedStdout: None
  - testCode: print(find_pair([5, 7], 10))
    expectedStdout: None
  - testCode: |
      pair = find_pair([6, 1, 6], 12)
      print(sorted(pair))
    expectedStdout: '[6, 6]'
    hidden: true
  - testCode: print(find_pair([], 10))
    expectedStdout: None
    hidden: true
  - testCode: |
      prices = list(range(1, 50_001))
      pair = find_pair(prices, 99_999)
      print(sorted(pair))
    expectedStdout: '[49999, 50000]'
    timeoutExplanation: 50,000 prices make over a billion pairs, and `in` on a list is a loop too. A set tells you in one step whether it holds a price.
hints:
  - Once you look at one price, you know exactly which other price would complete the pair.
  - Keep the prices that you have passed in a set, and ask whether the missing amount is `in` it.
  - 'In the loop, check `balance - price in seen` **before** you call `seen.add(price)`.'
discussion:
  approach: Go through the prices once and remember each in a set. Looking for the partner before adding the price stops an item from pairing with itself.
  cost: Twice the items take twice the time, which programmers write as O(n). The set needs room for every price.
  alternative: |
    Sort the prices and close in from both ends. Sorting makes it a
    little slower, O(n log n), but it needs no set.

    ```python
    def find_pair(prices, balance):
        row = sorted(prices)
        low, high = 0, len(row) - 1
        while low < high:
            total = row[low] + row[high]
            if total == balance:
                return [row[low], row[high]]
            if total < balance:
                low += 1
            else:
                high -= 1
        return None
    ```
