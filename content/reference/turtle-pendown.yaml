id: turtle-pendown
kind: function
topic: Drawing
name: pendown
owner: turtle
signature: turtle.pendown()
summary: Lowers the pen, so the turtle draws again.
example:
  code: |
    import turtle

    turtle.forward(30)
    turtle.penup()
    turtle.forward(30)
    turtle.pendown()
    turtle.forward(30)
  expectedOutput: ''
relatedIds: [turtle-penup]
stepId: lines-and-turns/lift-the-pen
