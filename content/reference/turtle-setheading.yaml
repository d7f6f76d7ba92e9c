id: turtle-setheading
kind: function
topic: Drawing
name: setheading
owner: turtle
signature: turtle.setheading(angle)
summary: Points the turtle in a fixed direction.
parameters:
  angle: 0 is right, 90 up, 180 left and 270 down.
example:
  code: |
    import turtle

    turtle.setheading(90)
    turtle.forward(70)
  expectedOutput: ''
relatedIds: [turtle-left, turtle-right]
stepId: drawing-with-functions/leave-it-tidy
