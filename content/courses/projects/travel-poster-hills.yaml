id: travel-poster-hills
title: Hills for the travel poster
xp: 20
steps:
  - id: a-smooth-wave
    kind: code
    title: A curve from a formula
    body: |
      A curve is many short lines. For a rolling one, use `math.sin()`. As its
      argument grows, the result drifts smoothly between -1 and 1, over and
      over. That is all the trigonometry you need.

      Multiply the result to make the wave taller. Divide `x` by more to make
      it wider, and add to the argument to slide it sideways.
    code: &wave |
      import math
      import turtle

      turtle.pensize(3)
      for x in range(0, 255, 5):
          y = 30 * math.sin(x / 20)
          turtle.goto(x, y)
    pictureCode: *wave
    expectedOutput: ''

  - id: change-the-wave
    kind: quiz
    title: Which wave?
    body: The grey wave is `30 * math.sin(x / 20)`. Which is the red one?
    pictureCode: |
      import math
      import turtle

      turtle.pensize(3)
      for colour, width in [("gray", 20), ("red", 40)]:
          turtle.teleport(0, 0)
          turtle.color(colour)
          for x in range(0, 255, 5):
              turtle.goto(x, 30 * math.sin(x / width))
    choices:
      - '`30 * math.sin(x / 40)`'
      - '`60 * math.sin(x / 20)`'
      - '`30 * math.sin(x / 10)`'
      - '`60 * math.sin(x / 10)`'
    correctIndex: 0
    explanation: It is just as tall and twice as wide. Dividing by 40 makes the argument grow half as fast.
    choiceExplanations:
      - ''
      - That one would be twice as tall as the grey wave.
      - Dividing by less makes the argument grow faster, so the peaks come closer together.
      - That one would be taller, with its peaks closer together.

  - id: ridge-height
    kind: exercise
    title: Two waves make a hill
    basedOn: travel-poster-sky/draw-sky
    body: |
      One wave is too regular for a landscape, so add a small one to a big
      one. The small wave is 5 tall instead of 18, and divides `x` by 14
      instead of 45. It has the same `shift`.

      Return the two added together.
    starterCode: |
      def ridge_height(x, shift):
          big = 18 * math.sin(x / 45 + shift)
          # Add a small wave.
    solution: |
      def ridge_height(x, shift):
          big = 18 * math.sin(x / 45 + shift)
          small = 5 * math.sin(x / 14 + shift)
          return big + small
    incorrectSolutions:
      - |
        def ridge_height(x, shift):
            return 18 * math.sin(x / 45 + shift) + 5 * math.sin(x / 14)
    tests:
      - { testCode: 'print(f"{ridge_height(70, 0):.1f}")', expectedStdout: '13.2' }
      - { testCode: 'print(f"{ridge_height(0, 2):.1f}")', expectedStdout: '20.9' }
      - { testCode: 'print(f"{ridge_height(-90, 4):.1f}")', expectedStdout: '13.1', hidden: true }
    hints:
      - The small wave is the big wave's line with two numbers changed.
      - It is `5 * math.sin(x / 14 + shift)`.
      - Store that as `small`, then `return big + small`.

  - id: reach-the-edge
    kind: quiz
    format: select-line
    title: A gap at the edge
    body: The points should reach the poster's right edge, at 150.
    code: |
      points = []
      for x in range(-150, 150, 5):
          points.append((x, 0))
      print(points[0], points[-1])
    expectedOutput: (-150, 0) (150, 0)
    actualOutput: (-150, 0) (145, 0)
    corrections:
      - { line: 2, code: 'for x in range(-150, 151, 5):' }
    explanation: A range stops before its end, so it has to end beyond 150 to include it.

  - id: draw-ridge
    kind: exercise
    title: Fill in a ridge
    basedOn: ridge-height
    body: |
      Add the ridge's points to the list: one for every fifth `x` from -150 to
      150, at a height of `level + ridge_height(x, shift)`. Then fill the
      shape.

      The poster's two bottom corners are already there to close it.
    starterCode: |
      def draw_ridge(level, shift, colour):
          points = [(150, -150), (-150, -150)]
          # Add the ridge, left to right.
    solution: |
      def draw_ridge(level, shift, colour):
          points = [(150, -150), (-150, -150)]
          for x in range(-150, 151, 5):
              y = level + ridge_height(x, shift)
              points.append((x, y))
          fill_shape(points, colour)
    otherSolutions:
      - |
        def draw_ridge(level, shift, colour):
            points = [
                (x, level + ridge_height(x, shift))
                for x in range(150, -151, -1)
            ]
            points += [(-150, -150), (150, -150)]
            fill_shape(points, colour)
    incorrectSolutions:
      - |
        def draw_ridge(level, shift, colour):
            points = [(150, -150), (-150, -150)]
            for x in range(-150, 150, 5):
                points.append((x, level + ridge_height(x, shift)))
            fill_shape(points, colour)
    tests:
      - { isDrawing: true, testCode: 'draw_ridge(0, 0, (200, 90, 120))' }
      - { isDrawing: true, testCode: 'draw_ridge(-70, 4, (40, 110, 90))' }
    hints:
      - Build the whole list in a loop, and call `fill_shape()` once, after it.
      - '`range(-150, 151, 5)` includes both edges.'
      - In the loop, append `(x, level + ridge_height(x, shift))`.

  - id: draw-hills
    kind: exercise
    title: Fade into the distance
    basedOn: draw-ridge
    body: |
      Haze makes distant hills paler, and that gives a flat picture depth.

      Write `draw_hills(far, near)`, which draws four ridges from the back.
      Their levels are 0, -35, -70 and -105, and their shifts 0, 2, 4 and 6.
      Their colours blend in equal steps from exactly `far` to exactly `near`.
    starterCode: |
      def draw_hills(far, near):
          # Draw four ridges.
          pass
    solution: |
      def draw_hills(far, near):
          for row in range(4):
              colour = blend(far, near, row / 3)
              draw_ridge(-35 * row, 2 * row, colour)
    incorrectSolutions:
      - |
        def draw_hills(far, near):
            for row in range(4):
                draw_ridge(-35 * row, 2 * row, blend(far, near, row / 4))
      - |
        def draw_hills(far, near):
            for row in range(3, -1, -1):
                draw_ridge(-35 * row, 2 * row, blend(far, near, row / 3))
    tests:
      - { isDrawing: true, testCode: 'draw_hills((200, 90, 120), (30, 20, 60))' }
      - { isDrawing: true, testCode: 'draw_hills((150, 200, 190), (10, 60, 60))' }
    hints:
      - Number the rows 0 to 3, and work out the level, the shift and the colour from that number.
      - The last row needs a share of 1, so the share is `row / 3`.
      - Call `draw_ridge(-35 * row, 2 * row, blend(...))` for each row.

cards:
  - id: sine-range
    stepId: a-smooth-wave
    front: Between which two values does `30 * math.sin(x)` move?
    back: -30 and 30, because `math.sin()` always gives a number from -1 to 1.
  - id: shares-to-one
    stepId: draw-hills
    front: In `for row in range(4):`, what do you divide `row` by to go from exactly 0 to exactly 1?
    back: By 3, the last value of `row`. That is one less than the number of rows.
