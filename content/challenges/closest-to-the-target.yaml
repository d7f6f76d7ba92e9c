id: closest-to-the-target
title: Get close to the target
track: interview
topic: Recursion
difficulty: hard
lessonIds: [recursion, slicing-lists, set-operations]
body: |
  In a pub quiz round, you get one to four `cards`, each a positive
  whole number. You may replace any two numbers with their sum,
  difference, product or quotient, and do so again with what is left.
  Every result must be a positive whole number. You need not use every
  card, and a single card counts as a result.

  Return the result closest to `target`, choosing the smaller in a tie.

  With `[2, 3, 7]` and a target of `26`, the answer is `27`, from
  `(2 + 7) * 3`.
starterCode: |
  def find_closest(cards, target):
solution: |
  def combine_pair(small, large):
      results = [large + small, large * small]
      if large > small:
          results.append(large - small)
      if large % small == 0:
          results.append(large // small)
      return results

  def collect_results(cards):
      row = sorted(cards)
      found = set(row)
      for j, large in enumerate(row):
          for i, small in enumerate(row[:j]):
              rest = row[:j] + row[j + 1:]
              del rest[i]
              values = combine_pair(small, large)
              for value in values:
                  hand = rest + [value]
                  found |= collect_results(hand)
      return found

  def find_closest(cards, target):
      return min(
          sorted(collect_results(cards)),
          key=lambda value: abs(value - target),
      )
incorrectSolutions:
  - |
    def combine_pair(small, large):
        results = [large + small, large * small]
        if large > small:
            results.append(large - small)
        if True:
            results.append(large // small)
        return results

    def collect_results(cards):
        row = sorted(cards)
        found = set(row)
        for j, large in enumerate(row):
            for i, small in enumerate(row[:j]):
                rest = row[:j] + row[j + 1:]
                del rest[i]
                values = combine_pair(small, large)
                for value in values:
                    hand = rest + [value]
                    found |= collect_results(hand)
        return found

    def find_closest(cards, target):
        return min(
            sorted(collect_results(cards)),
            key=lambda value: abs(value - target),
        )
tests:
  - testCode: |
      result = find_closest([2, 3, 7], 26)
      print(f"{result:g}")
    expectedStdout: '27'
  - testCode: |
      result = find_closest([4, 10], 8)
      print(f"{result:g}")
    expectedStdout: '6'
  - testCode: |
      result = find_closest([9, 50], 9)
      print(f"{result:g}")
    expectedStdout: '9'
  - testCode: |
      result = find_closest([5], 100)
      print(f"{result:g}")
    expectedStdout: '5'
    hidden: true
  - testCode: |
      result = find_closest([12, 3], 4)
      print(f"{result:g}")
    expectedStdout: '4'
    hidden: true
  - testCode: |
      result = find_closest([7, 2], 3)
      print(f"{result:g}")
    expectedStdout: '2'
    hidden: true
  - testCode: |
      result = find_closest([6, 6], 0)
      print(f"{result:g}")
    expectedStdout: '1'
    hidden: true
  - testCode: |
      result = find_closest([8, 7], 1)
      print(f"{result:g}")
    expectedStdout: '1'
    hidden: true
  - testCode: |
      result = find_closest([5, 6, 4, 9], 143)
      print(f"{result:g}")
    expectedStdout: '143'
    hidden: true
  - testCode: |
      result = find_closest([3, 5], 9)
      print(f"{result:g}")
    expectedStdout: '8'
    hidden: true
  - testCode: |
      result = find_closest([33, 31], 32)
      print(f"{result:g}")
    expectedStdout: '31'
    hidden: true
hints:
  - One move turns four numbers into three, which is the same puzzle with a smaller hand.
  - 'Write a helper that returns the set of all results for a hand: its own numbers, plus the results of every hand that is one move away.'
  - For each pair and each `value` that it makes, add `collect_results(rest + [value])`. Subtract only the smaller from the larger, and divide only when `%` gives 0.
discussion:
  approach: Trying every pair at every step covers every way to put brackets in a calculation, including two separate ones such as `(5 + 6) * (4 + 9)`. Collecting all the results first keeps the search apart from the rule for choosing between them. `|=` adds everything in one set to another.
  cost: 'Four cards have 6 pairs with up to 4 results each, then 3 pairs, then 1: about a thousand endings at most. A fifth card would multiply that by 40.'
  alternative: |
    Split the cards into two groups in every possible way, and combine
    each result of one group with each result of the other.

    ```python
    from itertools import permutations, product

    def list_values(row):
        found = set(row)
        for cut in range(1, len(row)):
            left = list_values(row[:cut])
            right = list_values(row[cut:])
            for x, y in product(left, right):
                found |= {x + y, x * y, abs(x - y)}
                if x % y == 0:
                    found.add(x / y)
        return found - {0}

    def find_closest(cards, target):
        return min(
            (abs(value - target), value)
            for row in permutations(cards)
            for value in list_values(row)
        )[1]
    ```
