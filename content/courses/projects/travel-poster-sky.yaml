id: travel-poster-sky
title: A sky for the travel poster
xp: 20
steps:
  - id: back-to-front
    kind: text
    title: Paint from the back
    body: |
      You are going to draw this poster, in any colours you like.

      Look for what repeats. The sky's stripes, the hills and the trees are
      all flat shapes, so one function can fill every one of them. Each layer
      covers the one before, so you paint from the back: sky, sun, hills,
      trees.

      The poster runs from -150 to 150, both across and up.
    pictureCode: |
      import math
      import turtle

      def fill(points, start, end, share):
          turtle.color([round(a + (b - a) * share) for a, b in zip(start, end)])
          turtle.goto(points[0])
          with turtle.fill():
              for point in points[1:]:
                  turtle.goto(point)

      def wave(x, shift):
          return 18 * math.sin(x / 45 + shift) + 5 * math.sin(x / 14 + shift)

      top, glow, far, near = (60, 40, 120), (255, 170, 90), (200, 90, 120), (30, 20, 60)
      turtle.colormode(255)
      turtle.penup()
      for band in range(10):
          y = 150 - 20 * band
          fill([(-150, y), (150, y), (150, -50), (-150, -50)], top, glow, band / 9)
      turtle.goto(-40, 25)
      turtle.dot(100, (255, 230, 160))
      for row in range(4):
          ridge = [(x, wave(x, 2 * row) - 35 * row) for x in range(-150, 151, 5)]
          fill(ridge + [(150, -150), (-150, -150)], far, near, row / 3)
      for x, size in [(-125, 44), (-92, 30), (62, 26), (90, 38), (122, 52)]:
          y = wave(x, 6) - 115
          for tier in range(3):
              fill([(x - size / 2, y), (x + size / 2, y), (x, y + size)], near, near, 0)
              y += size / 2
              size *= 0.8

  - id: fill-shape
    kind: exercise
    title: Fill any shape
    body: |
      Complete `fill_shape`. `points` is a list of `(x, y)` corners, and
      `turtle.goto()` accepts such a pair as it is. Fill the shape in
      `colour`, and leave the pen up so that it has no outline.

      A fill starts wherever the turtle is, so go to the first corner before
      you begin. The target is two calls.
    starterCode: |
      import math
      import turtle

      turtle.colormode(255)
      turtle.hideturtle()
      turtle.speed(0)
      turtle.penup()

      def fill_shape(points, colour):
          turtle.fillcolor(colour)
          # Visit each corner, filling.
    solution: |
      import math
      import turtle

      turtle.colormode(255)
      turtle.hideturtle()
      turtle.speed(0)
      turtle.penup()

      def fill_shape(points, colour):
          turtle.fillcolor(colour)
          turtle.goto(points[0])
          turtle.begin_fill()
          for point in points[1:]:
              turtle.goto(point)
          turtle.end_fill()
    incorrectSolutions:
      - |
        import turtle

        turtle.penup()

        def fill_shape(points, colour):
            turtle.fillcolor(colour)
            turtle.begin_fill()
            for point in points:
                turtle.goto(point)
            turtle.end_fill()
    tests:
      - isDrawing: true
        testCode: |
          sail = [(0, 30), (70, 30), (0, 130)]
          hull = [(-50, 20), (90, 20),
                  (65, -10), (-25, -10)]
          fill_shape(sail, "tomato")
          fill_shape(hull, "navy")
      - isDrawing: true
        testCode: |
          kite = [(60, 20), (100, 90),
                  (60, 120), (20, 90)]
          fill_shape(kite, "teal")
    hints:
      - Go to the first corner, start the fill, visit the others, and end the fill.
      - '`turtle.goto(points[0])` comes before `turtle.begin_fill()`.'
      - 'Then `for point in points:` call `turtle.goto(point)`, and after the loop `turtle.end_fill()`.'

  - id: colours-as-numbers
    kind: code
    title: Colours are numbers
    body: |
      A screen mixes every colour from red, green and blue light. After
      `colormode(255)`, a colour can be a tuple of those three amounts, each a
      whole number from 0 to 255. This is called **RGB**.

      Unlike names, numbers can be calculated. Here the red rises from dot to
      dot.
    code: &dots |
      import turtle

      turtle.colormode(255)
      for step in range(6):
          turtle.teleport(step * 40, 0)
          red = step * 50
          turtle.dot(36, (red, 80, 140))
    pictureCode: *dots
    expectedOutput: ''

  - id: part-of-the-way
    kind: quiz
    format: match-pairs
    title: Part of the way
    body: '`mix` starts at `a` and goes a share of the way to `b`.'
    code: |
      def mix(a, b, share):
          return round(a + (b - a) * share)
    pairs:
      - ['mix(20, 60, 0)', '20']
      - ['mix(20, 60, 1)', '60']
      - ['mix(20, 60, 0.25)', '30']
      - ['mix(60, 20, 0.25)', '50']
    explanation: A share of 0 stays at the start and 1 reaches the end. It works downwards too, because `b - a` is then negative.

  - id: blend
    kind: exercise
    title: Blend two colours
    basedOn: fill-shape
    body: |
      Return the RGB tuple that lies `share` of the way from `start` to `end`.
      Mix the reds, the greens and the blues separately, with
      `round(a + (b - a) * share)`.

      `blend((0, 0, 0), (200, 100, 50), 0.5)` returns `(100, 50, 25)`.
    starterCode: |
      def blend(start, end, share):
          # Mix red, green and blue.
          pass
    solution: |
      def blend(start, end, share):
          parts = []
          for a, b in zip(start, end):
              part = a + (b - a) * share
              parts.append(round(part))
          return tuple(parts)
    incorrectSolutions:
      - |
        def blend(start, end, share):
            return tuple(round((a + b) * share) for a, b in zip(start, end))
    tests:
      - testCode: print(blend((0, 0, 0), (200, 100, 50), 0.5))
        expectedStdout: (100, 50, 25)
      - testCode: print(blend((60, 40, 120), (255, 170, 90), 1))
        expectedStdout: (255, 170, 90)
      - testCode: print(blend((10, 200, 0), (20, 100, 1), 2 / 3))
        expectedStdout: (17, 133, 1)
        hidden: true
    hints:
      - Pair each number in `start` with the one at the same position in `end`.
      - Loop with `for a, b in zip(start, end):` and collect the results in a list.
      - Append `round(a + (b - a) * share)` each time, then `return tuple(...)`.

  - id: draw-sky
    kind: exercise
    title: A sunset in ten stripes
    basedOn: blend
    body: |
      Fill ten stripes, each 20 high and running from `x` = -150 to 150. The
      first starts at `y` = 150, and the last ends at -50.

      Number them from 0 to 9. A stripe's colour is its number divided by 9 of
      the way from `top` to `glow`.

      > Paint each stripe all the way down to -50. The next one covers the rest, and no hairline gaps show.
    starterCode: |
      def draw_sky(top, glow):
          for band in range(10):
              y = 150 - 20 * band
              # Fill from y downwards.
    solution: |
      def draw_sky(top, glow):
          for band in range(10):
              y = 150 - 20 * band
              corners = [
                  (-150, y), (150, y),
                  (150, -50), (-150, -50),
              ]
              colour = blend(top, glow, band / 9)
              fill_shape(corners, colour)
    otherSolutions:
      - |
        def draw_sky(top, glow):
            for band in range(10):
                y = -50 + 20 * band
                left = [(-150, y), (-150, y + 20)]
                right = [(150, y + 20), (150, y)]
                colour = blend(glow, top, band / 9)
                fill_shape(left + right, colour)
    incorrectSolutions:
      - |
        def draw_sky(top, glow):
            for band in range(10):
                y = 150 - 20 * band
                corners = [(-150, y), (150, y), (-150, y - 20), (150, y - 20)]
                fill_shape(corners, blend(top, glow, band / 9))
    tests:
      - { isDrawing: true, testCode: 'draw_sky((60, 40, 120), (255, 170, 90))' }
      - { isDrawing: true, testCode: 'draw_sky((20, 110, 200), (220, 245, 255))' }
    hints:
      - A stripe is a shape with four corners. List them in order, going round the edge.
      - Its colour is `blend(top, glow, band / 9)`.
      - Pass `[(-150, y), (150, y), (150, -50), (-150, -50)]` and the colour to `fill_shape()`.

cards:
  - id: rgb
    stepId: colours-as-numbers
    front: What do the three numbers of an RGB colour such as `(255, 170, 90)` mean?
    back: The amounts of red, green and blue light, each from 0 to 255.
  - id: part-way-formula
    stepId: part-of-the-way
    front: Which expression gives the number that lies `share` of the way from `a` to `b`?
    back: '`a + (b - a) * share`, where `share` runs from 0 to 1.'
