id: turtle-pos
kind: function
topic: Drawing
name: pos
owner: turtle
signature: turtle.pos()
summary: Returns the turtle's two coordinates.
example:
  code: |
    import turtle

    turtle.forward(70)
    print(turtle.pos())
  expectedOutput: '(70.00,0.00)'
relatedIds: [turtle-xcor, turtle-ycor, turtle-heading, turtle-goto]
stepId: lines-and-turns/where-is-it
aliases: [turtle position]
