id: meter-rollover
title: The meter rolls over
track: everyday
topic: Lists
difficulty: easy
lessonIds: [division-and-remainders, for-and-range, changing-a-list]
body: |
  An old electricity meter has four digits, so after 9999 it goes back
  to 0. `readings` holds what it showed each month.

  Return the units used between each reading and the next, in order. You
  always use under 10,000 in a month. Fewer than two readings give an
  empty list.

  `[9700, 9950, 120]` gives `[250, 170]`.
starterCode: |
  def list_usage(readings):
solution: |
  def list_usage(readings):
      usage = []
      for index in range(1, len(readings)):
          old = readings[index - 1]
          new = readings[index]
          usage.append((new - old) % 10000)
      return usage
incorrectSolutions:
  - |
    def list_usage(readings):
        usage = []
        for index in range(1, len(readings)):
            old = readings[index - 1]
            new = readings[index]
            usage.append(abs(new - old))
        return usage
tests:
  - testCode: |
      result = list_usage([9700, 9950, 120])
      print(list(result))
    expectedStdout: '[250, 170]'
  - testCode: |
      result = list_usage([10, 10, 45, 90])
      print(list(result))
    expectedStdout: '[0, 35, 45]'
  - testCode: print(list(list_usage([500])))
    expectedStdout: '[]'
  - testCode: print(list(list_usage([9999, 0, 9999])))
    expectedStdout: '[1, 9999]'
    hidden: true
  - testCode: print(list(list_usage([])))
    expectedStdout: '[]'
    hidden: true
hints:
  - Subtract each reading from the next. A negative result means that the meter rolled over.
  - Loop over the indexes from 1, so that `index - 1` is always the previous reading.
  - Append `(new - old) % 10000`.
discussion:
  approach: In Python, `% 10000` always gives 0 to 9999, even for a negative number. That makes it right for anything that wraps round, such as meters, clocks and compass bearings.
  cost: There is one subtraction for each month.
  alternative: |
    `zip` pairs the list with itself, shifted along by one.

    ```python
    def list_usage(readings):
        pairs = zip(readings, readings[1:])
        for old, new in pairs:
            yield (new - old) % 10000
    ```
