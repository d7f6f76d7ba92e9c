id: turtle-distance
kind: function
topic: Drawing
name: distance
owner: turtle
signature: turtle.distance(x, y)
summary: Returns how many steps the turtle is from a point.
parameters:
  x: Steps to the right of the centre.
  y: Steps above the centre.
example:
  code: |
    import turtle

    turtle.goto(30, 40)
    print(turtle.distance(0, 0))
  expectedOutput: '50.0'
relatedIds: [turtle-towards, turtle-pos]
