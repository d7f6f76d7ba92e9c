id: turtle-bgcolor
kind: function
topic: Drawing
name: bgcolor
owner: turtle
signature: turtle.bgcolor(colour)
summary: Sets the colour behind the drawing.
parameters:
  colour: A name such as `"teal"`, or a code such as `"#ff8800"`.
example:
  code: |
    import turtle

    turtle.bgcolor("skyblue")
    turtle.dot(60, "gold")
  expectedOutput: ''
relatedIds: [turtle-color, turtle-screen]
aliases: [background colour]
