id: turtle-turtle-screen-update
kind: method
topic: Drawing
name: update
owner: turtle.TurtleScreen
signature: screen.update()
summary: Shows what was drawn while the animation was off.
example:
  code: |
    import turtle

    screen = turtle.Screen()
    screen.tracer(0)
    turtle.circle(50)
    screen.update()
  expectedOutput: ''
relatedIds: [turtle-turtle-screen-tracer]
