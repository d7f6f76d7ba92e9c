id: turtle-stamp
kind: function
topic: Drawing
name: stamp
owner: turtle
signature: turtle.stamp()
summary: Leaves a copy of the turtle's shape on the drawing.
example:
  code: |
    import turtle

    for step in range(3):
        turtle.stamp()
        turtle.forward(40)
  expectedOutput: ''
relatedIds: [turtle-shape, turtle-dot]
