id: lines-and-turns
items:
  - id: straight-up
    format: fill-gaps
    body: Draw a line 45 steps straight up from the start.
    code: |
      import turtle
      turtle.____(90)
      turtle.____(45)
      print(turtle.pos())
    answer: [left, forward]
    distractors: [right, goto]
    expectedOutput: (0.00,45.00)
    explanation: The turtle starts facing right, so a quarter turn to its left points it up.

  - id: corner-then-down
    format: order-lines
    body: Go to a point, then draw 30 steps down from it.
    leadingCode: import turtle
    code: |
      turtle.goto(20, 50)
      turtle.right(90)
      turtle.forward(30)
      print(turtle.pos())
    otherAnswers: [[2, 1, 3, 4]]
    expectedOutput: (20.00,20.00)
    explanation: '`goto()` leaves the heading alone, so the turn can come before or after it. Both must come before `forward()`.'

  - id: swapped-coordinates
    format: select-line
    body: The line should start 10 to the right of the centre and 60 above it.
    code: |
      import turtle
      turtle.penup()
      turtle.goto(60, 10)
      print(turtle.pos())
      turtle.pendown()
      turtle.forward(25)
    expectedOutput: (10.00,60.00)
    actualOutput: (60.00,10.00)
    corrections:
      - { line: 3, code: 'turtle.goto(10, 60)' }
    explanation: '`goto()` takes `x` first, which is across, and then `y`, which is up.'

  - id: heading-after-a-turn
    format: match-pairs
    body: Each call starts with a new turtle.
    code: |
      import turtle
      def turn(to_left, to_right):
          turtle.left(to_left)
          turtle.right(to_right)
          return turtle.heading()
    pairs:
      - ['turn(180, 90)', '90.0']
      - ['turn(0, 90)', '270.0']
      - ['turn(90, 90)', '0.0']
      - ['turn(90, 270)', '180.0']
    explanation: Left turns add to the heading and right turns take away from it. Below 0, it wraps round from 360.
