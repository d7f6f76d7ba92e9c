- code: |
    import turtle
    turtle.color("blu")
  expected:
    title: Unknown colour
    message: The turtle has no colour called `blu`. Check the spelling, or use a code such as `"#ff8800"`.
    line: 2
    entryId: turtle-color

- code: |
    import turtle
    turtle.color(255, 0, 0)
  expected:
    title: Colour numbers out of range
    message: The red, green and blue numbers go from 0 to 1. To use 0 to 255 instead, call `turtle.colormode(255)` first, and stay within that range.
    line: 2
    entryId: turtle-color

- code: |
    import turtle
    turtle.color(5)
  expected:
    title: Not a colour
    message: Give a colour as a name in quotes, such as `"red"`, or as three numbers for red, green and blue.
    line: 2
    entryId: turtle-color

- code: |
    import turtle
    turtle.shape("Turtle")
  expected:
    title: Unknown shape
    message: The shapes are `"turtle"`, `"arrow"`, `"circle"`, `"square"`, `"triangle"` and `"classic"`, in small letters.
    line: 2
    entryId: turtle-shape

- code: |
    import turtle
    turtle.forward("100")
  expected:
    title: The turtle needs a number
    message: The turtle was given text where it needs a number. Leave out the quotes, or convert an answer from `input()` with `int()` or `float()`.
    line: 2
    entryId: turtle-forward

- code: |
    import turtle
    turtle.goto(100)
  expected:
    title: The turtle needs a position
    message: A position is two numbers, across and then up, as in `goto(100, 50)`.
    line: 2
    entryId: turtle-goto

- code: |
    import turtle
    while True:
        turtle.stamp()
  expected:
    title: Drawing limit reached
    message: A drawing can have up to 20,000 separate shapes, so the program stopped here. What it drew is in the Drawing tab. Each turtle, fill, stamp, label and change of colour starts a new shape, so use fewer of those.
    line: 3
    entryId: turtle

- code: |
    turtle.forward(100)
  expected:
    title: Module not imported
    message: '`turtle` is a module, which has to be imported before you use it. Add `import turtle` at the top of your program.'
    line: 1
    entryId: import

- code: |
    import turtle
    forward(100)
  expected:
    title: Module name missing
    message: '`forward` lives in the `turtle` module. Write `turtle.forward`.'
    line: 2
    entryId: import
