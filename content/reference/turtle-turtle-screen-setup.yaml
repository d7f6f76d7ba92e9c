id: turtle-turtle-screen-setup
kind: method
topic: Drawing
name: setup
owner: turtle.TurtleScreen
signature: screen.setup(width, height)
summary: Sets the size of the drawing area.
parameters:
  width: Its width in steps.
  height: Its height in steps.
example:
  code: |
    import turtle

    screen = turtle.Screen()
    screen.setup(300, 200)
    turtle.circle(40)
  expectedOutput: ''
relatedIds: [turtle-screen]
