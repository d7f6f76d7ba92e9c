id: turtle-turtle-screen-colormode
kind: method
topic: Drawing
name: colormode
owner: turtle.TurtleScreen
signature: screen.colormode(limit)
summary: Sets the range of red, green and blue numbers.
parameters:
  limit: '`1.0` or `255`.'
example:
  code: |
    import turtle

    screen = turtle.Screen()
    screen.colormode(255)
    turtle.color(255, 120, 0)
    turtle.circle(40)
  expectedOutput: ''
relatedIds: [turtle-color, turtle-screen]
stepId: travel-poster-sky/colours-as-numbers
aliases: [rgb]
