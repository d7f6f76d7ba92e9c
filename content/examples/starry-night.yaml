id: starry-night
theme: drawing
title: Starry night
summary: Scatter stars around a crescent moon.
code: |
  from random import randint
  import turtle

  def star(x, y, size):
      turtle.teleport(x, y)
      turtle.begin_fill()
      for point in range(5):
          turtle.forward(size)
          turtle.right(144)
          turtle.forward(size)
          turtle.left(72)
      turtle.end_fill()

  turtle.bgcolor("navy")
  turtle.color("gold")
  turtle.speed(0)
  turtle.dot(110, "ivory")
  turtle.teleport(28, 14)
  turtle.dot(96, "navy")

  for x in range(-200, 200, 60):
      for y in [-95, 115]:
          height = y + randint(-25, 25)
          star(x, height, randint(5, 15))
  turtle.hideturtle()
