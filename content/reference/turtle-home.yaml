id: turtle-home
kind: function
topic: Drawing
name: home
owner: turtle
signature: turtle.home()
summary: Moves the turtle back to the centre, facing right.
example:
  code: |
    import turtle

    turtle.forward(80)
    turtle.goto(80, 60)
    turtle.home()
  expectedOutput: ''
relatedIds: [turtle-goto, turtle-setheading]
