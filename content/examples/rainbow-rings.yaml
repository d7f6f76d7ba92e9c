id: rainbow-rings
theme: drawing
title: Rainbow rings
summary: Circles in every colour make a flower.
code: |
  import turtle
  from colorsys import hsv_to_rgb

  RINGS = 24
  turtle.bgcolor("black")
  turtle.speed(0)
  turtle.pensize(2)

  for ring in range(RINGS):
      hue = ring / RINGS
      turtle.color(hsv_to_rgb(hue, 1, 1))
      turtle.circle(80)
      turtle.left(360 / RINGS)
  turtle.hideturtle()
