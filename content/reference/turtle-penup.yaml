id: turtle-penup
kind: function
topic: Drawing
name: penup
owner: turtle
signature: turtle.penup()
summary: Lifts the pen, so the turtle moves without drawing.
example:
  code: |
    import turtle

    turtle.forward(30)
    turtle.penup()
    turtle.forward(30)
    turtle.pendown()
    turtle.forward(30)
  expectedOutput: ''
relatedIds: [turtle-pendown, turtle-goto]
stepId: lines-and-turns/lift-the-pen
aliases: [move without drawing]
