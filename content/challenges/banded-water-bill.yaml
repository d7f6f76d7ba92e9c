id: banded-water-bill
title: The water bill
track: everyday
topic: Numbers
difficulty: medium
lessonIds: [min-max-abs, unpacking]
body: |
  Water is priced in bands. Each item of `bands` is `(start, price)`:
  units **above** `start` cost `price` each, until the next band starts.
  The bands are in rising order, the first starts at 0, and the last has
  no end.

  Return the cost of `units`. All the numbers are whole, and no water
  costs `0`.

  With `[(0, 2), (10, 5)]`, `14` units cost `40`: ten at 2 and four
  at 5.
starterCode: |
  def price_water(units, bands):
solution: |
  def price_water(units, bands):
      total = 0
      for start, price in reversed(bands):
          used = max(units - start, 0)
          total += used * price
          units -= used
      return total
incorrectSolutions:
  - |
    def price_water(units, bands):
        total = 0
        for start, price in reversed(bands):
            used = units - start
            total += used * price
            units -= used
        return total
tests:
  - testCode: |
      bands = [(0, 2), (10, 5)]
      cost = price_water(14, bands)
      print(f"{cost:g}")
    expectedStdout: '40'
  - testCode: |
      bands = [(0, 2), (10, 5)]
      cost = price_water(7, bands)
      print(f"{cost:g}")
    expectedStdout: '14'
  - testCode: |
      cost = price_water(0, [(0, 3)])
      print(f"{cost:g}")
    expectedStdout: '0'
  - testCode: |
      bands = [(0, 0), (5, 3), (20, 7)]
      cost = price_water(26, bands)
      print(f"{cost:g}")
    expectedStdout: '87'
    hidden: true
  - testCode: |
      bands = [(0, 4), (5, 3), (20, 1)]
      cost = price_water(20, bands)
      print(f"{cost:g}")
    expectedStdout: '65'
    hidden: true
  - testCode: |
      cost = price_water(900, [(0, 3)])
      print(f"{cost:g}")
    expectedStdout: '2700'
    hidden: true
hints:
  - Each price applies only to the units inside its own band.
  - Go through the bands with `reversed`. Charge the units above each start, and take them off what is left.
  - A band holds `max(units - start, 0)` of the units still unpaid.
discussion:
  approach: 'Working from the top down means that you never need to know where a band ends: the higher bands have already taken their share. Income tax bands work the same way.'
  cost: There is one step for each band, however much water was used.
  alternative: |
    Work upwards instead, pairing each band with the start of the next.

    ```python
    def price_water(units, bands):
        ends = [b[0] for b in bands[1:]]
        ends.append(units)
        total = 0
        for band, end in zip(bands, ends):
            used = min(units, end) - band[0]
            total += max(used, 0) * band[1]
        return total
    ```
