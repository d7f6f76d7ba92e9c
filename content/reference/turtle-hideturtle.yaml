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
relatedIds: [turtle-showturtle, turtle-shape]
stepId: drawing-with-functions/draw-it-anywhere
