id: turtle-speed
kind: function
topic: Drawing
name: speed
owner: turtle
signature: turtle.speed(speed)
summary: Sets how fast the turtle draws.
parameters:
  speed: From 1, slow, to 10, fast. 0 is the fastest.
example:
  code: |
    import turtle

    turtle.speed(2)
    turtle.circle(50)
  expectedOutput: ''
relatedIds: [turtle-turtle-screen-tracer]
stepId: drawing-with-loops/growing-spiral
