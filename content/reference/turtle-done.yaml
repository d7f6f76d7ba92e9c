id: turtle-done
kind: function
topic: Drawing
name: done
owner: turtle
signature: turtle.done()
summary: Ends a drawing program, and on a computer keeps its window open.
example:
  code: |
    import turtle

    turtle.circle(40)
    turtle.done()
  expectedOutput: ''
relatedIds: [turtle-exitonclick, turtle]
aliases: [mainloop]
