id: else-and-elif
items:
  - id: three-cup-sizes
    format: fill-gaps
    body: Print one size for the cup.
    code: |
      ml = 500
      if ml > 400:
          print("Large")
      ____ ml > 250:
          print("Medium")
      ____:
          print("Small")
    answer: [elif, else]
    distractors: [if, 'else if']
    expectedOutput: Large
    explanation: '`elif` is tried only when everything above it was false. A second `if` would print `Medium` too.'

  - id: strongest-wind-first
    format: order-lines
    body: Over 60 is a storm. Otherwise, over 30 is windy.
    leadingCode: |
      wind = 70
    code: |
      if wind > 60:
          print("Storm")
      elif wind > 30:
          print("Windy")
    expectedOutput: Storm
    explanation: Both conditions are true, but Python runs only the first branch that fits. That is why the stricter test goes on top.

  - id: two-medals
    format: select-line
    body: 'A runner should get one medal: gold for under 60 seconds, or else silver for under 70.'
    code: |
      seconds = 55
      if seconds < 60:
          medal = "Gold"
      if seconds < 70:
          medal = "Silver"
      print(medal)
    expectedOutput: Gold
    actualOutput: Silver
    corrections:
      - { line: 4, code: 'elif seconds < 70:' }
    explanation: Two separate `if` statements both ran, so silver replaced gold. With `elif`, Python stops at the first true condition.

  - id: pick-one-of-two
    format: match-pairs
    code: |
      n = 4
    pairs:
      - ['1 if n > 3 else 2', '1']
      - ['1 if n > 4 else 2', '2']
      - ['n if n < 4 else 0', '0']
      - ['n if n < 5 else 0', '4']
    explanation: A conditional expression gives the value before `if` when the condition is true, and the value after `else` when it isn't.
