id: zip
title: zip
xp: 10
introducedConcepts: [builtin:zip]
steps:
  - id: side-by-side
    kind: code
    title: Two lists, side by side
    body: |
      A vet has the dogs' names in one list and their ages in another. The
      first age belongs to the first dog, and so on.

      `zip()` pairs them up, like the two sides of a zip on a coat. Each
      time round the loop it gives a tuple with one item from each list,
      ready to unpack.

      ```diagram
      kind: table
      loop: [dog, age]
      ```
    code: |
      dogs = ["Pip", "Luna", "Rex"]
      ages = [2, 11, 6]
      for dog, age in zip(dogs, ages):
          print(f"{dog} is {age}")
    expectedOutput: |
      Pip is 2
      Luna is 11
      Rex is 6

  - id: uneven-lists
    kind: text
    title: When one list runs out
    body: |
      `zip()` makes its pairs one at a time, as they are needed. To see
      them all at once, collect them with `list()`.

      ```python
      guests = ["Ines", "Tariq", "Moe"]
      rooms = [101, 102]
      print(list(zip(guests, rooms)))
      ```

      ```output
      [('Ines', 101), ('Tariq', 102)]
      ```

      Moe has no room, and Python said nothing! `zip()` stops at the end
      of the **shortest** list.

      > If the lengths ought to match, write `zip(guests, rooms, strict=True)`. A mismatch is then a `ValueError`.

  - id: predict-wages
    kind: quiz
    title: Pay day
    body: What does this print?
    code: |
      hours = [2, 3, 4]
      rates = [10, 20]
      for time, rate in zip(hours, rates):
          print(time * rate)
    isOutputPrediction: true
    choices: ["20\n60\n40", "20\n60", "20\n30\n40", 'IndexError']
    correctIndex: 1
    explanation: The pairs are `(2, 10)` and `(3, 20)`. Then `rates` runs out, so the 4 is never used.
    choiceExplanations:
      - '`zip()` does not go back to the start of the shorter list.'
      - ''
      - Both lists move on together, so the rate isn't 10 every time.
      - '`zip()` never reaches past the end of a list.'

  - id: dropped-runner
    kind: quiz
    format: select-line
    title: Only one pair
    body: This should print each runner's time, in the order given.
    code: |
      names = ["Ola", "Raj"]
      times = ["58, 61"]
      for name, time in zip(names, times):
          print(name, time)
    expectedOutput: |
      Ola 58
      Raj 61
    actualOutput: Ola 58, 61
    corrections:
      - { line: 2, code: 'times = [58, 61]' }
    explanation: The quotes make `times` a list of one string. `zip()` stopped at the end of that shorter list, and dropped Raj without a word.

  - id: mark-the-test
    kind: exercise
    title: Mark the theory test
    body: |
      `given` is a list of a learner driver's answers, and `correct` holds
      the right answers, in the same order. The lists are the same length.

      Complete `count_correct` so that it returns how many answers match.
      For `["a", "c", "b"]` and `["a", "b", "b"]`, it returns `2`.
    starterCode: |
      def count_correct(given, correct):
          score = 0
          # Compare each pair of answers
          return score
    solution: |
      def count_correct(given, correct):
          score = 0
          pairs = zip(given, correct)
          for answer, expected in pairs:
              if answer == expected:
                  score += 1
          return score
    incorrectSolutions:
      - |
        def count_correct(given, correct):
            score = 0
            for answer in given:
                if answer in correct:
                    score += 1
            return score
    tests:
      - testCode: |
          given = ["a", "c", "b"]
          correct = ["a", "b", "b"]
          print(count_correct(given, correct))
        expectedStdout: '2'
      - testCode: |
          given = ["a", "b"]
          correct = ["b", "a"]
          print(count_correct(given, correct))
        expectedStdout: '0'
      - testCode: print(count_correct(["d"], ["d"]))
        expectedStdout: '1'
        hidden: true
    expectedConcepts:
      anyOf: [builtin:zip]
      message: That works. Can you pair the answers up with `zip()` too?
    hints:
      - Go through both lists together, and score a point whenever the two items are equal.
      - Loop with `for answer, expected in zip(given, correct):`.
      - Inside the loop, test `if answer == expected:` and add 1 to `score`.

  - id: sort-pairs
    kind: code
    title: Keep them together
    body: |
      Sort the times alone, and they would no longer line up with the
      swimmers. Zip first, and each time takes its name along.

      Python compares tuples by their **first** items, and looks at the
      next only to break a tie. So put first whatever you want to sort by.
      `min()` and `max()` compare tuples in the same way.
    code: |
      names = ["Aoife", "Zain", "Kemi"]
      times = [64, 58, 61]
      pairs = sorted(zip(times, names))
      for time, name in pairs:
          print(name, time)
    expectedOutput: |
      Zain 58
      Kemi 61
      Aoife 64

  - id: cheapest-shop
    kind: quiz
    format: fill-gaps
    title: Find the cheapest shop
    code: |
      shops = ["Deli", "Market"]
      prices = [6, 4]
      pairs = zip(____, ____)
      print(____(pairs)[1])
    answer: [prices, shops, min]
    distractors: [sorted(prices), sum]
    expectedOutput: Market
    explanation: Tuples are compared by their first items, so the price goes first. The shop is then at index 1 of the smallest pair.

  - id: meter-readings
    kind: exercise
    title: Read the meter
    body: |
      An electricity meter only counts up. The energy used in a month is
      one reading minus the reading before it.

      Complete `get_usage` so that it returns a list of those differences.
      `[100, 130, 175]` gives `[30, 45]`, and a single reading gives `[]`.

      The list `ends` is the readings without the first. What happens if
      you zip the two?
    starterCode: |
      def get_usage(readings):
          ends = readings[1:]
          usage = []
    solution: |
      def get_usage(readings):
          ends = readings[1:]
          usage = []
          pairs = zip(readings, ends)
          for start, end in pairs:
              usage.append(end - start)
          return usage
    incorrectSolutions:
      - |
        def get_usage(readings):
            usage = []
            for end in readings[1:]:
                usage.append(end - readings[0])
            return usage
    tests:
      - testCode: print(get_usage([100, 130, 175]))
        expectedStdout: '[30, 45]'
      - testCode: print(get_usage([500]))
        expectedStdout: '[]'
      - testCode: print(get_usage([0, 8, 8, 20]))
        expectedStdout: '[8, 0, 12]'
        hidden: true
    expectedConcepts:
      anyOf: [builtin:zip, library:itertools]
      message: That works. Can you pair the readings up with `zip()` too?
    hints:
      - Zipping `[100, 130, 175]` with `[130, 175]` pairs each reading with the next one.
      - Loop with `for start, end in zip(readings, ends):`.
      - Inside the loop, `usage.append(end - ...)`. Return `usage` afterwards.

cards:
  - id: loop-over-two
    stepId: side-by-side
    front: How do you loop over the lists `dogs` and `ages` together, a pair at a time?
    back: '`for dog, age in zip(dogs, ages):`'
  - id: shortest
    stepId: uneven-lists
    front: What does `zip(a, b)` do when one list is longer than the other?
    back: It stops at the end of the shorter one, and ignores the extra items.
  - id: tuple-order
    stepId: sort-pairs
    front: How does `sorted()` put a list of tuples in order?
    back: By their first items. Later items only break ties.
