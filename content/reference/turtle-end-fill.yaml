id: turtle-end-fill
kind: function
topic: Drawing
name: end_fill
owner: turtle
signature: turtle.end_fill()
summary: Fills the shape drawn since `begin_fill()`.
example:
  code: |
    import turtle

    turtle.fillcolor("gold")
    turtle.begin_fill()
    turtle.circle(50)
    turtle.end_fill()
  expectedOutput: ''
relatedIds: [turtle-begin-fill, turtle-fillcolor]
stepId: drawing-with-loops/one-full-turn
