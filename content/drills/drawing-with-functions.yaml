id: drawing-with-functions
items:
  - id: always-downwards
    format: fill-gaps
    body: Every call should draw straight down.
    code: |
      import turtle
      def drop(length):
          turtle.____(____)
          turtle.forward(length)
          print(turtle.heading())
      drop(20)
      drop(30)
    answer: [setheading, '270']
    distractors: [right, '90']
    expectedOutput: "270.0\n270.0"
    explanation: '`right(90)` would point down only the first time. `setheading(270)` does so whatever came before.'

  - id: shelf-anywhere
    format: order-lines
    body: Draw a shelf 40 steps long at a height of 70, then print where it ends.
    leadingCode: import turtle
    code: |
      def draw_shelf(y):
          turtle.teleport(0, y)
          turtle.forward(40)
      draw_shelf(70)
      print(turtle.pos())
    expectedOutput: (40.00,70.00)
    explanation: A drawing function goes to its starting point first, and draws from there.

  - id: ignored-size
    format: select-line
    body: Each dash should be as long as its argument says.
    code: |
      import turtle
      def draw_dash(y, size):
          turtle.teleport(0, y)
          turtle.forward(y)
          print(turtle.pos())
      draw_dash(10, 80)
    expectedOutput: (80.00,10.00)
    actualOutput: (10.00,10.00)
    corrections:
      - { line: 4, code: '    turtle.forward(size)' }
    explanation: One parameter says where the dash goes, and the other how long it is. `forward()` needs the length.

  - id: turns-add-up
    format: match-pairs
    body: Each expression starts with a new turtle.
    code: |
      import turtle
      def bend(times):
          for turn in range(times):
              turtle.left(90)
          return turtle.heading()
    pairs:
      - ['bend(2)', '180.0']
      - ['bend(3)', '270.0']
      - ['bend(4)', '0.0']
      - ['bend(5)', '90.0']
    explanation: Each turn starts from the heading that the last one left. Four quarter turns come back to 0.
