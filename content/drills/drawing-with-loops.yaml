id: drawing-with-loops
items:
  - id: pentagon-corner
    format: fill-gaps
    body: Draw the first side of a shape with five equal sides, and turn for the next.
    code: |
      import turtle
      turtle.forward(40)
      turtle.left(____ / ____)
      print(turtle.heading())
    answer: ['360', '5']
    distractors: ['180', '4']
    expectedOutput: '72.0'
    explanation: Once round a shape is 360 degrees, shared equally between its five corners.

  - id: grow-each-line
    format: order-lines
    body: Move 10 steps and then 20, and print where the turtle ends up.
    leadingCode: import turtle
    code: |
      length = 10
      for line in range(2):
          turtle.forward(length)
          length += 10
      print(turtle.pos())
    expectedOutput: (30.00,0.00)
    explanation: The length is set once before the loop, and grows only after each line is drawn.

  - id: turn-outside-the-loop
    format: select-line
    body: This should draw two sides of a square.
    code: |
      import turtle
      for side in range(2):
          turtle.forward(50)
      turtle.left(90)
      print(turtle.pos())
    expectedOutput: (50.00,50.00)
    actualOutput: (100.00,0.00)
    corrections:
      - { line: 4, code: '    turtle.left(90)' }
    explanation: Without its indent the turn happens once, after the loop, so both moves go the same way.

  - id: sides-from-the-turn
    format: match-pairs
    body: A turtle turns by the same angle at each corner. How many sides does its shape have?
    code: |
      def count_sides(turn):
          return 360 // turn
    pairs:
      - ['count_sides(120)', '3']
      - ['count_sides(90)', '4']
      - ['count_sides(60)', '6']
      - ['count_sides(45)', '8']
    explanation: The shape closes when the turns add up to 360, so smaller turns make more sides.
