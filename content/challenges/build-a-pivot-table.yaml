id: build-a-pivot-table
title: Build a pivot table
track: work
topic: Reports
difficulty: hard
lessonIds: [counting-things, dict-and-set-comprehensions, grids]
body: |
  Write `build_pivot(sales)`. Each sale is `(shop, product, count)`, and a
  pair can appear more than once. A refund has a negative count.

  Return a table as a list of rows, with a row for each shop and a column
  for each product, both in alphabetical order. Each cell is the sum of
  those counts, or 0. Add the header, the totals column and the totals row
  shown here, even when there are no sales.

  If Ely sold 2 tea and Ayr sold 5 jam and 1 tea:

  ```python
  [["Shop", "jam", "tea", "Total"],
   ["Ayr", 5, 1, 6],
   ["Ely", 0, 2, 2],
   ["Total", 5, 3, 8]]
  ```
starterCode: |
  def build_pivot(sales):
solution: |
  def make_row(label, counts):
      return [label] + counts + [sum(counts)]

  def build_pivot(sales):
      by_shop = {}
      totals = {}
      for shop, product, count in sales:
          sold = by_shop.setdefault(shop, {})
          sold.setdefault(product, 0)
          sold[product] += count
          totals.setdefault(product, 0)
          totals[product] += count
      products = sorted(totals)
      table = [["Shop"] + products + ["Total"]]
      for shop in sorted(by_shop):
          counts = [
              by_shop[shop].get(product, 0)
              for product in products
          ]
          table.append(make_row(shop, counts))
      counts = [totals[p] for p in products]
      table.append(make_row("Total", counts))
      return table
incorrectSolutions:
  - |
    def make_row(label, counts):
        return [label] + counts + [sum(counts)]

    def build_pivot(sales):
        by_shop = {}
        totals = {}
        for shop, product, count in sales:
            sold = by_shop.setdefault(shop, {})
            sold.setdefault(product, 0)
            sold[product] = count
            totals.setdefault(product, 0)
            totals[product] += count
        products = sorted(totals)
        table = [["Shop"] + products + ["Total"]]
        for shop in sorted(by_shop):
            counts = [
                by_shop[shop].get(product, 0)
                for product in products
            ]
            table.append(make_row(shop, counts))
        counts = [totals[p] for p in products]
        table.append(make_row("Total", counts))
        return table
tests:
  - testCode: |
      table = build_pivot([
          ("Ely", "tea", 2),
          ("Ayr", "jam", 5),
          ("Ayr", "tea", 1),
      ])
      for row in table:
          print(*row)
    expectedStdout: |
      Shop jam tea Total
      Ayr 5 1 6
      Ely 0 2 2
      Total 5 3 8
  - testCode: |
      table = build_pivot([
          ("Rye", "pie", 3),
          ("Rye", "pie", 4),
      ])
      for row in table:
          print(*row)
    expectedStdout: |
      Shop pie Total
      Rye 7 7
      Total 7 7
  - testCode: |
      table = build_pivot([])
      for row in table:
          print(*row)
    expectedStdout: |
      Shop Total
      Total 0
  - testCode: |
      table = build_pivot([
          ("Rye", "pie", 3),
          ("Ayr", "bun", 1),
          ("Rye", "pie", -3),
      ])
      for row in table:
          print(*row)
    expectedStdout: |
      Shop bun pie Total
      Ayr 1 0 1
      Rye 0 0 0
      Total 1 0 1
    hidden: true
  - testCode: |
      table = build_pivot([
          ("York", "oil", 1),
          ("Bath", "rye", 2),
          ("Hull", "egg", 4),
          ("York", "egg", 8),
      ])
      for row in table:
          print(*row)
    expectedStdout: |
      Shop egg oil rye Total
      Bath 0 0 2 2
      Hull 4 0 0 4
      York 8 1 0 9
      Total 12 1 2 15
    hidden: true
hints:
  - Add everything up first. Build the table only when you know all the shops and all the products.
  - Keep a dictionary of shops, each holding a dictionary of product counts, and another for each product's total.
  - One shop's cells are `[by_shop[shop].get(p, 0) for p in products]`, where `products` is sorted.
discussion:
  approach: Adding up and laying out are separate stages. Every row is built from the same sorted list of products, which is what keeps the columns in line when a shop has sold none of something.
  cost: One step for each sale, and one for each cell of the table.
  alternative: |
    A `Counter` with `(shop, product)` keys can hold every cell. Here `None`
    stands for "all of them", so each sale adds to four cells.

    ```python
    from collections import Counter

    def build_pivot(sales):
        cells = Counter()
        for shop, product, count in sales:
            for row in (shop, None):
                for column in (product, None):
                    cells[row, column] += count
        shops = sorted({s[0] for s in sales})
        products = sorted({s[1] for s in sales})
        yield "Shop", *products, "Total"
        for shop in [*shops, None]:
            yield shop or "Total", *(
                cells[shop, product]
                for product in [*products, None]
            )
    ```
