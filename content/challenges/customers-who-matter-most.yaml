id: customers-who-matter-most
title: The customers who matter most
track: work
topic: Reports
difficulty: medium
lessonIds: [sorting, counting-things]
body: |
  A few customers often bring in most of the money. Write
  `find_key_customers(sales, percent)`. Each sale is `(name, amount)`,
  with a whole amount above zero, and a name can appear many times.

  Rank customers by their total, biggest first, with ties in alphabetical
  order. Return names from the top of that ranking, stopping as soon as
  they make up at least `percent` of all sales. `percent` is from 1
  to 100. No sales give an empty list.

  With Ada on 50, Bex on 20 and Cal on 30, a `percent` of 80 gives
  `["Ada", "Cal"]`.
starterCode: |
  def find_key_customers(sales, percent):
solution: |
  def find_key_customers(sales, percent):
      totals = {}
      for name, amount in sales:
          totals.setdefault(name, 0)
          totals[name] += amount
      ranking = sorted(
          totals,
          key=lambda n: (-totals[n], n),
      )
      target = sum(totals.values()) * percent
      names = []
      subtotal = 0
      for name in ranking:
          names.append(name)
          subtotal += totals[name]
          if subtotal * 100 >= target:
              break
      return names
incorrectSolutions:
  - |
    def find_key_customers(sales, percent):
        totals = {}
        for name, amount in sales:
            totals.setdefault(name, 0)
            totals[name] += amount
        ranking = sorted(
            totals,
            key=lambda n: (-totals[n], n),
        )
        target = sum(totals.values()) * percent
        names = []
        subtotal = 0
        for name in ranking:
            names.append(name)
            subtotal += totals[name]
            if subtotal * 100 > target:
                break
        return names
tests:
  - testCode: |
      names = find_key_customers(
          [
              ("Ada", 50),
              ("Bex", 20),
              ("Cal", 30),
          ],
          80,
      )
      print(list(names))
    expectedStdout: '[''Ada'', ''Cal'']'
  - testCode: |
      names = find_key_customers(
          [
              ("Dev", 4),
              ("Eli", 6),
              ("Dev", 4),
          ],
          50,
      )
      print(list(names))
    expectedStdout: '[''Dev'']'
  - testCode: |
      names = find_key_customers([], 80)
      print(list(names))
    expectedStdout: '[]'
  - testCode: |
      names = find_key_customers(
          [
              ("Zed", 5),
              ("Mo", 5),
              ("Al", 5),
          ],
          60,
      )
      print(list(names))
    expectedStdout: '[''Al'', ''Mo'']'
    hidden: true
  - testCode: |
      names = find_key_customers(
          [("Al", 1), ("Jo", 999)],
          100,
      )
      print(list(names))
    expectedStdout: '[''Jo'', ''Al'']'
    hidden: true
  - testCode: |
      names = find_key_customers(
          [("Al", 21), ("Jo", 79)],
          80,
      )
      print(list(names))
    expectedStdout: '[''Jo'', ''Al'']'
    hidden: true
hints:
  - 'There are three stages: total by customer, sort, then keep a running total until it is big enough.'
  - A key of `(-total, name)` sorts by biggest total, then alphabetically.
  - After adding each name, `break` if `subtotal * 100 >= grand_total * percent`.
discussion:
  approach: This is known as a Pareto analysis. Multiplying both sides, rather than dividing, keeps the comparison in whole numbers, so exactly 80% is never missed through a rounding error.
  cost: Sorting is the slowest part. It is O(n log n), which means that twice the customers take a little over twice the time.
  alternative: |
    A `Counter` does the totals and the ranking. It keeps ties in the order
    that it met them, so feed it the sales sorted by name.

    ```python
    from collections import Counter

    def find_key_customers(sales, percent):
        totals = Counter()
        for name, amount in sorted(sales):
            totals[name] += amount
        remaining = totals.total() * percent
        for name, total in totals.most_common():
            if remaining > 0:
                yield name
            remaining -= total * 100
    ```
