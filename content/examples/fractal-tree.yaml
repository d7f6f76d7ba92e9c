id: fractal-tree
theme: drawing
title: Fractal tree
summary: Every branch grows two smaller branches.
code: |
  import turtle

  pen = turtle.Turtle()

  def branch(length):
      if length < 12:
          pen.dot(14, "forest green")
          return
      pen.pensize(length / 9)
      pen.pendown()
      pen.forward(length)
      pen.left(26)
      branch(length * 0.72)
      pen.right(50)
      branch(length * 0.68)
      pen.left(24)
      pen.penup()
      pen.backward(length)

  pen.speed(0)
  pen.color("saddle brown")
  pen.left(90)
  branch(90)
  pen.hideturtle()
