id: snowflake
theme: drawing
title: Snowflake
summary: Put a bump on every line, then on every bump.
code: |
  import turtle

  def edge(length, depth):
      if depth == 0:
          turtle.forward(length)
          return
      for angle in [60, -120, 60, 0]:
          edge(length / 3, depth - 1)
          turtle.left(angle)

  turtle.bgcolor("midnight blue")
  turtle.color("white", "sky blue")
  turtle.pensize(3)
  turtle.speed(10)

  turtle.begin_fill()
  for side in range(3):
      edge(300, depth=3)
      turtle.right(120)
  turtle.end_fill()
  turtle.hideturtle()
