id: three-for-two
title: Three for two
track: everyday
topic: Lists
difficulty: easy
lessonIds: [looping-with-enumerate, sorting]
body: |
  In a bookshop's offer, the cheapest of any three books is free. You
  may group your books into threes however you like. Any left over cost
  their full price.

  Return the lowest total that you can pay for `prices`, a list of whole
  numbers. No books cost `0`.

  For `[4, 10, 7, 9]`, group 10, 9 and 7. The 7 is free, so you pay
  `23`.
starterCode: |
  def price_books(prices):
solution: |
  def price_books(prices):
      ordered = sorted(prices, reverse=True)
      total = 0
      for index, price in enumerate(ordered):
          if index % 3 != 2:
              total += price
      return total
incorrectSolutions:
  - |
    def price_books(prices):
        ordered = sorted(prices)
        total = 0
        for index, price in enumerate(ordered):
            if index % 3 != 2:
                total += price
        return total
tests:
  - testCode: print(price_books([4, 10, 7, 9]))
    expectedStdout: '23'
  - testCode: print(price_books([6, 8]))
    expectedStdout: '14'
  - testCode: print(price_books([1, 9, 2, 8, 3, 7]))
    expectedStdout: '22'
  - testCode: print(price_books([]))
    expectedStdout: '0'
    hidden: true
  - testCode: print(price_books([5] * 8))
    expectedStdout: '30'
    hidden: true
hints:
  - An expensive book can only be free beside two that cost at least as much.
  - Sort from dearest to cheapest. Every third book is then free.
  - Add a price only when `index % 3 != 2`.
discussion:
  approach: The best book that can be free is the third dearest. Take that saving, and the same is true of the books that remain. Always taking the best next step is called a greedy method.
  cost: Sorting is the main cost, and far less work than trying every grouping.
  alternative: |
    A slice with a step picks out the free books, to take off the full
    price.

    ```python
    def price_books(prices):
        row = sorted(prices, reverse=True)
        return sum(row) - sum(row[2::3])
    ```
