id: turtle-towards
kind: function
topic: Drawing
name: towards
owner: turtle
signature: turtle.towards(x, y)
summary: Returns the heading that would face a point.
parameters:
  x: Steps to the right of the centre.
  y: Steps above the centre.
example:
  code: |
    import turtle

    angle = turtle.towards(50, 50)
    turtle.setheading(angle)
    print(angle)
  expectedOutput: '45.0'
mistake: It doesn't turn the turtle. Pass its result to `setheading()`.
relatedIds: [turtle-setheading, turtle-distance]
