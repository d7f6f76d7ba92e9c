id: turtle-write
kind: function
topic: Drawing
name: write
owner: turtle
signature: turtle.write(text)
summary: Writes text on the drawing where the turtle is.
parameters:
  text: What to write.
example:
  code: |
    import turtle

    turtle.write("Start")
    turtle.forward(80)
  expectedOutput: ''
relatedIds: [turtle-goto, turtle-pencolor]
aliases: [label a drawing]
