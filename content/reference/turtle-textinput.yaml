id: turtle-textinput
kind: function
topic: Drawing
name: textinput
owner: turtle
signature: turtle.textinput(title, prompt)
summary: Asks a question and returns the answer as text.
parameters:
  title: The title of the window on a computer. Snakelet asks in the console.
  prompt: The question.
example:
  code: |
    import turtle

    ink = turtle.textinput("Pen", "Colour?")
    turtle.dot(60, ink)
  stdin: 'teal'
  expectedOutput: 'Colour? teal'
relatedIds: [turtle-numinput, input]
