id: turtle-heading
kind: function
topic: Drawing
name: heading
owner: turtle
signature: turtle.heading()
summary: Returns the direction that the turtle faces, in degrees.
example:
  code: |
    import turtle

    turtle.right(90)
    print(turtle.heading())
  expectedOutput: '270.0'
mistake: 0 is to the right, not up. It grows with left turns, so 90 is up.
relatedIds: [turtle-setheading, turtle-towards, turtle-pos]
stepId: lines-and-turns/where-is-it
