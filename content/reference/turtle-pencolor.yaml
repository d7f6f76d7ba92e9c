id: turtle-pencolor
kind: function
topic: Drawing
name: pencolor
owner: turtle
signature: turtle.pencolor(colour)
summary: Sets the colour of the lines that follow.
parameters:
  colour: A name such as `"teal"`, or a code such as `"#ff8800"`.
example:
  code: |
    import turtle

    turtle.pencolor("red")
    turtle.forward(80)
  expectedOutput: ''
relatedIds: [turtle-color, turtle-fillcolor, turtle-pensize]
aliases: [line colour]
