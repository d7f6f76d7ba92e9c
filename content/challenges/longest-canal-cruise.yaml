id: longest-canal-cruise
title: The longest cruise
track: interview
topic: Trees
difficulty: hard
lessonIds: [recursion, missing-keys, trees]
body: |
  A canal branches out from the wharf `start`, and its branches never
  rejoin. `canals` maps a wharf to a list of `(next_wharf, miles)`
  tuples leading away from the start. A dead end has no entry, and all
  distances are positive whole numbers.

  You may hire a boat at **any** wharf, travel in either direction and
  leave it at any other. Return the most miles that you can cover
  without using a stretch twice, or `0` with no canals.

  With `{"A": [("B", 4), ("C", 2)], "C": [("D", 5)]}` and the start
  `"A"`, the answer is `11`, from B to D.
starterCode: |
  def find_cruise(canals, start):
solution: |
  def measure_branch(canals, wharf):
      deepest = 0
      longest = 0
      for child, miles in canals.get(wharf, []):
          depth, cruise = measure_branch(
              canals, child
          )
          depth += miles
          through = deepest + depth
          longest = max(longest, cruise, through)
          deepest = max(deepest, depth)
      return deepest, longest

  def find_cruise(canals, start):
      deepest, longest = measure_branch(
          canals, start
      )
      return longest
incorrectSolutions:
  - |
    def measure_branch(canals, wharf):
        deepest = 0
        longest = 0
        for child, miles in canals.get(wharf, []):
            depth, cruise = measure_branch(
                canals, child
            )
            depth += miles
            through = deepest + depth
            longest = max(longest, through)
            deepest = max(deepest, depth)
        return deepest, longest

    def find_cruise(canals, start):
        deepest, longest = measure_branch(
            canals, start
        )
        return longest
tests:
  - testCode: |
      canals = {
          "A": [("B", 4), ("C", 2)],
          "C": [("D", 5)],
      }
      print(find_cruise(canals, "A"))
    expectedStdout: '11'
  - testCode: |
      canals = {
          "A": [("B", 1)],
          "B": [("C", 8), ("D", 9)],
      }
      print(find_cruise(canals, "A"))
    expectedStdout: '17'
  - testCode: print(find_cruise({}, "A"))
    expectedStdout: '0'
  - testCode: |
      canals = {
          "Q": [("R", 3)],
          "P": [("Q", 2)],
      }
      print(find_cruise(canals, "P"))
    expectedStdout: '5'
    hidden: true
  - testCode: |
      canals = {
          "A": [
              ("B", 7), ("C", 1), ("D", 6),
              ("E", 2),
          ],
      }
      print(find_cruise(canals, "A"))
    expectedStdout: '13'
    hidden: true
  - testCode: |
      canals = {
          "A": [("B", 1), ("C", 2)],
          "B": [("D", 1)],
          "D": [("E", 6), ("F", 4)],
          "F": [("G", 4)],
      }
      print(find_cruise(canals, "A"))
    expectedStdout: '14'
    hidden: true
  - testCode: |
      canals = {
          "A": [("B", 3), ("C", 9)],
          "B": [("D", 5), ("E", 4)],
      }
      print(find_cruise(canals, "A"))
    expectedStdout: '17'
    hidden: true
hints:
  - Every cruise has one wharf that is nearest to the start. From there, it runs down at most two branches.
  - 'Write a helper that returns two things for a wharf: the longest trip straight down from it, and the longest cruise anywhere at or below it.'
  - For each branch, add its `miles` to its depth. Try `deepest + depth` as a cruise **before** you update `deepest`.
discussion:
  approach: 'The best cruise need not pass the start, so each call reports two things: the deepest route, which its parent can extend, and the best finished cruise, which it cannot. The longest path in a tree is called its **diameter**.'
  cost: Each wharf is visited once, so twice the wharves take twice the time, written O(n).
  alternative: |
    Go to the wharf that is farthest from the start. It is always one end
    of a longest cruise, so the farthest wharf from there is the other.

    ```python
    def find_farthest(links, wharf, previous=None):
        best = (0, wharf)
        for other, miles in links.get(wharf, []):
            if other != previous:
                rest, end = find_farthest(
                    links, other, wharf
                )
                best = max(best, (rest + miles, end))
        return best

    def find_cruise(canals, start):
        links = {}
        for wharf, branches in canals.items():
            for child, miles in branches:
                links.setdefault(wharf, [])
                links.setdefault(child, [])
                links[wharf].append((child, miles))
                links[child].append((wharf, miles))
        miles, end = find_farthest(links, start)
        return find_farthest(links, end)[0]
    ```
