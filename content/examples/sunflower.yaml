id: sunflower
theme: drawing
title: Sunflower
summary: Place each seed 137.5 degrees on from the last, as the plant does.
code: |
  import turtle

  turtle.speed(0)
  turtle.hideturtle()
  turtle.penup()

  for seed in range(300):
      turtle.home()
      turtle.left(seed * 137.5)
      turtle.forward(9 * seed ** 0.5)
      if seed < 130:
          turtle.dot(12, "saddle brown")
      elif seed < 190:
          turtle.dot(14, "dark orange")
      else:
          turtle.dot(16, "gold")
