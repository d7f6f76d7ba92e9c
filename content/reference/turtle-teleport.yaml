id: turtle-teleport
kind: function
topic: Drawing
name: teleport
owner: turtle
signature: turtle.teleport(x, y)
summary: Jumps to a point without drawing.
parameters:
  x: Steps to the right of the centre.
  y: Steps above the centre.
example:
  code: |
    import turtle

    turtle.dot(20)
    turtle.teleport(60, 40)
    turtle.dot(20)
  expectedOutput: ''
relatedIds: [turtle-goto, turtle-penup]
stepId: drawing-with-functions/draw-it-anywhere
aliases: [jump]
