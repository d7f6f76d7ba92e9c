id: turtle-tracer
kind: function
topic: Drawing
name: tracer
owner: turtle
signature: turtle.tracer(every)
summary: Turns the drawing animation off or on.
parameters:
  every: 0 for off, 1 for on.
example:
  code: |
    import turtle

    turtle.tracer(0)
    turtle.circle(50)
    turtle.update()
  expectedOutput: ''
relatedIds: [turtle-update, turtle-speed]
