id: defining-a-function
title: Defining a function
xp: 10
introducedConcepts: [syntax:def, syntax:pass]
steps:
  - id: name-some-steps
    kind: text
    title: Teach Python a new word
    body: |
      You have used functions since your first `print()`. Now you can make
      your own. A **function** is a block of code with a name.

      ```python
      def print_signature():
          print("Best wishes,")
          print("Dr Okafor")
      ```

      `def` is short for **define**. After it come a name, brackets and a
      colon. The indented block is the function's **body**.

      A function does something, so name it with a verb and a noun, like
      `print_signature` or `show_menu`.

  - id: call-it
    kind: code
    title: Define once, call often
    body: |
      Defining a function is like writing down a recipe: nothing gets cooked
      yet. To run the body, you **call** the function by writing its name
      followed by brackets.

      Python jumps into the body, runs it, and then comes back to carry on
      after the call. If the signature ever changes, there is just one place
      to edit.
    code: |
      def print_signature():
          print("Best wishes,")
          print("Dr Okafor")

      print("Your results are fine.")
      print_signature()
      print("P.S. See you in May.")
      print_signature()
    expectedOutput: |
      Your results are fine.
      Best wishes,
      Dr Okafor
      P.S. See you in May.
      Best wishes,
      Dr Okafor

  - id: order-of-events
    kind: quiz
    title: What does this print?
    code: |
      def ring_bell():
          print("Ding")

      print("Arrive")
      ring_bell()
      print("Wait")
    isOutputPrediction: true
    choices:
      - "Ding\nArrive\nWait"
      - "Ding\nArrive\nDing\nWait"
      - "Arrive\nDing\nWait"
      - "Arrive\nDing"
    correctIndex: 2
    explanation: '`def` only stores the body for later. The bell rings at the call on line 5, and then Python carries on with line 6.'
    choiceExplanations:
      - The body is written first, but what makes it run?
      - Does `def` run the body, or only give it a name?
      - ''
      - When a function finishes, Python goes back to where it was called.

  - id: platform-warning
    kind: exercise
    title: Your first function
    body: |
      Define a function named `show_warning` that prints these two lines:

      ```output
      Doors closing
      Stand clear
      ```

      You don't need to call it. When an exercise asks for a function, **Run**
      and **Check** call it for you, so spell its name exactly.
    starterCode: ''
    solution: |
      def show_warning():
          print("Doors closing")
          print("Stand clear")
    incorrectSolutions:
      - |
        def show_warning():
            print("Doors closing")
        print("Stand clear")
    tests:
      - testCode: show_warning()
        expectedStdout: "Doors closing\nStand clear"
      - testCode: |
          print("Next stop: Leeds")
          show_warning()
        expectedStdout: "Next stop: Leeds\nDoors closing\nStand clear"
      - testCode: |
          show_warning()
          show_warning()
        expectedStdout: "Doors closing\nStand clear\nDoors closing\nStand clear"
        hidden: true
    hints:
      - You need one line to name the function, and a body of two lines.
      - The first line has `def`, the name, empty brackets and a colon.
      - Write `def show_warning():` and indent both `print()` lines under it.

  - id: silent-alarm
    kind: quiz
    format: select-line
    title: The silent alarm
    body: There is no error message, but the alarm never sounds.
    code: |
      def sound_alarm():
          print("Wake up!")
      print("7:00")
      sound_alarm
    expectedOutput: |
      7:00
      Wake up!
    actualOutput: '7:00'
    corrections:
      - { line: 4, code: sound_alarm() }
    explanation: The name alone only mentions the function. It takes brackets to call it.

  - id: fill-in-later
    kind: code
    title: Leave a gap for later
    body: |
      A block can't be empty, and a comment doesn't count. When you know you
      will need a function but haven't written it yet, use `pass` as its
      body. It means "do nothing", like passing your turn in a game, and it
      isn't related to the passes of a loop.

      > Keep your `def` lines at the top. Calling a function before Python
      > has read its definition gives a `NameError`.
    code: |
      def play_music():
          pass

      play_music()
      print("Your call is in a queue")
    expectedOutput: |
      Your call is in a queue

  - id: parcel-label
    kind: exercise
    title: Finish the parcel label
    body: |
      Replace `pass` so that `draw_line` prints ten `=` signs. Then call it
      yourself, twice, to frame the name. For `Elif`:

      ```output
      ==========
      To: Elif
      ==========
      ```
    starterCode: |
      def draw_line():
          pass

      name = input("Name: ")
      print("To:", name)
    solution: |
      def draw_line():
          print("=" * 10)

      name = input("Name: ")
      draw_line()
      print("To:", name)
      draw_line()
    incorrectSolutions:
      - |
        def draw_line():
            print("=" * 10)

        name = input()
        draw_line
        print("To:", name)
        draw_line
    expectedConcepts:
      anyOf: [syntax:def]
      message: That works. Can you draw both lines with your `draw_line` function?
    tests:
      - { stdin: Elif, expectedStdout: "==========\nTo: Elif\n==========" }
      - { stdin: Elif, testCode: draw_line(), expectedStdout: '==========' }
      - { stdin: Mr Sato, expectedStdout: "==========\nTo: Mr Sato\n==========", hidden: true }
    hints:
      - There are two jobs. Write the body, and then add the calls.
      - Repeating a string saves typing, so the body can be `print("=" * 10)`.
      - Put `draw_line()` above the last line, and again below it, with no indentation.

cards:
  - id: define
    stepId: name-some-steps
    front: Which line starts the definition of a function named `show_menu`?
    back: '`def show_menu():`, with the body indented under it.'
  - id: when-body-runs
    stepId: call-it
    front: When does the body of a function run?
    back: Each time the function is called with brackets, as in `show_menu()`. Defining it runs nothing.
  - id: pass
    stepId: fill-in-later
    front: What is the keyword `pass` for?
    back: It does nothing. It fills a block that you haven't written yet, since a block can't be empty.
