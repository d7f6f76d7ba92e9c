id: turtle-reset
kind: function
topic: Drawing
name: reset
owner: turtle
signature: turtle.reset()
summary: Erases the turtle's drawing and returns it to the start with a plain pen.
example:
  code: |
    import turtle

    turtle.forward(80)
    turtle.reset()
    print(turtle.pos())
  expectedOutput: '(0.00,0.00)'
relatedIds: [turtle-clear, turtle-home]
