id: travel-poster-finish
title: Finishing the travel poster
xp: 20
steps:
  - id: measure-from-an-anchor
    kind: code
    title: One shape, any size
    body: |
      The foreground needs trees of different sizes. So don't give a shape
      fixed corners. Pick one point as its **anchor**, here the middle of the
      base, and measure every corner from it in fractions of `size`.

      Now two arguments move the shape, and the third scales it.
    code: &peaks |
      import turtle

      def draw_peak(x, y, size):
          turtle.teleport(x - size / 2, y)
          turtle.goto(x, y + size)
          turtle.goto(x + size / 2, y)

      turtle.pensize(3)
      draw_peak(0, 0, 80)
      draw_peak(75, 0, 50)
      draw_peak(125, 0, 30)
    pictureCode: *peaks
    expectedOutput: ''

  - id: climb-then-shrink
    kind: quiz
    format: order-lines
    title: Climb, then shrink
    body: Print each tier's base and size. The next tier starts halfway up this one, and is 0.8 times as big.
    leadingCode: y, size = 0, 50
    code: |
      for tier in range(3):
          print(round(y), round(size))
          y += size / 2
          size *= 0.8
    expectedOutput: |
      0 50
      25 40
      45 32
    explanation: The climb uses the size of the tier just drawn, so `y` has to change before `size` does.

  - id: draw-pine
    kind: exercise
    title: A pine tree
    basedOn: travel-poster-hills/draw-hills
    body: |
      A pine is three filled triangles. The first is `size` wide and `size`
      tall, with the middle of its base at `(x, y)`.

      Each of the others starts halfway up the one below, and is 0.8 times its
      size.
    starterCode: |
      def draw_pine(x, y, size, colour):
          # Fill three triangles.
          pass
    solution: |
      def draw_pine(x, y, size, colour):
          for tier in range(3):
              corners = [
                  (x - size / 2, y),
                  (x + size / 2, y),
                  (x, y + size),
              ]
              fill_shape(corners, colour)
              y += size / 2
              size *= 0.8
    incorrectSolutions:
      - |
        def draw_pine(x, y, size, colour):
            for tier in range(3):
                fill_shape([(x - size / 2, y), (x + size / 2, y), (x, y + size)], colour)
                size *= 0.8
                y += size / 2
    tests:
      - { isDrawing: true, testCode: 'draw_pine(0, 0, 100, "darkgreen")' }
      - isDrawing: true
        testCode: |
          draw_pine(-50, 20, 40, "teal")
          draw_pine(30, -10, 80, "navy")
    hints:
      - Loop three times. Fill a triangle, then change `y` and `size` for the next.
      - The corners are `(x - size / 2, y)`, `(x + size / 2, y)` and `(x, y + size)`.
      - After `fill_shape()`, write `y += size / 2` and then `size *= 0.8`.

  - id: draw-forest
    kind: exercise
    title: Plant them on the hill
    basedOn: draw-pine
    body: |
      `TREES` holds each pine's `x` and size, but no `y`. The formula that drew
      the nearest ridge can tell you where the ground is.

      Draw every tree at a `y` of `ridge_height(x, 6) - 115`. That is 10 below
      the ridge, so that none hovers over a slope.
    starterCode: |
      TREES = [
          (-125, 44), (-92, 30),
          (62, 26), (90, 38), (122, 52),
      ]

      def draw_forest(colour):
          # Draw each of the TREES.
          pass
    solution: |
      TREES = [
          (-125, 44), (-92, 30),
          (62, 26), (90, 38), (122, 52),
      ]

      def draw_forest(colour):
          for x, size in TREES:
              y = ridge_height(x, 6) - 115
              draw_pine(x, y, size, colour)
    incorrectSolutions:
      - |
        TREES = [(-125, 44), (-92, 30), (62, 26), (90, 38), (122, 52)]

        def draw_forest(colour):
            for x, size in TREES:
                draw_pine(x, -115, size, colour)
    tests:
      - isDrawing: true
        testCode: |
          draw_ridge(-105, 6, "tan")
          draw_forest("darkgreen")
      - isDrawing: true
        testCode: |
          TREES = [(-40, 60), (40, 30)]
          draw_forest("navy")
    hints:
      - Each item of `TREES` is a pair that you can unpack in the `for` line.
      - Start with `for x, size in TREES:` and work out `y` inside the loop.
      - Then call `draw_pine(x, y, size, colour)`.

  - id: a-palette
    kind: text
    title: Keep the colours together
    body: |
      None of your functions chooses a colour. They are all handed one, so the
      whole mood of the poster can live in one dictionary, a **palette**:

      ```python
      DAWN = {
          "top": (70, 150, 200),
          "glow": (255, 235, 200),
          "sun": (255, 255, 240),
          "far": (150, 200, 190),
          "near": (10, 60, 60),
      }
      ```

      A new edition is then five lines of data and no new code. Apps switch
      between light and dark themes in just this way.

  - id: draw-poster
    kind: exercise
    title: Print the poster
    basedOn: draw-forest
    snippetTitle: Travel poster
    body: |
      Finish `draw_poster`, taking every colour from `palette`. From the back:

      1. the sky, from `"top"` to `"glow"`
      2. a `"sun"` dot, 100 wide, at `(-40, 25)`
      3. the hills, from `"far"` to `"near"`
      4. the forest, in `"near"`

      > Once it passes, save it and make it yours: a moonlit palette, random stars, or a title with `turtle.write()`.
    starterCode: |
      DUSK = {
          "top": (60, 40, 120),
          "glow": (255, 170, 90),
          "sun": (255, 230, 160),
          "far": (200, 90, 120),
          "near": (30, 20, 60),
      }

      def draw_poster(palette):
          draw_sky(palette["top"], palette["glow"])
          # Add the sun, hills and forest.

      draw_poster(DUSK)
    solution: |
      DUSK = {
          "top": (60, 40, 120),
          "glow": (255, 170, 90),
          "sun": (255, 230, 160),
          "far": (200, 90, 120),
          "near": (30, 20, 60),
      }

      def draw_poster(palette):
          draw_sky(palette["top"], palette["glow"])
          turtle.teleport(-40, 25)
          turtle.dot(100, palette["sun"])
          draw_hills(palette["far"], palette["near"])
          draw_forest(palette["near"])

      draw_poster(DUSK)
    incorrectSolutions:
      - |
        def draw_poster(palette):
            draw_sky(palette["top"], palette["glow"])
            draw_hills(palette["far"], palette["near"])
            draw_forest(palette["near"])
            turtle.teleport(-40, 25)
            turtle.dot(100, palette["sun"])

        draw_poster({
            "top": (60, 40, 120),
            "glow": (255, 170, 90),
            "sun": (255, 230, 160),
            "far": (200, 90, 120),
            "near": (30, 20, 60),
        })
    tests:
      - { isDrawing: true }
      - isDrawing: true
        testCode: |
          draw_poster({
              "top": (70, 150, 200),
              "glow": (255, 235, 200),
              "sun": (255, 255, 240),
              "far": (150, 200, 190),
              "near": (10, 60, 60),
          })
    hints:
      - The sun goes down behind the hills, so draw it before them.
      - Move with `turtle.teleport(-40, 25)`, then call `turtle.dot(100, palette["sun"])`.
      - Finish with `draw_hills(palette["far"], palette["near"])` and `draw_forest(...)`.

cards:
  - id: anchor-and-size
    stepId: measure-from-an-anchor
    front: How do you write a drawing function so that its shape can be moved and resized?
    back: Give it a position and a size as parameters, and calculate every corner from those.
  - id: drawing-order
    stepId: draw-poster
    front: A sun should be partly hidden behind a hill. Which do you draw first?
    back: The sun. Whatever is drawn later covers what is already there.
