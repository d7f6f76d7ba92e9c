id: turtle-colormode
kind: function
topic: Drawing
name: colormode
owner: turtle
signature: turtle.colormode(limit)
summary: Chooses the scale of red, green and blue in a colour tuple.
parameters:
  limit: 255 for whole numbers, or 1.0 for fractions.
example:
  code: |
    import turtle

    turtle.colormode(255)
    turtle.dot(60, (255, 170, 90))
  expectedOutput: ''
mistake: The scale starts as 1.0, so `(255, 170, 90)` is an error until you change it.
relatedIds: [turtle-color, turtle-fillcolor]
stepId: travel-poster-sky/colours-as-numbers
