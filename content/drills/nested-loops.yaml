id: nested-loops
items:
  - id: bunk-labels
    format: fill-gaps
    body: Label each bunk with its cabin's letter, then its number.
    code: |
      for cabin in ____:
          for bunk in ____:
              label = cabin + bunk
              print(label, end=" ")
    answer: ['"AB"', '"12"']
    distractors: ['"A1"', '"B2"', 'range(1, 3)']
    expectedOutput: A1 A2 B1 B2
    explanation: The inner loop runs from start to finish for each pass of the outer one. Both give strings here, so `+` can join them.

  - id: staircase-of-stars
    format: order-lines
    body: Draw the triangle, one row at a time.
    code: |
      for row in range(1, 4):
          line = ""
          for star in range(row):
              line += "*"
          print(line)
    expectedOutput: "*\n**\n***"
    explanation: Each pass of the outer loop starts a fresh line, lets the inner loop fill it, and then prints it.

  - id: rest-after-each-set
    format: select-line
    body: A workout has two sets of three jumps, with a rest after each set.
    code: |
      for workout_set in range(2):
          for jump in range(3):
              print("Up", end=" ")
      print("Rest")
    expectedOutput: "Up Up Up Rest\nUp Up Up Rest"
    actualOutput: Up Up Up Up Up Up Rest
    corrections:
      - { line: 4, code: '    print("Rest")' }
    explanation: To run once for each outer pass, a line must line up with the inner `for`.

  - id: inner-and-outer-passes
    format: match-pairs
    code: |
      a = 0
      b = 0
      for week in range(2):
          for day in range(5):
              a += 1
          b += 1
    pairs:
      - ['a', '10']
      - ['b', '2']
      - [day, '4']
      - [week, '1']
    explanation: 'The outer block runs twice, and each time the inner one runs 5 times. Each loop variable ends one short of its stop.'
