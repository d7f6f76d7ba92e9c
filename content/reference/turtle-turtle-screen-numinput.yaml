id: turtle-turtle-screen-numinput
kind: method
topic: Drawing
name: numinput
owner: turtle.TurtleScreen
signature: screen.numinput(title, prompt)
summary: Asks until the answer is a number, and returns it as a float.
parameters:
  title: The title of the window on a computer. Snakelet asks in the console.
  prompt: The question.
example:
  code: |
    import turtle

    screen = turtle.Screen()
    size = screen.numinput("Dot", "Size?")
    turtle.dot(size)
  stdin: '60'
  expectedOutput: 'Size? 60'
mistake: '`range()` needs a whole number, so convert the result with `int()` first.'
relatedIds: [turtle-turtle-screen-textinput, input]
