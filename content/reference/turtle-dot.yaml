id: turtle-dot
kind: function
topic: Drawing
name: dot
owner: turtle
signature: turtle.dot(size, colour)
summary: Draws a filled spot where the turtle is.
parameters:
  size: How wide the spot is.
  colour: Leave it out to use the pen colour.
example:
  code: |
    import turtle

    turtle.dot(40, "purple")
  expectedOutput: ''
relatedIds: [turtle-circle, turtle-stamp]
stepId: drawing-with-loops/circles-and-dots
