id: sorting
items:
  - id: highest-bid-first
    format: fill-gaps
    body: Show the bids, highest first.
    code: |
      bids = [20, 50, 35]
      top = ____(bids, ____=True)
      print(top)
    answer: [sorted, reverse]
    distractors: [sort, reversed, key]
    expectedOutput: '[50, 35, 20]'
    explanation: '`sorted()` returns a new list, and `reverse=True` puts the largest first.'

  - id: late-entry
    format: order-lines
    body: Add a late score, then list them all from highest to lowest.
    leadingCode: |
      scores = [4, 9]
    code: |
      scores.append(6)
      scores.sort()
      scores.reverse()
      print(scores)
    expectedOutput: '[9, 6, 4]'
    explanation: A list doesn't keep itself sorted, so add first. `reverse()` only flips the order that `sort()` made.

  - id: sorted-into-nothing
    format: select-line
    body: This should show the race times, fastest first.
    code: |
      times = [58, 52]
      times.append(55)
      times = times.sort()
      print(times)
    expectedOutput: '[52, 55, 58]'
    actualOutput: None
    corrections:
      - { line: 3, code: 'times.sort()' }
    explanation: '`sort()` works in place and returns `None`. It is `sorted()` that returns a list.'

  - id: first-in-which-order
    format: match-pairs
    code: |
      w = ["fig", "Plum", "apple"]
    pairs:
      - ['sorted(w)[0]', '"Plum"']
      - ['min(w, key=len)', '"fig"']
      - ['sorted(w)[1]', '"apple"']
      - ['print(w.sort())', None]
    explanation: Capitals sort before small letters, and `key=len` compares lengths instead. The method `sort()` returns `None`.
