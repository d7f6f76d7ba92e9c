id: turtle-setx
kind: function
topic: Drawing
name: setx
owner: turtle
signature: turtle.setx(x)
summary: Moves the turtle straight across, keeping its height.
parameters:
  x: Steps to the right of the centre.
example:
  code: |
    import turtle

    turtle.goto(20, 40)
    turtle.setx(90)
    print(turtle.pos())
  expectedOutput: '(90.00,40.00)'
relatedIds: [turtle-sety, turtle-goto, turtle-xcor]
