id: home-swap-matches
title: Holiday home swaps
track: interview
topic: Hashing
difficulty: medium
lessonIds: [unpacking, counting-things]
body: |
  On a home-swap site, each of the `offers` is a tuple of two different
  towns: where a member lives, and where they want to go. Two members
  can swap when each lives where the other wants to go.

  Return the largest number of swaps that can happen. Each offer can be
  in only one swap, and several members may make the same offer.

  With two offers of `("York", "Bath")` and one of `("Bath", "York")`,
  the answer is `1`.
starterCode: |
  def count_swaps(offers):
solution: |
  def count_swaps(offers):
      waiting = {}
      swap_count = 0
      for offer in offers:
          home, destination = offer
          partner = (destination, home)
          if waiting.get(partner, 0) > 0:
              waiting[partner] -= 1
              swap_count += 1
          else:
              count = waiting.get(offer, 0)
              waiting[offer] = count + 1
      return swap_count
incorrectSolutions:
  - |
    def count_swaps(offers):
        waiting = {}
        swap_count = 0
        for offer in offers:
            home, destination = offer
            partner = (destination, home)
            if waiting.get(partner, 0) > 0:
                waiting[partner] -= 1
                swap_count += 1
            else:
                count = waiting.get(offer, 0)
                waiting[offer] = 1
        return swap_count
tests:
  - testCode: |
      offers = [
          ("York", "Bath"),
          ("York", "Bath"),
          ("Bath", "York"),
      ]
      result = count_swaps(offers)
      print(f"{result:g}")
    expectedStdout: '1'
  - testCode: |
      offers = [
          ("Ely", "Rye"), ("Rye", "Ayr"),
          ("Ayr", "Ely"),
      ]
      result = count_swaps(offers)
      print(f"{result:g}")
    expectedStdout: '0'
  - testCode: |
      offers = [
          ("Ely", "Rye"), ("Ely", "Rye"),
          ("Rye", "Ely"), ("Rye", "Ely"),
      ]
      result = count_swaps(offers)
      print(f"{result:g}")
    expectedStdout: '2'
  - testCode: |
      result = count_swaps([])
      print(f"{result:g}")
    expectedStdout: '0'
    hidden: true
  - testCode: |
      offers = [
          ("Ely", "Rye"), ("Rye", "Ely"),
          ("Rye", "Ely"), ("Rye", "Ely"),
      ]
      result = count_swaps(offers)
      print(f"{result:g}")
    expectedStdout: '1'
    hidden: true
  - testCode: |
      offers = [
          ("Ayr", "Rye"), ("Ayr", "Ely"),
          ("Rye", "Ayr"), ("Ely", "Ayr"),
          ("Rye", "Ayr"), ("Ayr", "Rye"),
      ]
      result = count_swaps(offers)
      print(f"{result:g}")
    expectedStdout: '3'
    hidden: true
hints:
  - 'Each offer has exactly one kind of partner: the same two towns, the other way round.'
  - A tuple can be a dictionary key. Count how many of each offer are still waiting.
  - If `waiting.get((destination, home), 0) > 0`, take one away and count a swap. Otherwise this offer joins `waiting`.
discussion:
  approach: Keep a count of the unmatched offers, keyed by the pair of towns. Each new offer either uses up a waiting partner or starts to wait itself. A set would not do, because it forgets that two members made the same offer.
  cost: One look-up for each offer, so twice the offers take twice the time, written O(n).
  alternative: |
    Count everything first. Between two towns, the rarer direction limits
    the swaps. `start < end` makes sure that each pair of towns is counted
    once.

    ```python
    from collections import Counter

    def count_swaps(offers):
        counts = Counter(offers)
        total = 0
        for (start, end), count in counts.items():
            if start < end:
                opposite = counts[end, start]
                total += min(count, opposite)
        return total
    ```
