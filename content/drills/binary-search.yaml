id: binary-search
items:
  - id: count-the-halvings
    format: fill-gaps
    body: Count how often 64 pages can be halved before one is left.
    code: |
      pages, looks = 64, 0
      while pages ____ 1:
          pages ____ 2
          looks += 1
      print(looks)
    answer: ['>', //=]
    distractors: ['>=', '-=']
    expectedOutput: '6'
    explanation: 'Each look throws away half: 32, 16, 8, 4, 2, 1.'

  - id: one-halving
    format: order-lines
    body: Take one step of a binary search for 2, then print `high`.
    leadingCode: |
      sizes = [2, 4, 6, 8, 10]
    code: |
      low, high = 0, 4
      mid = (low + high) // 2
      if sizes[mid] > 2:
          high = mid - 1
      print(high)
    expectedOutput: '1'
    explanation: Find the middle, compare, then move one end. The middle item is too big, so `high` drops below it.

  - id: half-an-index
    format: select-line
    body: This should print the middle item, where a binary search starts.
    code: |
      years = [1990, 2004, 2019]
      low = 0
      high = len(years) - 1
      mid = (low + high) / 2
      print(years[mid])
    expectedOutput: '2004'
    actualOutput: TypeError
    corrections:
      - { line: 4, code: mid = (low + high) // 2 }
      - { line: 5, code: 'print(years[int(mid)])' }
    explanation: '`/` always gives a float, and an index must be a whole number. Use `//`.'

  - id: where-it-would-go
    format: match-pairs
    code: |
      import bisect
      left = bisect.bisect_left
      right = bisect.bisect_right
      ages = [18, 30, 30, 65]
    pairs:
      - ['left(ages, 30)', '1']
      - ['right(ages, 30)', '3']
      - ['left(ages, 5)', '0']
      - ['left(ages, 70)', '4']
    explanation: Both give the index at which the value would go. They differ only in going before or after equal items.
