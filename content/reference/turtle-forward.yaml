id: turtle-forward
kind: function
topic: Drawing
name: forward
owner: turtle
signature: turtle.forward(distance)
summary: Moves the turtle the way it is facing.
parameters:
  distance: How many steps to go.
example:
  code: |
    import turtle

    turtle.forward(100)
  expectedOutput: ''
relatedIds: [turtle-backward, turtle-left, turtle-goto]
stepId: lines-and-turns/meet-the-turtle
aliases: [fd, draw a line]
