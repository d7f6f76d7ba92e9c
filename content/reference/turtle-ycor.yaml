id: turtle-ycor
kind: function
topic: Drawing
name: ycor
owner: turtle
signature: turtle.ycor()
summary: Returns how far the turtle is above the centre.
example:
  code: |
    import turtle

    turtle.goto(60, 40)
    print(turtle.ycor())
  expectedOutput: '40'
relatedIds: [turtle-xcor, turtle-pos, turtle-sety]
aliases: [y coordinate]
