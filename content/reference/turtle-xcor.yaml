id: turtle-xcor
kind: function
topic: Drawing
name: xcor
owner: turtle
signature: turtle.xcor()
summary: Returns how far the turtle is to the right of the centre.
example:
  code: |
    import turtle

    turtle.goto(60, 40)
    print(turtle.xcor())
  expectedOutput: '60'
mistake: After a turn it can be a tiny fraction out, so round it before you compare it with `==`.
relatedIds: [turtle-ycor, turtle-pos, turtle-setx]
aliases: [x coordinate]
