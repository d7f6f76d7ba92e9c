id: while-loops
items:
  - id: save-for-a-bike
    format: fill-gaps
    body: Save 30 at a time until you have at least 100.
    code: |
      saved = 0
      ____ saved ____ 100:
          saved += 30
      print(saved)
    answer: [while, '<']
    distractors: [if, '>=', '==']
    expectedOutput: '120'
    explanation: '`while` repeats for as long as its condition is true, so the condition says when to carry on, not when to stop.'

  - id: microwave-timer
    format: order-lines
    body: Count down, then ring.
    code: |
      left = 2
      while left > 0:
          print(left)
          left -= 1
      print("Ping")
    expectedOutput: "2\n1\nPing"
    explanation: Printing before subtracting shows 2 and 1. The other way round would show 1 and 0.

  - id: cooling-tea
    format: select-line
    body: Tea cools 10 degrees at a time. This should wait until it is 60 or less.
    code: |
      degrees = 85
      while degrees <= 60:
          degrees -= 10
      print("Drink at", degrees)
    expectedOutput: Drink at 55
    actualOutput: Drink at 85
    corrections:
      - { line: 2, code: 'while degrees > 60:' }
    explanation: The condition says when to keep going. It was false from the start, so the block never ran.

  - id: doubling-past-ten
    format: match-pairs
    code: |
      size = 1
      passes = 0
      while size < 10:
          before = size
          size *= 2
          passes += 1
    pairs:
      - [size, '16']
      - [before, '8']
      - [passes, '4']
    explanation: The condition is checked only between passes. 8 is still under 10, so a fourth pass doubles it to 16.
