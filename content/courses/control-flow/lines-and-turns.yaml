id: lines-and-turns
title: Lines and turns
xp: 10
introducedConcepts: [module:turtle]
steps:
  - id: meet-the-turtle
    kind: code
    title: Meet the turtle
    body: |
      Python's `turtle` module gives you a pen to steer. The **turtle** that
      carries it starts in the middle of the page, facing right.

      `forward(120)` moves it 120 steps and leaves a line. `left(90)` and
      `right(90)` turn it on the spot by 90 degrees, a quarter turn. That is
      the turtle's own left and right, as if you were driving it.
    code: &corner |
      import turtle

      turtle.forward(120)
      turtle.left(90)
      turtle.forward(60)
    pictureCode: *corner
    expectedOutput: ''

  - id: which-turn
    kind: quiz
    title: Which way?
    body: The turtle started at the top left of this picture. Which line is missing?
    code: |
      import turtle

      turtle.forward(60)
      turtle.right(90)
      turtle.forward(40)
      ____
      turtle.forward(60)
    pictureCode: |
      import turtle

      turtle.forward(60)
      turtle.right(90)
      turtle.forward(40)
      turtle.left(90)
      turtle.forward(60)
    choices: ['`turtle.right(90)`', '`turtle.left(90)`', '`turtle.right(180)`']
    correctIndex: 1
    explanation: The turtle is heading down the page, so the right of the screen is on its left.
    choiceExplanations:
      - Imagine driving down the page. Which side of the screen is on your right?
      - ''
      - Half a turn would send it back up the line that it has just drawn.

  - id: two-stairs
    kind: exercise
    title: Two stairs
    body: |
      The first stair is drawn: 40 steps up, then 60 to the right. Add a
      second one just like it.

      > Check compares the pictures, so any route that draws the target will do.
    starterCode: |
      import turtle

      turtle.left(90)
      turtle.forward(40)
      turtle.right(90)
      turtle.forward(60)
    solution: |
      import turtle

      turtle.left(90)
      turtle.forward(40)
      turtle.right(90)
      turtle.forward(60)
      turtle.left(90)
      turtle.forward(40)
      turtle.right(90)
      turtle.forward(60)
    incorrectSolutions:
      - |
        import turtle

        turtle.left(90)
        turtle.forward(40)
        turtle.right(90)
        turtle.forward(60)
        turtle.left(90)
        turtle.forward(40)
        turtle.left(90)
        turtle.forward(60)
    tests:
      - { isDrawing: true }
    hints:
      - After the first stair the turtle faces right again, just as it did at the start.
      - The same four moves will draw the second stair.
      - Turn `left(90)`, go `forward(40)`, turn `right(90)` and go `forward(...)`.

  - id: where-is-it
    kind: code
    title: Where is the turtle?
    body: |
      Two **coordinates** name each point on the page. `x` counts steps to the
      right of the start, and `y` counts steps up. Left and down are negative.

      `goto(x, y)` goes straight to a point, and `pos()` tells you where the
      turtle is. `heading()` tells you which way it faces: 0 is right, 90 up,
      180 left and 270 down.
    code: &ramp |
      import turtle

      turtle.goto(120, 50)
      turtle.right(90)
      turtle.forward(50)
      print(turtle.pos())
      print(turtle.heading())
    pictureCode: *ramp
    expectedOutput: |
      (120.00,0.00)
      270.0

  - id: reach-the-point
    kind: quiz
    format: fill-gaps
    title: Reach the point
    body: Finish 70 steps to the right of the start and 20 below it.
    code: |
      import turtle

      turtle.forward(____)
      turtle.____(90)
      turtle.forward(____)
      print(turtle.pos())
    answer: ['70', right, '20']
    distractors: [left, '90']
    expectedOutput: (70.00,-20.00)
    explanation: The turtle starts facing right, so the first move sets `x`. A right turn then points it down, where `y` is negative.

  - id: lift-the-pen
    kind: code
    title: Change the pen, or lift it
    body: |
      `color()` takes the name of a colour, and `pensize()` sets how thick the
      line is. Each applies to what you draw next. Mind the American spelling
      of `color`.

      After `penup()` the turtle moves without drawing, until you call
      `pendown()`.

      > Try `"teal"`, `"gold"` or `"hotpink"`. The turtle knows hundreds of colours.
    code: &dashes |
      import turtle

      turtle.pensize(8)
      turtle.color("tomato")
      turtle.forward(60)
      turtle.penup()
      turtle.forward(30)
      turtle.pendown()
      turtle.color("navy")
      turtle.forward(60)
    pictureCode: *dashes
    expectedOutput: ''

  - id: order-the-route
    kind: quiz
    format: order-lines
    title: Plan the route
    body: Finish 30 steps to the right of the start and 80 above it.
    leadingCode: import turtle
    code: |
      turtle.forward(30)
      turtle.left(90)
      turtle.forward(80)
      print(turtle.pos())
    expectedOutput: (30.00,80.00)
    explanation: A move before the turn goes to the right, and a move after it goes up.

  - id: equals-sign
    kind: exercise
    title: An equals sign
    body: |
      Draw two `"teal"` lines with a pen size of 10. Each runs 100 steps to
      the right. One begins at the start, `(0, 0)`, and the other at
      `(0, 40)`.
    starterCode: |
      import turtle
    solution: |
      import turtle

      turtle.color("teal")
      turtle.pensize(10)
      turtle.forward(100)
      turtle.penup()
      turtle.goto(0, 40)
      turtle.pendown()
      turtle.forward(100)
    otherSolutions:
      - |
        import turtle

        turtle.pensize(10)
        turtle.pencolor("#008080")
        turtle.goto(100, 0)
        turtle.left(90)
        turtle.penup()
        turtle.forward(40)
        turtle.pendown()
        turtle.left(90)
        turtle.forward(100)
    incorrectSolutions:
      - |
        import turtle

        turtle.color("teal")
        turtle.pensize(10)
        turtle.forward(100)
        turtle.goto(0, 40)
        turtle.forward(100)
      - |
        import turtle

        turtle.color("teal")
        turtle.forward(100)
        turtle.penup()
        turtle.goto(0, 40)
        turtle.pendown()
        turtle.forward(100)
    tests:
      - { isDrawing: true }
    hints:
      - Set up the pen first. Then draw a line, travel without drawing, and draw the other.
      - You need `color()`, `pensize()` and `forward()`, and `penup()` before you travel.
      - Between the two lines, call `turtle.penup()`, `turtle.goto(0, 40)` and `turtle.pendown()`.

cards:
  - id: turtle-start
    stepId: meet-the-turtle
    front: Where does a turtle start, and which way does it face?
    back: In the middle of the page, at `(0, 0)`, facing right.
  - id: turning-does-not-move
    stepId: meet-the-turtle
    front: What does `turtle.left(90)` draw?
    back: Nothing. It turns the turtle on the spot, a quarter turn to its own left.
  - id: move-without-drawing
    stepId: lift-the-pen
    front: How do you make `turtle.forward()` move without drawing a line?
    back: Call `turtle.penup()` first, and `turtle.pendown()` when you want to draw again.
