id: turtle-shape
kind: function
topic: Drawing
name: shape
owner: turtle
signature: turtle.shape(name)
summary: Changes what the turtle looks like.
parameters:
  name: For example `"turtle"`, `"arrow"` or `"circle"`.
example:
  code: |
    import turtle

    turtle.shape("turtle")
    turtle.forward(60)
  expectedOutput: ''
relatedIds: [turtle-stamp, turtle-hideturtle]
