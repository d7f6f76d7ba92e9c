id: math-and-statistics
items:
  - id: enough-egg-boxes
    format: fill-gaps
    body: A box holds 6 eggs. How many boxes do 13 eggs need?
    code: |
      import math
      print(math.____(13 ____ 6))
    answer: [ceil, /]
    distractors: [floor, //, '%']
    expectedOutput: '3'
    explanation: '`ceil()` rounds up, but needs the fraction that `/` keeps. `//` would have rounded down already.'

  - id: mean-without-the-outlier
    format: order-lines
    body: Drop the longest wait, then print the mean of the rest.
    leadingCode: |
      from statistics import mean
      waits = [90, 2, 4]
    code: |
      waits.sort()
      waits.pop()
      average = mean(waits)
      print(average)
    expectedOutput: '3'
    explanation: 'Sorting puts the 90 last, where `pop()` removes it. That one value would have dragged the mean from 3 up to 32.'

  - id: floats-nearly-equal
    format: select-line
    body: This should agree that the two amounts are the same.
    code: |
      import math
      poured = 1.1 + 2.2
      is_same = poured == 3.3
      print(is_same)
    expectedOutput: 'True'
    actualOutput: 'False'
    corrections:
      - {line: 3, code: 'is_same = math.isclose(poured, 3.3)'}
      - {line: 2, code: 'poured = round(1.1 + 2.2, 1)'}
    explanation: Floats carry tiny rounding errors, so `==` can say no. `math.isclose()` allows for them.

  - id: averages-of-ages
    format: match-pairs
    code: |
      import statistics as stats
      ages = [1, 1, 2, 3, 13]
    pairs:
      - [stats.mean(ages), '4']
      - [stats.median(ages), '2']
      - [stats.mode(ages), '1']
    explanation: The mean shares out the total, the median is the middle value, and the mode is the most common.
