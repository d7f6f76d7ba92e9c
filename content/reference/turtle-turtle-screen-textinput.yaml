id: turtle-turtle-screen-textinput
kind: method
topic: Drawing
name: textinput
owner: turtle.TurtleScreen
signature: screen.textinput(title, prompt)
summary: Asks a question and returns the answer as text.
parameters:
  title: The title of the window on a computer. Snakelet asks in the console.
  prompt: The question.
example:
  code: |
    import turtle

    screen = turtle.Screen()
    ink = screen.textinput("Pen", "Colour?")
    turtle.dot(60, ink)
  stdin: 'teal'
  expectedOutput: 'Colour? teal'
relatedIds: [turtle-turtle-screen-numinput, input]
