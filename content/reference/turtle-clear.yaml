id: turtle-clear
kind: function
topic: Drawing
name: clear
owner: turtle
signature: turtle.clear()
summary: Erases the turtle's drawing and leaves the turtle where it is.
example:
  code: |
    import turtle

    turtle.forward(80)
    turtle.clear()
    turtle.circle(30)
  expectedOutput: ''
relatedIds: [turtle-reset, turtle-undo]
aliases: [erase a drawing]
