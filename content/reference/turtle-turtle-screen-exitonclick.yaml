id: turtle-turtle-screen-exitonclick
kind: method
topic: Drawing
name: exitonclick
owner: turtle.TurtleScreen
signature: screen.exitonclick()
summary: Ends a drawing program, and on a computer waits for a click.
example:
  code: |
    import turtle

    screen = turtle.Screen()
    turtle.circle(40)
    screen.exitonclick()
  expectedOutput: ''
relatedIds: [turtle-done, turtle-screen]
