id: math-and-statistics
title: math and statistics
xp: 10
introducedConcepts: [module:statistics]
steps:
  - id: up-or-down
    kind: code
    title: When nearest isn't good enough
    body: |
      Nine people need taxis that seat four. `round()` says two taxis, which leaves
      somebody on the pavement.

      `math.ceil()`, short for ceiling, always rounds **up** to a whole number.
      `math.floor()` always rounds **down**, which here tells you how many of the
      taxis will be full.
    code: |
      import math

      taxis = 9 / 4
      print(taxis)
      print(round(taxis))
      print(math.ceil(taxis))
      print(math.floor(taxis))
    expectedOutput: |
      2.25
      2
      3
      2

  - id: already-whole
    kind: quiz
    format: match-pairs
    title: Up or down?
    code: |
      from math import ceil, floor
    pairs:
      - [ceil(120 / 60), '2']
      - [ceil(121 / 60), '3']
      - [floor(119 / 60), '1']
      - [120 / 60, '2.0']
    explanation: '`ceil()` goes up for even a tiny fraction, but leaves a whole number where it is. `floor()` goes down, and both return an int.'

  - id: round-lawn
    kind: exercise
    title: Seed a round lawn
    body: |
      One box of grass seed covers 10 square metres. The area of a circle is
      `math.pi` times its radius squared.

      Complete `count_boxes(radius)` to return how many whole boxes you must buy. A
      radius of 2 makes about 12.6 square metres, so `count_boxes(2)` is `2`.
    starterCode: |
      import math

      def count_boxes(radius):
          # Return a whole number
          pass
    solution: |
      import math

      def count_boxes(radius):
          area = math.pi * radius ** 2
          return math.ceil(area / 10)
    incorrectSolutions:
      - |
        import math
        def count_boxes(radius):
            return round(math.pi * radius ** 2 / 10)
    tests:
      - { testCode: 'print(count_boxes(2))', expectedStdout: '2' }
      - { testCode: 'print(count_boxes(10))', expectedStdout: '32' }
      - { testCode: 'print(count_boxes(0.5))', expectedStdout: '1', hidden: true }
      - { testCode: 'print(count_boxes(0))', expectedStdout: '0', hidden: true }
    expectedConcepts:
      anyOf: [library:math.ceil]
      message: That works. Can you let `math.ceil()` do the rounding up?
    hints:
      - Find the area and divide it by what one box covers. You can't buy part of a box.
      - The area is `math.pi * radius ** 2`.
      - Return `math.ceil(area / ...)`.

  - id: close-enough
    kind: text
    title: Comparing floats
    body: |
      Floats carry tiny rounding errors, so `==` can say no when any person would say
      yes. `math.isclose()` asks the question that you really meant.

      ```python
      import math

      litres = 0.1 + 0.2
      print(litres == 0.3)
      print(math.isclose(litres, 0.3))
      ```

      ```output
      False
      True
      ```

  - id: three-averages
    kind: code
    title: Three kinds of average
    body: |
      The `statistics` module summarises a list of numbers:

      - `mean()` is the total divided by the count.
      - `median()` is the middle value once they're sorted, or halfway between the
        middle two.
      - `mode()` is the most common value.

      Here are five people's waits at a surgery, in minutes. One long wait drags the
      mean up, while the median still describes a typical visit.

      ```diagram
      kind: cells
      value: sorted(waits)
      indexes: none
      highlight: '2'
      pointers: { median: 2 }
      ```
    code: |
      import statistics as stats

      waits = [5, 12, 5, 95, 9]
      print(stats.mean(waits))
      print(stats.median(waits))
      print(stats.mode(waits))
    expectedOutput: |
      25.2
      9
      5

  - id: typical-rent
    kind: quiz
    title: Which average?
    body: You list the rents on a street. They are all different, and one penthouse costs twenty times as much as the rest. Which function best shows a typical rent?
    choices: ['`mean()`', '`median()`', '`mode()`', '`math.floor()`']
    correctIndex: 1
    explanation: The middle value stays where it is, however extreme the top one gets.
    choiceExplanations:
      - The penthouse would pull that far above what most people pay.
      - ''
      - No rent appears twice, so "most common" tells you nothing.
      - That rounds one number down. It can't summarise a list.

  - id: commute-report
    kind: exercise
    title: Report on the commute
    body: |
      Complete `print_summary(times)` to print the mean and the median of a list, each
      with exactly one decimal place. For `[30, 25, 70]`:

      ```output
      Mean: 41.7
      Median: 30.0
      ```

      Both functions raise an exception for an empty list. In that case, print only
      `No data`.
    starterCode: |
      from statistics import mean, median

      def print_summary(times):
          # Print the two averages
          pass
    solution: |
      from statistics import mean, median

      def print_summary(times):
          if not times:
              print("No data")
              return
          print(f"Mean: {mean(times):.1f}")
          print(f"Median: {median(times):.1f}")
    incorrectSolutions:
      - |
        from statistics import mean, median
        def print_summary(times):
            print("Mean:", round(mean(times), 1))
            print("Median:", round(median(times), 1))
    tests:
      - { testCode: 'print_summary([30, 25, 70])', expectedStdout: "Mean: 41.7\nMedian: 30.0" }
      - { testCode: 'print_summary([])', expectedStdout: No data }
      - { testCode: 'print_summary([40, 10, 15, 15, 20, 20])', expectedStdout: "Mean: 20.0\nMedian: 17.5", hidden: true }
    expectedConcepts:
      anyOf: [library:statistics.median]
      noneOf: [builtin:sum]
      message: That works. Can you let the `statistics` module work out both averages?
    hints:
      - Deal with the empty list first, before you ask for any averages.
      - In an f-string, `:.1f` shows one decimal place, even for an int.
      - 'The first line is `print(f"Mean: {mean(times):.1f}")`.'

cards:
  - id: round-up
    stepId: up-or-down
    front: How do you round 2.25 **up** to 3?
    back: '`math.ceil(2.25)`'
  - id: compare-floats
    stepId: close-enough
    front: How do you check that two floats are equal, allowing for tiny rounding errors?
    back: '`math.isclose(a, b)`'
  - id: median
    stepId: three-averages
    front: Which function in `statistics` gives the middle value, and so isn't skewed by one extreme number?
    back: '`median()`'
