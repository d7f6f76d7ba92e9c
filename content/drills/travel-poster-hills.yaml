id: travel-poster-hills
items:
  - id: tide-between-limits
    format: fill-gaps
    body: The tide should swing between 4 and 10 metres.
    code: |
      from math import sin
      tide = []
      for hour in range(24):
          wave = ____ * sin(hour / 2)
          tide.append(____ + wave)
      print(round(min(tide)))
      print(round(max(tide)))
    answer: ['3', '7']
    distractors: ['4', '6', '10']
    expectedOutput: |
      4
      10
    explanation: '`sin()` runs from -1 to 1, so multiply it by half of the whole swing, and add the middle level.'

  - id: rows-from-the-back
    format: order-lines
    body: Print the levels of three rows of waves, from the back. The furthest is at 40, and each nearer one is 30 lower.
    code: |
      level = 40
      for row in range(3):
          print(level)
          level -= 30
    expectedOutput: |
      40
      10
      -20
    explanation: Use the level before you lower it. The furthest row comes first, so that the nearer ones can cover it.

  - id: fade-stops-short
    format: select-line
    body: Three layers should fade in equal steps from exactly 0 to exactly 90.
    code: |
      for layer in range(3):
          share = layer / 3
          print(round(90 * share))
    expectedOutput: |
      0
      45
      90
    actualOutput: |
      0
      30
      60
    corrections:
      - { line: 2, code: '    share = layer / 2' }
    explanation: Three layers have only two steps between them. Divide by the last layer's number, and its share is exactly 1.

  - id: wave-extremes
    format: match-pairs
    body: '`low` and `high` are the smallest and largest values of a sine wave.'
    code: |
      from math import sin
      wave = [sin(x) for x in range(99)]
      low = round(min(wave))
      high = round(max(wave))
    pairs:
      - [20 * high, '20']
      - [20 * (high - low), '40']
      - [20 + high, '21']
      - [20 + low, '19']
    explanation: A sine wave runs from -1 to 1. Multiplying stretches it both up and down, while adding only lifts it.
