id: turtle-fillcolor
kind: function
topic: Drawing
name: fillcolor
owner: turtle
signature: turtle.fillcolor(colour)
summary: Sets the colour inside filled shapes.
parameters:
  colour: A name such as `"teal"`, or a code such as `"#ff8800"`.
example:
  code: |
    import turtle

    turtle.fillcolor("gold")
    turtle.begin_fill()
    turtle.circle(50)
    turtle.end_fill()
  expectedOutput: ''
relatedIds: [turtle-begin-fill, turtle-color]
