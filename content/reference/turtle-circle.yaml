id: turtle-circle
kind: function
topic: Drawing
name: circle
owner: turtle
signature: turtle.circle(radius, extent=None)
summary: Draws a circle, or a part of one.
parameters:
  radius: The distance to the centre, on the turtle's left.
  extent=None: How many degrees to draw. Leave it out for all 360.
example:
  code: |
    import turtle

    turtle.circle(50)
    turtle.circle(25, 180)
  expectedOutput: ''
relatedIds: [turtle-dot, turtle-begin-fill]
stepId: drawing-with-loops/circles-and-dots
aliases: [draw a circle, arc]
