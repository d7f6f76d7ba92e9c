id: turtle-pensize
kind: function
topic: Drawing
name: pensize
owner: turtle
signature: turtle.pensize(width)
summary: Sets how thick the lines are.
parameters:
  width: The thickness. It starts at 1.
example:
  code: |
    import turtle

    turtle.pensize(8)
    turtle.forward(80)
  expectedOutput: ''
relatedIds: [turtle-pencolor]
stepId: lines-and-turns/lift-the-pen
aliases: [line thickness]
