id: turtle-turtle
kind: class
topic: Drawing
name: Turtle
owner: turtle
signature: turtle.Turtle()
summary: Makes a new turtle with its own position and pen.
example:
  code: |
    import turtle

    pen = turtle.Turtle()
    pen.forward(80)
  expectedOutput: ''
mistake: 'Keep the brackets: `turtle.Turtle` alone makes no turtle.'
relatedIds: [turtle, turtle-forward, turtle-screen]
aliases: [new turtle]
