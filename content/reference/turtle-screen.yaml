id: turtle-screen
kind: function
topic: Drawing
name: Screen
owner: turtle
signature: turtle.Screen()
summary: Gives you the screen that the turtles draw on.
example:
  code: |
    import turtle

    screen = turtle.Screen()
    screen.bgcolor("ivory")
    turtle.circle(40)
  expectedOutput: ''
relatedIds: [turtle-turtle-screen-setup, turtle-turtle-screen-bgcolor, turtle-turtle]
aliases: [canvas]
