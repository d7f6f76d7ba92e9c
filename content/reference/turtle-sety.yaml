id: turtle-sety
kind: function
topic: Drawing
name: sety
owner: turtle
signature: turtle.sety(y)
summary: Moves the turtle straight up or down.
parameters:
  y: Steps above the centre.
example:
  code: |
    import turtle

    turtle.goto(20, 40)
    turtle.sety(90)
    print(turtle.pos())
  expectedOutput: '(20.00,90.00)'
relatedIds: [turtle-setx, turtle-goto, turtle-ycor]
