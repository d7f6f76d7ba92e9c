id: turtle-undo
kind: function
topic: Drawing
name: undo
owner: turtle
signature: turtle.undo()
summary: Takes back the turtle's last action.
example:
  code: |
    import turtle

    turtle.forward(50)
    turtle.forward(30)
    turtle.undo()
    print(turtle.pos())
  expectedOutput: '(50.00,0.00)'
relatedIds: [turtle-clear]
