id: mandelbrot-set
theme: numbers
title: Mandelbrot set
summary: Draw a famous fractal with one tiny formula.
code: |
  SHADES = "  .,:;+*%#@"

  # Square and add, again and again.
  # The longer z stays small, the
  # heavier the shade.
  def pick_shade(point):
      z = 0
      for step in range(20):
          z = z * z + point
          if abs(z) > 2:
              return SHADES[step // 2]
      return SHADES[-1]

  for row in range(-8, 9):
      line = ""
      for column in range(32):
          x = column / 12 - 2
          point = complex(x, row / 7)
          line += pick_shade(point)
      print(line)
