id: travel-poster-finish
items:
  - id: corner-from-the-anchor
    format: fill-gaps
    body: A tent is `size` wide and `size` tall, with the middle of its base at `(x, y)`. Find its left edge and its top.
    code: |
      x, y, size = 50, 10, 40
      left = x ____ ____
      top = y + ____
      print(round(left), round(top))
    answer: ['-', size / 2, size]
    distractors: ['+', size * 2]
    expectedOutput: 30 50
    explanation: The anchor is in the middle of the base, so each side is half the size away, and the top is the whole size above.

  - id: stack-the-boxes
    format: order-lines
    body: Stack three boxes, each half as tall as the one below. The first is 40 tall. Print the height of the stack.
    code: |
      height, size = 0, 40
      for box in range(3):
          height += size
          size //= 2
      print(height)
    expectedOutput: '70'
    explanation: Climb by the size of the box just placed, and only then shrink it for the next.

  - id: ignored-palette
    format: select-line
    body: The function should use whichever palette it is given.
    code: |
      DAY = {"sea": "teal"}
      NIGHT = {"sea": "navy"}
      def paint_sea(palette):
          print(DAY["sea"])
      paint_sea(DAY)
      paint_sea(NIGHT)
    expectedOutput: |
      teal
      navy
    actualOutput: |
      teal
      teal
    corrections:
      - { line: 4, code: '    print(palette["sea"])' }
    explanation: A function that names one palette can draw only that edition. Take every colour from the parameter.

  - id: move-or-scale
    format: match-pairs
    body: A shape is `size` wide, and its middle is at `x`. Where are its edges?
    code: |
      def get_edges(x, size):
          half = size // 2
          return x - half, x + half
    pairs:
      - ['get_edges(20, 20)', '(10, 30)']
      - ['get_edges(20, 40)', '(0, 40)']
      - ['get_edges(40, 20)', '(30, 50)']
      - ['get_edges(40, 40)', '(20, 60)']
    explanation: Changing the anchor moves both edges the same way. Changing the size moves them apart.
