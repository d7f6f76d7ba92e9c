id: stationery-order
title: The stationery order
track: work
topic: Reports
difficulty: easy
lessonIds: [division-and-remainders, unpacking, dictionaries]
body: |
  Write `plan_order(items)`. Each item is
  `(name, stock, target, pack_size)`, and the names are all different.

  The supplier sells only whole packs. Return a dictionary that gives, for
  each name, the fewest packs that bring its stock up to at least the
  target. Leave out anything that needs no packs.

  `[("pens", 4, 25, 10), ("tape", 6, 5, 2)]` gives `{"pens": 3}`, because
  21 more pens take three packs of 10.
starterCode: |
  def plan_order(items):
solution: |
  def plan_order(items):
      order = {}
      for name, stock, target, size in items:
          shortfall = target - stock
          if shortfall > 0:
              packs = shortfall // size
              if shortfall % size > 0:
                  packs += 1
              order[name] = packs
      return order
incorrectSolutions:
  - |
    def plan_order(items):
        order = {}
        for name, stock, target, size in items:
            shortfall = target - stock
            if shortfall > 0:
                packs = shortfall // size
                if shortfall % size >= 0:
                    packs += 1
                order[name] = packs
        return order
tests:
  - testCode: |
      order = plan_order([
          ("pens", 4, 25, 10),
          ("tape", 6, 5, 2),
      ])
      for name in sorted(order):
          print(f"{name}: {order[name]:g}")
      print(len(order), "to order")
    expectedStdout: |
      pens: 3
      1 to order
  - testCode: |
      order = plan_order([
          ("paper", 5, 15, 5),
      ])
      for name in sorted(order):
          print(f"{name}: {order[name]:g}")
      print(len(order), "to order")
    expectedStdout: |
      paper: 2
      1 to order
  - testCode: |
      order = plan_order([("ink", 3, 3, 1)])
      for name in sorted(order):
          print(f"{name}: {order[name]:g}")
      print(len(order), "to order")
    expectedStdout: 0 to order
  - testCode: |
      order = plan_order([
          ("pads", 9, 10, 50),
          ("clips", 0, 7, 1),
      ])
      for name in sorted(order):
          print(f"{name}: {order[name]:g}")
      print(len(order), "to order")
    expectedStdout: |
      clips: 7
      pads: 1
      2 to order
    hidden: true
  - testCode: |
      order = plan_order([])
      for name in sorted(order):
          print(f"{name}: {order[name]:g}")
      print(len(order), "to order")
    expectedStdout: 0 to order
    hidden: true
hints:
  - Work out how many are missing, then how many packs cover that.
  - '`//` counts the full packs, and `%` tells you whether any are still missing.'
  - Start with `packs = shortfall // size`, and add 1 `if shortfall % size > 0`.
discussion:
  approach: This is division that rounds up. Always adding one pack looks right until the shortfall is an exact number of packs.
  cost: 'One step for each item, so twice the items take twice the time: O(n).'
  alternative: |
    `math.ceil()` rounds up, which lets the whole job fit in a
    comprehension.

    ```python
    from math import ceil

    def plan_order(items):
        return {
            name: ceil((target - stock) / size)
            for name, stock, target, size in items
            if stock < target
        }
    ```
