id: turtle-update
kind: function
topic: Drawing
name: update
owner: turtle
signature: turtle.update()
summary: Shows what was drawn while the animation was off.
example:
  code: |
    import turtle

    turtle.tracer(0)
    turtle.dot(50)
    turtle.update()
  expectedOutput: ''
relatedIds: [turtle-tracer]
