id: pie-chart
theme: drawing
title: Pie chart
summary: Draw a month's budget as labelled slices.
code: |
  import turtle

  budget = [
      ("Rent", 850, "tomato"),
      ("Food", 340, "gold"),
      ("Fun", 210, "orchid"),
      ("Saved", 400, "turquoise"),
  ]
  total = sum(row[1] for row in budget)
  font = ("Arial", 14, "bold")
  turtle.speed(8)
  turtle.penup()

  for name, amount, colour in budget:
      angle = 360 * amount / total
      turtle.fillcolor(colour)
      turtle.begin_fill()
      turtle.forward(140)
      turtle.left(90)
      turtle.circle(140, angle)
      turtle.goto(0, 0)
      turtle.end_fill()
      # Label the middle of the slice.
      turtle.right(90 + angle / 2)
      turtle.goto(0, -10)
      turtle.forward(88)
      turtle.write(name, align="center",
                   font=font)
      turtle.goto(0, 0)
      turtle.left(angle / 2)
  turtle.hideturtle()
