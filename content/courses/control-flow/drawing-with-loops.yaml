id: drawing-with-loops
title: Drawing with loops
xp: 10
steps:
  - id: one-full-turn
    kind: code
    title: Once round is 360
    body: |
      A shape with equal sides is one move and one turn, repeated. On its way
      round, the turtle makes one full turn of 360 degrees, so each corner is
      `360 / sides`.

      To colour a shape in, call `begin_fill()` before you draw it and
      `end_fill()` after.

      > Change `sides` to 3, and then to 12.
    code: &hexagon |
      import turtle

      sides = 6
      turtle.color("orange")
      turtle.begin_fill()
      for side in range(sides):
          turtle.forward(50)
          turtle.left(360 / sides)
      turtle.end_fill()
    pictureCode: *hexagon
    expectedOutput: ''

  - id: triangle-turn
    kind: quiz
    title: How far to turn?
    body: Which angle draws this triangle?
    code: |
      import turtle

      for side in range(3):
          turtle.forward(80)
          turtle.left(____)
    pictureCode: |
      import turtle

      for side in range(3):
          turtle.forward(80)
          turtle.left(120)
    choices: ['`60`', '`90`', '`120`', '`360`']
    correctIndex: 2
    explanation: Three equal turns must add up to 360, so each is 120.
    choiceExplanations:
      - That is the angle inside each corner. The turtle turns round the outside.
      - Quarter turns make square corners.
      - ''
      - That is the total of all the turns together.

  - id: stop-sign
    kind: exercise
    title: A stop sign
    body: |
      A stop sign has eight equal sides. Use a loop to draw one with sides of
      40 steps, filled in `"red"`. Go forward first, and turn left at each
      corner.
    starterCode: |
      import turtle

      turtle.color("red")
    solution: |
      import turtle

      turtle.color("red")
      turtle.begin_fill()
      for side in range(8):
          turtle.forward(40)
          turtle.left(45)
      turtle.end_fill()
    expectedConcepts:
      anyOf: [syntax:for, syntax:while]
      message: That is the picture. Can you get a loop to draw the eight sides?
    incorrectSolutions:
      - |
        import turtle

        turtle.color("red")
        for side in range(8):
            turtle.begin_fill()
            turtle.forward(40)
            turtle.left(45)
            turtle.end_fill()
    tests:
      - { isDrawing: true }
    hints:
      - Eight equal turns have to add up to 360.
      - Put `begin_fill()` before the loop and `end_fill()` after it, with no indent.
      - Inside `for side in range(8):`, go `forward(40)` and turn `left(360 / 8)`.

  - id: growing-spiral
    kind: code
    title: A little further each time
    body: |
      Use the loop variable as the distance, and each line is longer than the
      last. The shape never closes, so it becomes a spiral.

      `speed(0)` is the turtle's fastest setting, which helps once there are
      dozens of lines.

      > The turn is one degree more than a square needs. Try 90, 121 and 144.
    code: &spiral |
      import turtle

      turtle.speed(0)
      turtle.color("purple")
      for length in range(3, 150, 3):
          turtle.forward(length)
          turtle.left(91)
    pictureCode: *spiral
    expectedOutput: ''

  - id: spiral-stuck
    kind: quiz
    format: select-line
    title: Why doesn't it grow?
    body: This should draw lines of 10, 20 and 30 steps.
    code: |
      import turtle

      for size in range(10, 40, 10):
          turtle.forward(10)
          turtle.left(90)
      print(turtle.pos())
    expectedOutput: (-20.00,20.00)
    actualOutput: (0.00,10.00)
    corrections:
      - { line: 4, code: '    turtle.forward(size)' }
    explanation: The loop variable grows, but the line only grows if you pass that variable to `forward()`.

  - id: circles-and-dots
    kind: code
    title: Draw, turn, draw again
    body: |
      `circle(40)` drives round a circle with a radius of 40 and ends where it
      began. Turn a little before each one, and you get a flower.

      `dot(30, "gold")` paints a spot 30 steps wide, right under the turtle.
      Whatever is drawn later covers what was there.
    code: &flower |
      import turtle

      turtle.speed(0)
      turtle.color("crimson")
      for petal in range(12):
          turtle.circle(40)
          turtle.left(360 / 12)
      turtle.dot(30, "gold")
    pictureCode: *flower
    expectedOutput: ''

  - id: out-and-back
    kind: quiz
    format: fill-gaps
    title: Out and back
    body: '`backward()` reverses without turning. Draw three evenly spaced spokes from the centre, and print the heading of each.'
    code: |
      import turtle

      for spoke in range(____):
          turtle.forward(50)
          turtle.____(50)
          print(turtle.heading())
          turtle.left(____)
    answer: ['3', backward, '120']
    distractors: [right, '60']
    expectedOutput: |
      0.0
      120.0
      240.0
    explanation: Each spoke ends back at the centre, and three turns of 120 share out the full 360.

  - id: sun-rays
    kind: exercise
    title: Here comes the sun
    body: |
      Draw as many `"orange"` rays as the user asks for, evenly spaced. Each
      runs 80 steps out from the centre, and the first points right. Then put
      a `"gold"` dot, 70 wide, on top.

      The target shows 12 rays.
    starterCode: |
      import turtle

      rays = int(input("Rays: "))
      turtle.speed(0)
      turtle.color("orange")
      turtle.pensize(6)
    solution: |
      import turtle

      rays = int(input("Rays: "))
      turtle.speed(0)
      turtle.color("orange")
      turtle.pensize(6)
      for ray in range(rays):
          turtle.forward(80)
          turtle.backward(80)
          turtle.left(360 / rays)
      turtle.dot(70, "gold")
    otherSolutions:
      - |
        import turtle

        rays = int(input("Rays: "))
        turtle.color("orange")
        turtle.pensize(6)
        for ray in range(rays):
            turtle.right(360 / rays)
            turtle.forward(80)
            turtle.goto(0, 0)
        turtle.color("gold")
        turtle.dot(70)
    incorrectSolutions:
      - |
        import turtle

        rays = int(input("Rays: "))
        turtle.color("orange")
        turtle.pensize(6)
        for ray in range(rays):
            turtle.forward(80)
            turtle.backward(80)
            turtle.left(30)
        turtle.dot(70, "gold")
      - |
        import turtle

        rays = int(input("Rays: "))
        turtle.color("orange")
        turtle.pensize(6)
        turtle.dot(70, "gold")
        for ray in range(rays):
            turtle.forward(80)
            turtle.backward(80)
            turtle.left(360 / rays)
    tests:
      - { isDrawing: true, stdin: '12' }
      - { isDrawing: true, stdin: '5' }
      - { isDrawing: true, stdin: '16' }
    hints:
      - For each ray, go out, come back and turn. The dot comes last.
      - The turns add up to 360, so each one is `360 / rays`.
      - Loop over `range(rays)` with `forward(80)`, `backward(80)` and `left(...)`. After the loop, call `turtle.dot(70, "gold")`.

cards:
  - id: corner-angle
    stepId: one-full-turn
    front: How far does a turtle turn at each corner of a regular shape with `sides` sides?
    back: '`360 / sides` degrees, because the turns add up to one full turn.'
  - id: fill-a-shape
    stepId: one-full-turn
    front: How do you colour in a shape that the turtle draws?
    back: Call `turtle.begin_fill()` before drawing it and `turtle.end_fill()` after.
  - id: circle-or-dot
    stepId: circles-and-dots
    front: What does the number mean in `turtle.circle(40)`, and in `turtle.dot(40)`?
    back: For `circle()` it is the radius. For `dot()` it is the whole width.
