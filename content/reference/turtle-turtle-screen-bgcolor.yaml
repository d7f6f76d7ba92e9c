id: turtle-turtle-screen-bgcolor
kind: method
topic: Drawing
name: bgcolor
owner: turtle.TurtleScreen
signature: screen.bgcolor(colour)
summary: Sets the screen's background colour.
parameters:
  colour: A name such as `"teal"`, or a code such as `"#ff8800"`.
example:
  code: |
    import turtle

    screen = turtle.Screen()
    screen.bgcolor("navy")
    turtle.dot(60, "white")
  expectedOutput: ''
relatedIds: [turtle-screen, turtle-bgcolor]
