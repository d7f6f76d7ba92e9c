id: turtle-hideturtle
kind: function
topic: Drawing
name: hideturtle
owner: turtle
signature: turtle.hideturtle()
summary: Hides the turtle, which still draws.
example:
  code: |
    import turtle

    turtle.hideturtle()
    turtle.circle(40)
  expectedOutput: ''
relatedIds: [turtle-shape]
aliases: [showturtle]
