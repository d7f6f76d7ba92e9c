id: turtle-turtle-screen-tracer
kind: method
topic: Drawing
name: tracer
owner: turtle.TurtleScreen
signature: screen.tracer(every)
summary: Turns the drawing animation off or on.
parameters:
  every: 0 for off, 1 for on.
example:
  code: |
    import turtle

    screen = turtle.Screen()
    screen.tracer(0)
    turtle.circle(50)
    screen.update()
  expectedOutput: ''
relatedIds: [turtle-turtle-screen-update, turtle-speed]
aliases: [draw instantly]
