id: colour-spiral
theme: drawing
title: Colour spiral
summary: Turn one degree short of a hexagon, and watch it twist.
code: |
  import turtle

  shades = ["red", "gold", "teal"]
  turtle.speed(0)
  turtle.pensize(2)

  for size in range(180):
      turtle.color(shades[size % 3])
      turtle.forward(size)
      turtle.left(59)
