id: heaps
items:
  - id: earliest-deadline
    format: fill-gaps
    body: Arrange the list as a heap, then take the earliest deadline.
    code: |
      import heapq
      due = [14, 3, 8]
      heapq.____(due)
      print(heapq.____(due))
    answer: [heapify, heappop]
    distractors: [heappush, sort]
    expectedOutput: '3'
    explanation: '`heapify()` brings the smallest item to the front, where `heappop()` expects it.'

  - id: late-low-bid
    format: order-lines
    body: Add a late bid, then take the lowest.
    leadingCode: |
      from heapq import heappop, heappush
    code: |
      bids = [30, 50]
      heappush(bids, 20)
      lowest = heappop(bids)
      print(lowest)
    expectedOutput: '20'
    explanation: '`heappop()` gives the smallest item in the heap at that moment, so the push must come first.'

  - id: priority-second
    format: select-line
    body: The chore with the lowest number should come out first.
    code: |
      from heapq import heappop, heappush
      todo = []
      for job, n in [("a", 2), ("b", 1)]:
          heappush(todo, (job, n))
      print(heappop(todo))
    expectedOutput: (1, 'b')
    actualOutput: ('a', 2)
    corrections:
      - { line: 3, code: 'for n, job in [("a", 2), ("b", 1)]:' }
      - { line: 4, code: '    heappush(todo, (n, job))' }
    explanation: Tuples are compared by their first items, so the priority has to go first.

  - id: after-one-pop
    format: match-pairs
    code: |
      import heapq
      ages = [40, 9, 25, 61]
      heapq.heapify(ages)
      first = heapq.heappop(ages)
    pairs:
      - [first, '9']
      - ['ages[0]', '25']
      - [len(ages), '3']
    explanation: Popping removes the smallest item, and the next smallest moves up to index 0.
