id: turtle-right
kind: function
topic: Drawing
name: right
owner: turtle
signature: turtle.right(angle)
summary: Turns the turtle clockwise on the spot.
parameters:
  angle: How many degrees to turn.
example:
  code: |
    import turtle

    for point in range(5):
        turtle.forward(100)
        turtle.right(144)
  expectedOutput: ''
relatedIds: [turtle-left, turtle-setheading, turtle-forward]
stepId: lines-and-turns/meet-the-turtle
aliases: [turn right]
