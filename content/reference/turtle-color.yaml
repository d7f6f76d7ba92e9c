id: turtle-color
kind: function
topic: Drawing
name: color
owner: turtle
signature: turtle.color(line, fill)
summary: Sets the colour of lines and of filled shapes.
parameters:
  line: A name such as `"teal"`, or a code such as `"#ff8800"`.
  fill: Leave it out to fill with the line colour.
example:
  code: |
    import turtle

    turtle.color("teal")
    turtle.circle(40)
  expectedOutput: ''
mistake: Python spells it `color`, without a u.
relatedIds: [turtle-pencolor, turtle-fillcolor, turtle-bgcolor]
stepId: lines-and-turns/lift-the-pen
