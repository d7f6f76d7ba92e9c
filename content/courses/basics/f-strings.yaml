id: f-strings
title: f-strings
xp: 10
introducedConcepts: [syntax:f-string]
steps:
  - id: fill-the-gaps
    kind: code
    title: A sentence with gaps
    body: |
      Building a sentence out of `+`, `str` and lots of quotes soon gets
      fiddly. There's a neater way.

      Put the letter `f` just before the opening quote, and you have an
      **f-string**, short for formatted string. Write a variable's name
      inside it in **curly brackets**, `{` and `}`, and Python fills in
      the value. Numbers are converted for you.
    code: |
      name = "Hana"
      room = 12
      print(f"{name}, go to room {room}.")
    expectedOutput: |
      Hana, go to room 12.

  - id: missing-f
    kind: quiz
    title: What does this print?
    body: Check every character of line 2.
    code: |
      day = "Friday"
      print("See you on {day}")
    isOutputPrediction: true
    choices: ['See you on {day}', 'See you on Friday', 'See you on {Friday}', 'SyntaxError']
    correctIndex: 0
    explanation: There is no `f` before the quote, so the curly brackets are ordinary text. When you see them in your output, check for the `f`.
    choiceExplanations:
      - ''
      - That is what the author hoped for. What turns a string into an f-string?
      - When Python fills a gap, the brackets go too. But does it fill this one?
      - Any string is allowed to contain curly brackets.

  - id: fix-reminder
    kind: exercise
    title: Fix the reminder
    body: |
      A dentist's reminders are going out with the gaps unfilled. The
      last line has two mistakes. For `Owen` and `Monday`, it should
      print:

      ```output
      Hi Owen, see you Monday!
      ```
    starterCode: |
      name = input("Name: ")
      day = input("Day: ")
      print("Hi {name}, see you (day)!")
    solution: |
      name = input("Name: ")
      day = input("Day: ")
      print(f"Hi {name}, see you {day}!")
    incorrectSolutions:
      - |
        name = input("Name: ")
        day = input("Day: ")
        print(f"Hi {name}, see you (day)!")
      - |
        name = input("Name: ")
        day = input("Day: ")
        print("fHi {name}, see you {day}!")
    expectedConcepts:
      anyOf: [syntax:f-string]
      message: That works. Can you do it with an f-string?
    tests:
      - { stdin: "Owen\nMonday", expectedStdout: 'Hi Owen, see you Monday!' }
      - { stdin: "Sunita\ntomorrow", expectedStdout: 'Hi Sunita, see you tomorrow!' }
      - { stdin: "Mr Adeyemi\nnext week", expectedStdout: 'Hi Mr Adeyemi, see you next week!', hidden: true }
    hints:
      - Python fills gaps only in an f-string, and only one kind of bracket marks a gap.
      - The `f` goes outside the string, touching the opening quote.
      - 'Start with `print(f"Hi` and change `(day)` to `{day}`.'

  - id: expressions-inside
    kind: code
    title: Sums in the gaps
    body: |
      The curly brackets can hold any expression, such as a calculation
      or a function call. Python works it out and drops in the result.

      Everything outside them appears exactly as you typed it, so you
      decide where the spaces go. Here there is none before the `g`.
    code: |
      people = 3
      print(f"Risotto for {people}")
      print(f"Rice: {people * 75}g")
      print(f"Leeks: {round(people / 4)}")
    expectedOutput: |
      Risotto for 3
      Rice: 225g
      Leeks: 1

  - id: inside-or-outside
    kind: quiz
    format: match-pairs
    title: Inside or outside?
    code: |
      age = 40
    pairs:
      - ['f"{age + 1}"', '"41"']
      - ['f"{age} + 1"', '"40 + 1"']
      - [f"age + 1", '"age + 1"']
      - ['f"{age}{1}"', '"401"']
    explanation: Only what is inside the curly brackets is worked out. Everything outside them is just text.

  - id: filled-once
    kind: code
    title: Keep it for later
    body: |
      An f-string doesn't have to be inside `print`. It makes an ordinary
      string, which you can assign like any other.

      The gaps are filled once, when that line runs. Changing the
      variable afterwards doesn't change the string.

      > Tap Try it and make the label say 4. Which line has to move?
    code: |
      stock = 5
      label = f"Only {stock} left"
      stock -= 1
      print(label)
    expectedOutput: |
      Only 5 left

  - id: photo-size
    kind: exercise
    title: Describe a picture
    body: |
      The program reads a picture's width and height in pixels. Use an
      f-string to print them with a small letter `x` between, followed by
      the number of pixels, which is width times height. For `40` and
      `30`, print:

      ```output
      40x30 has 1200 pixels
      ```
    starterCode: |
      width = int(input("Width: "))
      height = int(input("Height: "))
    solution: |
      width = int(input("Width: "))
      height = int(input("Height: "))
      size = f"{width}x{height}"
      pixels = width * height
      print(f"{size} has {pixels} pixels")
    incorrectSolutions:
      - |
        width = int(input("Width: "))
        height = int(input("Height: "))
        print(f"{width}x{height} has {width} * {height} pixels")
    expectedConcepts:
      anyOf: [syntax:f-string]
      message: That works. Can you build the line with an f-string?
    tests:
      - { stdin: "40\n30", expectedStdout: 40x30 has 1200 pixels }
      - { stdin: "16\n16", expectedStdout: 16x16 has 256 pixels }
      - { stdin: "640\n480", expectedStdout: 640x480 has 307200 pixels, hidden: true }
    hints:
      - Write the sentence as it should look, then swap each number for a gap.
      - There are three gaps. The last one can hold the multiplication.
      - 'Finish this line: `print(f"{width}x{height} has {...} pixels")`.'

cards:
  - id: write-f-string
    stepId: fill-the-gaps
    front: How do you put the value of the variable `name` into a greeting, without using `+`?
    back: |
      Use an f-string.

      ```python
      name = "Sam"
      print(f"Hello, {name}!")
      ```

      ```output
      Hello, Sam!
      ```
  - id: forgotten-f
    stepId: missing-f
    front: 'Your program prints `Total: {total}`, curly brackets and all. What is missing?'
    back: The `f` before the string's opening quote.
  - id: expression-in-gap
    stepId: expressions-inside
    front: What does `print(f"{2 * 3} eggs")` show?
    back: '`6 eggs`. An f-string works out any expression in curly brackets.'
