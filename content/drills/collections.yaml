id: collections
items:
  - id: group-by-day
    format: fill-gaps
    body: Collect the jobs for each day.
    code: |
      import collections
      jobs = collections.____(
          ____
      )
      jobs["Mon"].append("bins")
      print(jobs["Mon"])
    answer: [defaultdict, list]
    distractors: [Counter, list(), int]
    expectedOutput: '[''bins'']'
    explanation: A `defaultdict` calls the function that you give it for each missing key. Pass `list` itself, without brackets.

  - id: oldest-drops-out
    format: order-lines
    body: Keep only the latest two searches.
    leadingCode: |
      from collections import deque
    code: |
      recent = deque(["a"], maxlen=2)
      recent.append("b")
      recent.append("c")
      print(list(recent))
    expectedOutput: '[''b'', ''c'']'
    explanation: 'Once a deque has reached its `maxlen`, each item that joins the back pushes the oldest one out.'

  - id: last-in-served-first
    format: select-line
    body: Whoever joined the queue first should be served first.
    code: |
      from collections import deque
      queue = deque(["Al", "Bo"])
      queue.append("Cy")
      served = queue.pop()
      print(served)
    expectedOutput: Al
    actualOutput: Cy
    corrections:
      - {line: 4, code: served = queue.popleft()}
    explanation: '`pop()` takes from the back, where `append()` adds. `popleft()` takes from the front.'

  - id: read-a-counter
    format: match-pairs
    code: |
      from collections import Counter
      seen = Counter("pepper")
    pairs:
      - ['seen["e"]', '2']
      - ['seen["z"]', '0']
      - [len(seen), '3']
      - [sum(seen.values()), '6']
    explanation: A `Counter` has one key for each different item, and answers 0 for anything that it hasn't seen.
