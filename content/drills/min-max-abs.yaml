id: min-max-abs
items:
  - id: volume-limit
    format: fill-gaps
    body: Turn the volume up by 5, but never above 10.
    code: |
      level = 8
      print(____(level + 5, ____))
    answer: [min, '10']
    distractors: [max, abs, '0']
    expectedOutput: '10'
    explanation: 'An upper limit is a job for `min`: you get whichever is smaller, the new volume or the limit.'

  - id: size-of-the-gap
    format: order-lines
    body: Find how far apart two ages are, counting any gap over 5 as 5.
    code: |
      gap = 31 - 40
      gap = abs(gap)
      gap = min(gap, 5)
      print(gap)
    expectedOutput: '5'
    explanation: Remove the minus sign before applying the limit. Otherwise `min` picks -9, which then becomes 9.

  - id: minimum-fare
    format: select-line
    body: A taxi costs 2 a mile, but never less than 7. This should price a 2-mile trip.
    code: |
      miles = 2
      fare = miles * 2
      print(min(fare, 7))
    expectedOutput: '7'
    actualOutput: '4'
    corrections:
      - { line: 3, code: 'print(max(fare, 7))' }
    explanation: For "never less than", you pay whichever is larger, so use `max`.

  - id: below-zero
    format: match-pairs
    pairs:
      - ['min(-7, 2)', '-7']
      - ['max(-7, 2)', '2']
      - ['abs(2 - 7)', '5']
      - ['max(abs(-7), 2)', '7']
    explanation: A negative number is smaller than any positive one. `abs` gives its size without the minus sign.
