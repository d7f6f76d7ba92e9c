id: turtle-left
kind: function
topic: Drawing
name: left
owner: turtle
signature: turtle.left(angle)
summary: Turns the turtle anticlockwise on the spot.
parameters:
  angle: How many degrees to turn.
example:
  code: |
    import turtle

    for side in range(3):
        turtle.forward(90)
        turtle.left(120)
  expectedOutput: ''
mistake: It only turns. Follow it with `forward()` to move.
relatedIds: [turtle-right, turtle-setheading, turtle-forward]
stepId: lines-and-turns/meet-the-turtle
aliases: [turn left]
