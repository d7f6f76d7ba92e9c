id: turtle
kind: module
topic: Drawing
name: turtle
signature: import turtle
summary: Draws pictures with a pen that you steer around the screen.
example:
  code: |
    import turtle

    for side in range(4):
        turtle.forward(100)
        turtle.left(90)
  expectedOutput: ''
relatedIds: [turtle-forward, turtle-left, turtle-color, turtle-turtle, turtle-screen]
stepId: lines-and-turns/meet-the-turtle
aliases: [draw, graphics, drawing, picture]
