id: turtle-begin-fill
kind: function
topic: Drawing
name: begin_fill
owner: turtle
signature: turtle.begin_fill()
summary: Marks the start of a shape to fill.
example:
  code: |
    import turtle

    turtle.fillcolor("gold")
    turtle.begin_fill()
    turtle.circle(50)
    turtle.end_fill()
  expectedOutput: ''
mistake: Nothing is filled until you call `end_fill()`.
relatedIds: [turtle-end-fill, turtle-fillcolor]
stepId: drawing-with-loops/one-full-turn
aliases: [fill a shape]
