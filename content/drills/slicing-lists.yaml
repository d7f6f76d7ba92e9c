id: slicing-lists
items:
  - id: latest-two-readings
    format: fill-gaps
    body: Show the first two readings, then the last two.
    code: |
      log = [5, 8, 6, 9, 7]
      print(log[____])
      print(log[____])
    answer: [':2', '-2:']
    distractors: [':1', '2:', ':-2']
    expectedOutput: "[5, 8]\n[9, 7]"
    explanation: '`[:2]` stops before index 2. `[-2:]` starts two from the end and carries on.'

  - id: newest-first
    format: order-lines
    body: Show the two newest years, newest first.
    code: |
      years = [21, 22, 23, 24]
      years = years[::-1]
      years = years[:2]
      print(years)
    expectedOutput: '[24, 23]'
    explanation: Reverse first, so that the newest years are at the front when you take two.

  - id: top-three
    format: select-line
    body: This should split the finishers into the first three and the rest.
    code: |
      bibs = [14, 9, 27, 3, 8]
      top = bibs[1:3]
      rest = bibs[3:]
      print(top)
      print(rest)
    expectedOutput: "[14, 9, 27]\n[3, 8]"
    actualOutput: "[9, 27]\n[3, 8]"
    corrections:
      - { line: 2, code: 'top = bibs[:3]' }
    explanation: The first item is at index 0. Leave out the start, and `[:3]` gives the first three.

  - id: four-slices
    format: match-pairs
    code: |
      laps = [1, 2, 3, 4]
    pairs:
      - ['laps[1:3]', '[2, 3]']
      - ['laps[:2]', '[1, 2]']
      - ['laps[2:]', '[3, 4]']
      - ['laps[::2]', '[1, 3]']
    explanation: A slice includes its start and leaves out its stop. After a second colon comes the step.
