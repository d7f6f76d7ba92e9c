id: slicing-lists
title: Slicing lists
xp: 10
steps:
  - id: take-a-slice
    kind: code
    title: Part of a list
    body: |
      Noor has logged how many hours she slept each night, from Monday to
      Sunday. How did the middle of the week go?

      A **slice** takes a run of items, just as it takes characters from a
      string. `hours[1:4]` starts at index 1 and stops **before** index 4.
      The result is a new list, and the original stays whole.

      ```diagram
      kind: cells
      select: hours[1:4]
      ```
    code: |
      hours = [7, 6, 5, 4, 8, 10, 9]
      print(hours[1:4])
      print(hours)
    expectedOutput: |
      [6, 5, 4]
      [7, 6, 5, 4, 8, 10, 9]

  - id: slice-of-one
    kind: quiz
    format: match-pairs
    title: Index or slice?
    code: |
      coins = [5, 10, 20, 50]
    pairs:
      - ['coins[1]', '10']
      - ['coins[1:2]', '[10]']
      - ['coins[1:3]', '[10, 20]']
      - ['coins[0:2]', '[5, 10]']
    explanation: An index gives one item. A slice always gives a list, even a list of one, and stops before its second number.

  - id: open-ends
    kind: code
    title: The first few, the last few
    body: |
      Leave out the start to begin at the beginning, or the stop to carry
      on to the end. These three are worth remembering:

      - `[:3]` is the first three
      - `[-2:]` is the last two
      - `[1:]` is all but the first

      Ask for more than there is, and a slice gives you what it has, with
      no error.

      ```diagram
      kind: cells
      panels:
        - select: hours[:3]
        - select: hours[-2:]
          indexes: negative
      ```
    code: |
      hours = [7, 6, 5, 4, 8, 10, 9]
      print(hours[:3])
      print(hours[-2:])
      print(hours[1:])
      print(hours[4:99])
    expectedOutput: |
      [7, 6, 5]
      [10, 9]
      [6, 5, 4, 8, 10, 9]
      [8, 10, 9]

  - id: recent-payments
    kind: exercise
    title: A mini statement
    body: |
      A cash machine shows only your latest payments. Write
      `get_latest(payments)`, which returns a list of the **last three**,
      in their original order. If there are fewer, it returns them all.

      `get_latest([9, 40, 12, 5, 30])` returns `[12, 5, 30]`.
    starterCode: ''
    solution: |
      def get_latest(payments):
          return payments[-3:]
    incorrectSolutions:
      - |
        def get_latest(payments):
            return payments[-3:-1]
      - |
        def get_latest(payments):
            return payments[2:]
    tests:
      - testCode: |
          payments = [9, 40, 12, 5, 30]
          print(get_latest(payments))
        expectedStdout: '[12, 5, 30]'
      - testCode: print(get_latest([15, 8]))
        expectedStdout: '[15, 8]'
      - testCode: print(get_latest([1, 2, 3, 4]))
        expectedStdout: '[2, 3, 4]'
        hidden: true
      - testCode: print(get_latest([]))
        expectedStdout: '[]'
        hidden: true
    expectedConcepts:
      anyOf: [syntax:slice]
      message: That works. Can you do it with a single slice?
    hints:
      - Start three from the end, and carry on to the end.
      - A negative start counts from the end. Leave the stop empty.
      - Under `def get_latest(payments):` write `return payments[...:]`, with a negative number in the gap.

  - id: slice-step
    kind: text
    title: Every other one
    body: |
      A third number is the slice's **step**: how far to move each time.
      A step of `2` takes every second item, which is a quick way to pick
      two teams. A step of `-1` walks backwards.

      ```python
      bibs = [1, 2, 3, 4, 5, 6]
      print(bibs[::2])
      print(bibs[1::2])
      print(bibs[::-1])
      ```

      ```output
      [1, 3, 5]
      [2, 4, 6]
      [6, 5, 4, 3, 2, 1]
      ```

  - id: evening-pulse
    kind: exercise
    title: Evenings only
    body: |
      Emeka takes his pulse twice a day. His list goes morning, evening,
      morning, evening, and so on.

      Add a slice so that `get_evenings` returns only the evening readings.
      `[62, 71, 60, 74]` should give `[71, 74]`.
    starterCode: |
      def get_evenings(readings):
          return readings
    solution: |
      def get_evenings(readings):
          return readings[1::2]
    incorrectSolutions:
      - |
        def get_evenings(readings):
            return readings[::2]
      - |
        def get_evenings(readings):
            return readings[1:2]
    tests:
      - testCode: print(get_evenings([62, 71, 60, 74]))
        expectedStdout: '[71, 74]'
      - testCode: print(get_evenings([65]))
        expectedStdout: '[]'
      - testCode: |
          pulse = [58, 70, 59, 72, 61, 68, 60]
          print(get_evenings(pulse))
        expectedStdout: '[70, 72, 68]'
        hidden: true
    expectedConcepts:
      anyOf: [syntax:slice]
      message: That works. Can you do it with a slice that has a step?
    hints:
      - Begin at the first evening, and take every second item from there.
      - The first evening is at index 1. Leave the stop empty, so that any length works.
      - Write `readings[1::...]`, with the step in the gap.

  - id: drop-both-ends
    kind: quiz
    format: fill-gaps
    title: Drop both ends
    body: A diver's lowest and highest marks don't count. These marks are already in order.
    code: |
      marks = [4, 6, 7, 8, 10]
      print(marks[____:____])
    answer: ['1', '-1']
    distractors: ['0', '2', '3']
    expectedOutput: '[6, 7, 8]'
    explanation: The slice starts at index 1, after the lowest mark. It stops before `-1`, the last item, however long the list is.

  - id: fix-the-pages
    kind: exercise
    title: The missing photo
    body: |
      A gallery shows **three** photos on each page, and the pages are
      numbered from 1. The last page may have fewer.

      For the photos `[1, 2, 3, 4, 5, 6, 7]`, page 2 should be
      `[4, 5, 6]`. But `get_page` loses a photo from every full page. Tap
      Run to see, then fix it.
    starterCode: |
      def get_page(photos, page):
          start = (page - 1) * 3
          stop = start + 2
          return photos[start:stop]
    solution: |
      def get_page(photos, page):
          start = (page - 1) * 3
          stop = start + 3
          return photos[start:stop]
    incorrectSolutions:
      - |
        def get_page(photos, page):
            start = (page - 1) * 3
            return photos[start:6]
    tests:
      - testCode: |
          photos = [1, 2, 3, 4, 5, 6, 7]
          print(get_page(photos, 2))
        expectedStdout: '[4, 5, 6]'
      - testCode: |
          photos = [1, 2, 3, 4, 5, 6, 7]
          print(get_page(photos, 3))
        expectedStdout: '[7]'
      - testCode: print(get_page([8, 6, 4, 2], 1))
        expectedStdout: '[8, 6, 4]'
        hidden: true
    hints:
      - Each page starts at the right photo but ends too soon.
      - A slice stops **before** its stop index, so it holds `stop - start` items.
      - In `stop = start + ...`, use the number of photos on a page.

cards:
  - id: stop-excluded
    stepId: take-a-slice
    front: '`coins` is `[5, 10, 20, 50]`. What does the slice `coins[1:3]` give?'
    back: '`[10, 20]`. A slice stops before its stop index.'
  - id: last-items
    stepId: open-ends
    front: Which slice gives the last two items of the list `hours`?
    back: '`hours[-2:]`'
  - id: every-second
    stepId: slice-step
    front: What does the slice `items[::2]` give?
    back: A new list of every second item, starting with the first.
