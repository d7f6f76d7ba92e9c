id: binary-search
title: Binary search
xp: 10
introducedConcepts: [module:bisect]
steps:
  - id: halve-it
    kind: text
    title: Open it in the middle
    body: |
      Nobody reads a dictionary from page one to find "otter". You open it in
      the middle, see which half you need, and ignore the other.

      That is **binary search**. It works only on **sorted** data. Two
      indexes, `low` and `high`, mark the part that could still hold the
      value.

      ```diagram
      kind: cells
      code: |
        rooms = [3, 8, 15, 21, 34, 40, 52]
        low, middle, high = 0, 3, 6
      value: rooms
      pointers: [low, high]
      highlight: middle
      dim: range(low)
      panels:
        - title: Looking for 34
        - title: 21 is too small
          run: low, middle = 4, 5
      ```

      A million items take at most 20 looks, and doubling the list adds just
      one more. This slow growth is called **O(log n)**.

  - id: closing-in
    kind: code
    title: Closing in
    body: |
      Each trip looks at the middle item. If that is too small, `low` jumps
      past it. If it is too big, `high` drops below it.

      If `low` ever passes `high`, there is nowhere left to look.

      > Search for 30, which isn't there. How many looks does that take?
    code: |
      rooms = [3, 8, 15, 21, 34, 40, 52]
      target = 34
      low, high = 0, len(rooms) - 1
      while low <= high:
          middle = (low + high) // 2
          print("Looking at", rooms[middle])
          if rooms[middle] == target:
              break
          if rooms[middle] < target:
              low = middle + 1
          else:
              high = middle - 1
    expectedOutput: |
      Looking at 21
      Looking at 40
      Looking at 34

  - id: keep-the-right-half
    kind: quiz
    format: fill-gaps
    title: Keep the right half
    body: |
      Take one step of a search for 9. Print the part that is still worth
      searching.
    code: |
      ages = [2, 4, 6, 9, 12]
      low, high = 0, 4
      mid = (low + high) ____ 2
      if ages[mid] < 9:
          ____ = mid ____ 1
      print(ages[low:high + 1])
    answer: [//, low, '+']
    distractors: [/, high, '*']
    expectedOutput: '[9, 12]'
    explanation: The middle item, 6, is too small. That rules out 6 and everything before it, so `low` moves just past it.

  - id: find-the-invoice
    kind: exercise
    title: Find the invoice
    body: |
      Write `find_index(numbers, target)` with a binary search. `numbers` is a
      sorted list with no repeats. Return the index of `target`, or `None` if
      it isn't there. It must stay quick with half a million numbers.

      `find_index([11, 25, 38], 38)` returns `2`.
    starterCode: ''
    solution: |
      def find_index(numbers, target):
          low = 0
          high = len(numbers) - 1
          while low <= high:
              middle = (low + high) // 2
              if numbers[middle] == target:
                  return middle
              if numbers[middle] < target:
                  low = middle + 1
              else:
                  high = middle - 1
          return None
    otherSolutions:
      - |
        import bisect

        def find_index(numbers, target):
            i = bisect.bisect_left(numbers, target)
            if numbers[i:i + 1] == [target]:
                return i
    incorrectSolutions:
      - |
        def find_index(numbers, target):
            low = 0
            high = len(numbers) - 1
            while low < high:
                middle = (low + high) // 2
                if numbers[middle] == target:
                    return middle
                if numbers[middle] < target:
                    low = middle + 1
                else:
                    high = middle - 1
            return None
      - |
        def find_index(numbers, target):
            low = 0
            high = len(numbers) - 1
            while low <= high:
                middle = (low + high) // 2
                if numbers[middle] == target:
                    return numbers[middle]
                if numbers[middle] < target:
                    low = middle + 1
                else:
                    high = middle - 1
            return None
    expectedConcepts:
      anyOf: [syntax:while, syntax:recursion]
      message: That works. Can you write the halving yourself, with a `while` loop?
    tests:
      - testCode: print(find_index([11, 25, 38], 38))
        expectedStdout: '2'
      - testCode: print(find_index([11, 25, 38], 20))
        expectedStdout: None
      - testCode: print(find_index([], 4))
        expectedStdout: None
        hidden: true
      - testCode: |
          numbers = [1, 3, 5, 7, 9, 11]
          for target in range(13):
              print(find_index(numbers, target))
        expectedStdout: |
          None
          0
          None
          1
          None
          2
          None
          3
          None
          4
          None
          5
          None
        hidden: true
      - testCode: |
          numbers = list(range(500_000))
          for n in range(495_000, 500_000):
              index = find_index(numbers, n)
          print(index)
        expectedStdout: '499999'
        timeoutExplanation: '`in`, `index()` and a plain loop may check all 500,000 numbers, and a slice copies them. Moving `low` and `high` takes at most 19 looks.'
    hints:
      - Keep `low` and `high` around the part that could hold the target, and look halfway between them.
      - Loop `while low <= high:`. Return `middle` on a match, and `None` after the loop.
      - If `numbers[middle] < target`, set `low = middle + 1`. Otherwise set `high = middle - 1`.

  - id: bisect
    kind: code
    title: Ready-made halving
    body: |
      The `bisect` module does the halving for you. It tells you where a value
      **would go** in a sorted list, whether or not it is there.

      `bisect_left()` gives the position before any equal items, and
      `bisect_right()` gives the one after them. So they also count the items
      below a value, or up to and including it.
    code: |
      import bisect

      marks = [40, 55, 55, 70]
      print(bisect.bisect_left(marks, 55))
      print(bisect.bisect_right(marks, 55))
      print(bisect.bisect_left(marks, 99))
    expectedOutput: |
      1
      3
      4

  - id: unsorted-times
    kind: quiz
    format: select-line
    title: A wrong answer, quietly
    body: This should count the runners who took under 30 minutes.
    code: |
      import bisect
      laps = [41, 25, 38, 22, 29]
      ranked = list(laps)
      n = bisect.bisect_left(ranked, 30)
      print(n)
    expectedOutput: '3'
    actualOutput: '2'
    corrections:
      - { line: 2, code: 'laps = [22, 25, 29, 38, 41]' }
      - { line: 3, code: ranked = sorted(laps) }
      - { line: 4, code: 'n = bisect.bisect_left(sorted(laps), 30)' }
    explanation: Binary search trusts that the list is sorted. If it isn't, you get no error, only a wrong answer.

  - id: postage-band
    kind: exercise
    title: Which postage band?
    body: |
      A parcel of up to 100 g costs £2, up to 500 g costs £3, and up to 2,000
      g costs £5. Anything heavier costs £9.

      Import `bisect`, and use it to complete `get_price`. `get_price(500)`
      returns `3`.
    starterCode: |
      # Add the import here

      LIMITS = [100, 500, 2000]
      PRICES = [2, 3, 5, 9]

      def get_price(grams):
          # Find the band, then its price
    solution: |
      import bisect

      LIMITS = [100, 500, 2000]
      PRICES = [2, 3, 5, 9]

      def get_price(grams):
          band = bisect.bisect_left(LIMITS, grams)
          return PRICES[band]
    otherSolutions:
      - |
        import bisect

        LIMITS = [100, 500, 2000]
        PRICES = [2, 3, 5, 9]

        def get_price(grams):
            band = sum(n < grams for n in LIMITS)
            return PRICES[band]
    incorrectSolutions:
      - |
        import bisect

        LIMITS = [100, 500, 2000]
        PRICES = [2, 3, 5, 9]

        def get_price(grams):
            band = bisect.bisect_right(LIMITS, grams)
            return PRICES[band]
    expectedConcepts:
      anyOf: [library:bisect]
      message: That works. Can you let `bisect` find the band for you?
    tests:
      - testCode: print(get_price(500))
        expectedStdout: '3'
      - testCode: print(get_price(2001))
        expectedStdout: '9'
      - testCode: |
          for grams in [1, 100, 101, 501, 2000]:
              print(get_price(grams))
        expectedStdout: |
          2
          2
          3
          5
          5
        hidden: true
    hints:
      - Where the weight would go in `LIMITS` is the index of its price.
      - Exactly 500 g belongs in the cheaper band, so you want the position **before** an equal item.
      - After `import bisect`, use `bisect.bisect_left(LIMITS, grams)` as an index into `PRICES`.

cards:
  - id: needs-sorted-data
    stepId: halve-it
    front: What must be true of a list before you can binary search it?
    back: It must be sorted.
  - id: looks-for-a-million
    stepId: halve-it
    front: How many looks does binary search need among a million items?
    back: About 20. Each look halves what is left, which is O(log n).
  - id: bisect-left-result
    stepId: bisect
    front: What does `bisect.bisect_left([10, 20, 30], 25)` return?
    back: '`2`, the index at which 25 would go to keep the list sorted.'
