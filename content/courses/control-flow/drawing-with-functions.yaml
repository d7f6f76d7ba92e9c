id: drawing-with-functions
title: Drawing with functions
xp: 10
steps:
  - id: teach-a-shape
    kind: code
    title: Teach the turtle a shape
    body: |
      The turtle has no command for a square, so define your own. A parameter
      lets one function draw squares of every size.

      From then on you can think in squares instead of lines and turns.
    code: &squares |
      import turtle

      def draw_square(size):
          for side in range(4):
              turtle.forward(size)
              turtle.left(90)

      draw_square(30)
      draw_square(60)
      draw_square(90)
    pictureCode: *squares
    expectedOutput: ''

  - id: any-polygon
    kind: exercise
    title: Any number of sides
    body: |
      Complete `draw_shape`. It draws `sides` equal sides, each `length` steps
      long. Go forward first, and turn left at each corner.

      The target is `draw_shape(5, 70)`.
    starterCode: |
      import turtle

      def draw_shape(sides, length):
          pass
    solution: |
      import turtle

      def draw_shape(sides, length):
          for side in range(sides):
              turtle.forward(length)
              turtle.left(360 / sides)
    otherSolutions:
      - |
        import turtle

        def draw_shape(sides, length):
            print("Drawing", sides, "sides")
            for side in range(sides):
                turtle.setheading(side * 360 / sides)
                turtle.forward(length)

        draw_shape(4, 20)
    incorrectSolutions:
      - |
        import turtle

        def draw_shape(sides, length):
            for side in range(sides):
                turtle.forward(length)
                turtle.left(72)
    tests:
      - { isDrawing: true, testCode: 'draw_shape(5, 70)' }
      - { isDrawing: true, testCode: 'draw_shape(3, 100)' }
      - { isDrawing: true, testCode: 'draw_shape(11, 30)' }
    hints:
      - It is the square's loop, with parameters in place of the fixed numbers.
      - Repeat `sides` times, and turn by `360 / sides`.
      - Inside `for side in range(sides):`, call `turtle.forward(length)` and `turtle.left(...)`.

  - id: draw-it-anywhere
    kind: code
    title: Draw it anywhere
    body: |
      Pass in a position as well, and the function can put its shape wherever
      you like.

      `teleport(x, y)` jumps to a point without drawing, which saves you a
      `penup()` and a `pendown()`. `hideturtle()` keeps the arrow out of the
      finished picture.
    code: &trees |
      import turtle

      def draw_tree(x, height):
          turtle.teleport(x, 0)
          turtle.goto(x, height)
          turtle.dot(height, "seagreen")

      turtle.hideturtle()
      turtle.color("sienna")
      turtle.pensize(6)
      draw_tree(0, 40)
      draw_tree(65, 70)
      draw_tree(135, 50)
    pictureCode: *trees
    expectedOutput: ''

  - id: order-the-post
    kind: quiz
    format: order-lines
    title: Put up a post
    body: Draw a post from its foot up to its top, then print where the turtle is.
    leadingCode: import turtle
    code: |
      def draw_post(x):
          turtle.teleport(x, 0)
          turtle.goto(x, 60)
      draw_post(25)
      print(turtle.pos())
    expectedOutput: (25.00,60.00)
    explanation: The function is defined before it is called. It jumps first, so that the only line is the post itself.

  - id: leave-it-tidy
    kind: code
    title: The turtle remembers
    body: |
      These ticks should match, but the first call leaves the turtle turned,
      and the next one starts from there. Its heading, position and pen all
      outlast the function.

      So have each function set what it relies on. `setheading(0)` faces the
      turtle to the right, whichever way it pointed before.

      > Add `turtle.setheading(0)` at the top of the function.
    code: &ticks |
      import turtle

      def draw_tick(x):
          turtle.teleport(x, 0)
          turtle.right(45)
          turtle.forward(20)
          turtle.left(90)
          turtle.forward(45)

      turtle.pensize(5)
      for x in range(0, 240, 80):
          draw_tick(x)
    pictureCode: *ticks
    expectedOutput: ''

  - id: same-way-every-time
    kind: quiz
    format: select-line
    title: The second stem falls over
    body: Both stems should point straight up, at a heading of 90.
    code: |
      import turtle
      def draw_stem(x):
          turtle.teleport(x, 0)
          turtle.left(90)
          turtle.forward(50)
          print(turtle.heading())
      draw_stem(0)
      draw_stem(30)
    expectedOutput: "90.0\n90.0"
    actualOutput: "90.0\n180.0"
    corrections:
      - { line: 4, code: '    turtle.setheading(90)' }
    explanation: '`left(90)` adds to whatever heading the last call left behind. `setheading(90)` points up every time.'

  - id: bar-chart
    kind: exercise
    title: A bar chart
    body: |
      Write `draw_bar(x, height)`. It draws a filled bar 30 steps wide and
      `height` tall, with its bottom left corner at `(x, 0)`.

      A bar taller than 100 is over budget, so make it `"tomato"`. Any other
      is `"teal"`.

      The target has bars of 60, 120 and 90, at an `x` of 0, 40 and 80.
    starterCode: |
      import turtle
    solution: |
      import turtle

      def draw_bar(x, height):
          if height > 100:
              turtle.color("tomato")
          else:
              turtle.color("teal")
          turtle.teleport(x, 0)
          turtle.begin_fill()
          turtle.goto(x + 30, 0)
          turtle.goto(x + 30, height)
          turtle.goto(x, height)
          turtle.goto(x, 0)
          turtle.end_fill()
    otherSolutions:
      - |
        import turtle

        def draw_bar(x, height):
            turtle.penup()
            turtle.goto(x, 0)
            turtle.fillcolor("tomato" if height > 100 else "teal")
            turtle.begin_fill()
            for half in range(2):
                turtle.forward(30)
                turtle.left(90)
                turtle.forward(height)
                turtle.left(90)
            turtle.end_fill()
    incorrectSolutions:
      - |
        import turtle

        def draw_bar(x, height):
            turtle.color("tomato" if height >= 100 else "teal")
            turtle.teleport(x, 0)
            turtle.begin_fill()
            turtle.goto(x + 30, 0)
            turtle.goto(x + 30, height)
            turtle.goto(x, height)
            turtle.end_fill()
    tests:
      - { isDrawing: true, testCode: "draw_bar(0, 60)\ndraw_bar(40, 120)\ndraw_bar(80, 90)" }
      - { isDrawing: true, testCode: "draw_bar(-50, 101)\ndraw_bar(0, 100)" }
      - { isDrawing: true, testCode: 'draw_bar(20, 15)' }
    hints:
      - Choose the colour, jump to the corner, then fill a rectangle.
      - Use `teleport(x, 0)` before `begin_fill()`. With `goto()` you needn't think about the heading.
      - Go to `(x + 30, 0)`, `(x + 30, height)`, `(x, height)` and `(x, 0)`, then call `end_fill()`.

cards:
  - id: teleport-or-goto
    stepId: draw-it-anywhere
    front: How does `turtle.teleport(x, y)` differ from `turtle.goto(x, y)`?
    back: '`teleport()` never draws. `goto()` draws a line on the way if the pen is down.'
  - id: setheading-or-left
    stepId: leave-it-tidy
    front: How does `turtle.setheading(90)` differ from `turtle.left(90)`?
    back: '`setheading(90)` always faces up. `left(90)` turns from wherever the turtle was facing.'
  - id: turtle-state-lasts
    stepId: leave-it-tidy
    front: A function turns the turtle and changes its colour. What happens to those changes when it returns?
    back: They stay. The next drawing starts with that heading and that colour.
