id: turtle-backward
kind: function
topic: Drawing
name: backward
owner: turtle
signature: turtle.backward(distance)
summary: Moves the turtle back without turning it round.
parameters:
  distance: How many steps to go.
example:
  code: |
    import turtle

    turtle.backward(60)
  expectedOutput: ''
relatedIds: [turtle-forward]
stepId: drawing-with-loops/out-and-back
aliases: [bk]
