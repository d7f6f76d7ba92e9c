id: turtle-showturtle
kind: function
topic: Drawing
name: showturtle
owner: turtle
signature: turtle.showturtle()
summary: Shows the turtle again after it was hidden.
example:
  code: |
    import turtle

    turtle.hideturtle()
    turtle.circle(40)
    turtle.showturtle()
  expectedOutput: ''
relatedIds: [turtle-hideturtle, turtle-shape]
