id: oldest-stock-first
title: What did the goods cost?
track: work
topic: Reports
difficulty: hard
lessonIds: [while-loops, queues, raise]
body: |
  Your supplier's price keeps changing, so the accounts assume that the
  oldest stock is sold first.

  Write `value_stock(events)`. The events are in time order, and each is
  `("buy", count, unit_price)` or `("sell", count)`, in whole numbers
  above zero. Return two numbers: what the units sold had cost you, and
  what the remaining units cost.

  Raise a `ValueError` if a sale needs more than is in stock at that
  moment.

  Buying 10 at 2, buying 10 at 3 and selling 12 gives `(26, 24)`.

  Counts can run into billions, so don't handle units one at a time.
starterCode: |
  def value_stock(events):
solution: |
  from collections import deque

  def take_units(batches, count):
      cost = 0
      while count > 0:
          if not batches:
              raise ValueError(
                  "count exceeds the stock"
              )
          size, price = batches.popleft()
          taken = min(size, count)
          cost += taken * price
          count -= taken
          if taken < size:
              rest = (size - taken, price)
              batches.appendleft(rest)
      return cost

  def value_stock(events):
      batches = deque()
      cost = 0
      for event in events:
          count = event[1]
          if event[0] == "buy":
              batches.append((count, event[2]))
          else:
              cost += take_units(batches, count)
      value = sum(
          size * price for size, price in batches
      )
      return cost, value
slowSolution: |
  def value_stock(events):
      batches = []
      cost = 0
      for event in events:
          if event[0] == "buy":
              batches.append(list(event[1:]))
              continue
          remaining = event[1]
          while remaining:
              if not batches:
                  raise ValueError("no stock")
              remaining -= 1
              cost += batches[0][1]
              batches[0][0] -= 1
              if batches[0][0] == 0:
                  batches.pop(0)
      return cost, sum(n * p for n, p in batches)
incorrectSolutions:
  - |
    from collections import deque

    def take_units(batches, count):
        cost = 0
        while count > 0:
            if not batches:
                raise ValueError(
                    "count exceeds the stock"
                )
            size, price = batches.pop()
            taken = min(size, count)
            cost += taken * price
            count -= taken
            if taken < size:
                rest = (size - taken, price)
                batches.appendleft(rest)
        return cost

    def value_stock(events):
        batches = deque()
        cost = 0
        for event in events:
            count = event[1]
            if event[0] == "buy":
                batches.append((count, event[2]))
            else:
                cost += take_units(batches, count)
        value = sum(
            size * price for size, price in batches
        )
        return cost, value
  - |
    from collections import deque

    def take_units(batches, count):
        cost = 0
        while count > 0:
            if not batches:
                raise ValueError(
                    "count exceeds the stock"
                )
            size, price = batches.popleft()
            taken = min(size, count)
            cost += taken * price
            count -= taken
            if taken < size:
                rest = (size - taken, price)
                batches.append(rest)
        return cost

    def value_stock(events):
        batches = deque()
        cost = 0
        for event in events:
            count = event[1]
            if event[0] == "buy":
                batches.append((count, event[2]))
            else:
                cost += take_units(batches, count)
        value = sum(
            size * price for size, price in batches
        )
        return cost, value
tests:
  - testCode: |
      cost, value = value_stock([
          ("buy", 10, 2),
          ("buy", 10, 3),
          ("sell", 12),
      ])
      print(f"{cost:.0f} {value:.0f}")
    expectedStdout: 26 24
  - testCode: |
      events = [
          ("buy", 2, 5),
          ("sell", 3),
          ("buy", 9, 5),
      ]
      try:
          value_stock(events)
      except ValueError:
          print("Refused")
    expectedStdout: Refused
  - testCode: |
      cost, value = value_stock([])
      print(f"{cost:.0f} {value:.0f}")
    expectedStdout: 0 0
  - testCode: |
      cost, value = value_stock([
          ("buy", 5, 1),
          ("buy", 5, 10),
          ("sell", 2),
          ("sell", 4),
          ("buy", 1, 7),
      ])
      print(f"{cost:.0f} {value:.0f}")
    expectedStdout: 15 47
    hidden: true
  - testCode: |
      cost, value = value_stock([
          ("buy", 1, 4),
          ("buy", 2, 5),
          ("buy", 3, 6),
          ("sell", 6),
      ])
      print(f"{cost:.0f} {value:.0f}")
    expectedStdout: 32 0
    hidden: true
  - testCode: |
      cost, value = value_stock([
          ("buy", 10**9, 2),
          ("buy", 10**9, 3),
          ("sell", 10**9 + 5),
      ])
      print(f"{cost:.0f} {value:.0f}")
    expectedStdout: 2000000015 2999999985
    timeoutExplanation: Selling a billion units one by one takes a billion steps. Take as many as you can from the oldest batch in a single step.
hints:
  - Keep each purchase as a batch with a size and a price. One sale may use up several batches and part of another.
  - Keep the batches in a queue, and use a `while` loop that runs until the sale is covered.
  - Take `min(size, count)` from the oldest batch. If some of that batch is left, it stays at the front.
discussion:
  approach: 'Accountants and programmers both call this FIFO: first in, first out. A deque suits it, with `popleft()` to take the oldest batch and `appendleft()` to put back the part that wasn''t needed.'
  cost: Each step finishes either a batch or a sale, so the time grows with the number of events and not with the counts.
  alternative: |
    Since the oldest units always go first, only the total sold matters.
    Check the stock as you go, and price it all at the end.

    ```python
    def value_stock(events):
        stock = sold = 0
        batches = []
        for kind, count, *price in events:
            if kind == "buy":
                stock += count
                batches.append((count, *price))
            else:
                sold += count
            if sold > stock:
                raise ValueError("sold > stock")
        cost = value = 0
        for size, price in batches:
            taken = min(size, sold)
            sold -= taken
            cost += taken * price
            value += (size - taken) * price
        return [cost, value]
    ```
