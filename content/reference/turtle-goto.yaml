id: turtle-goto
kind: function
topic: Drawing
name: goto
owner: turtle
signature: turtle.goto(x, y)
summary: Moves the turtle straight to a point.
parameters:
  x: Steps to the right of the centre.
  y: Steps above the centre.
example:
  code: |
    import turtle

    turtle.goto(60, 40)
  expectedOutput: ''
mistake: It draws on the way unless you call `penup()` first.
relatedIds: [turtle-penup, turtle-home]
stepId: lines-and-turns/where-is-it
aliases: [setpos]
