id: turtle-exitonclick
kind: function
topic: Drawing
name: exitonclick
owner: turtle
signature: turtle.exitonclick()
summary: Ends a drawing program, and on a computer waits for a click.
example:
  code: |
    import turtle

    turtle.circle(40)
    turtle.exitonclick()
  expectedOutput: ''
relatedIds: [turtle-done, turtle]
