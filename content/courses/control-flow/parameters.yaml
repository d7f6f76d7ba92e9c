id: parameters
title: Parameters
xp: 10
introducedConcepts: [syntax:parameter]
steps:
  - id: fill-in-the-blank
    kind: code
    title: A function with a blank in it
    body: |
      A vet sends the same reminder to everybody, with only the pet's name
      changed.

      Put a name between the brackets of a `def`, and you have a
      **parameter**: a variable that is filled in afresh by each call. The
      value that the call supplies is the **argument**. Here `pet` is the
      parameter, and `"Biscuit"` is an argument.
    code: |
      def send_reminder(pet):
          print(pet, "is due a check-up")

      send_reminder("Biscuit")
      send_reminder("Miso")
    expectedOutput: |
      Biscuit is due a check-up
      Miso is due a check-up

  - id: underlined-heading
    kind: exercise
    title: Underline any heading
    body: |
      Complete `print_heading`. It should print `text`, and then a line with
      one `=` for each character of that text. You need no `input()`, because
      the text arrives through the parameter.

      `print_heading("Soups")` prints:

      ```output
      Soups
      =====
      ```
    starterCode: |
      def print_heading(text):
          pass
    solution: |
      def print_heading(text):
          print(text)
          print("=" * len(text))
    incorrectSolutions:
      - |
        def print_heading(text):
            print(text)
            print("=====")
    tests:
      - { testCode: 'print_heading("Soups")', expectedStdout: "Soups\n=====" }
      - { testCode: 'print_heading("Hot drinks")', expectedStdout: "Hot drinks\n==========" }
      - { testCode: 'print_heading("A")', expectedStdout: "A\n=", hidden: true }
    hints:
      - Inside the body, use `text` like any other variable.
      - '`len(text)` tells you how many `=` signs you need.'
      - Replace `pass` with `print(text)` and then `print("=" * ...)`.

  - id: several-parameters
    kind: code
    title: More than one
    body: |
      Separate several parameters with commas. Python matches arguments to
      them **by position**: first to first, second to second.

      An argument can be a variable or a calculation, too. Python works out
      its value and then hands that over. Programmers call this **passing**
      the value to the function.

      ```diagram
      kind: stack
      code: |
        def split_bill(total, people):
            pass
        meal = 45
        split_bill(meal + 5, 2)
      hasVariables: true
      hasReturnValues: false
      title: split_bill(meal + 5, 2)
      ```
    code: |
      def split_bill(total, people):
          print(total / people, "each")

      split_bill(60, 4)

      meal = 45
      split_bill(meal + 5, 2)
    expectedOutput: |
      15.0 each
      25.0 each

  - id: position-not-name
    kind: quiz
    title: What does this print?
    body: Look carefully at the last line.
    code: |
      def show_trip(start, end):
          print(start, "to", end)

      start = "Cork"
      end = "Sligo"
      show_trip(end, start)
    isOutputPrediction: true
    choices: ['Cork to Sligo', 'end to start', 'Sligo to Sligo', 'Sligo to Cork']
    correctIndex: 3
    explanation: Only values travel into a function. `"Sligo"` is passed first, so it fills the first parameter, whatever its variable was called outside.
    choiceExplanations:
      - Python doesn't match up the variables' names. Which value is passed first?
      - The names have no quotes, so their values are used.
      - Both values are worked out before the function starts, so neither is lost.
      - ''

  - id: one-argument-short
    kind: code
    title: One argument short
    body: |
      This function has two parameters, so a call needs two arguments. With
      too few or too many, Python stops with a `TypeError` before the body even
      starts.

      The message is a helpful one. It names the function and the parameter
      that was left empty. "Positional" just means "matched by position".
    code: |
      def book_court(day, hour):
          print("Booked:", day, hour)

      book_court("Friday")
    expectedOutput: ''
    expectedError: "TypeError: book_court() missing 1 required positional argument: 'hour'"

  - id: choose-the-call
    kind: quiz
    format: select-line
    title: Find the muddled call
    body: This should log two laps for Zara.
    code: |
      def log_laps(count, runner):
          for lap in range(count):
              print(runner, lap + 1)
      log_laps("Zara", 2)
    expectedOutput: |
      Zara 1
      Zara 2
    actualOutput: TypeError
    corrections:
      - { line: 4, code: 'log_laps(2, "Zara")' }
      - { line: 1, code: 'def log_laps(runner, count):' }
    explanation: Arguments are matched by position, so `"Zara"` lands in `count`. The call and the `def` must use the same order.

  - id: progress-bar
    kind: exercise
    title: How far through the book?
    body: |
      An e-reader shows your progress at the bottom of the screen. Write a
      function `show_progress(page, total)` that prints where you are, and
      then how many pages are left.

      `show_progress(50, 320)` prints:

      ```output
      Page 50 of 320
      270 to go
      ```
    starterCode: ''
    solution: |
      def show_progress(page, total):
          print("Page", page, "of", total)
          print(total - page, "to go")
    incorrectSolutions:
      - |
        def show_progress(total, page):
            print("Page", page, "of", total)
            print(total - page, "to go")
      - |
        def show_progress(page, total):
            print("Page", page, "of", total)
            print(320 - page, "to go")
    tests:
      - { testCode: 'show_progress(50, 320)', expectedStdout: "Page 50 of 320\n270 to go" }
      - { testCode: 'show_progress(1, 96)', expectedStdout: "Page 1 of 96\n95 to go" }
      - testCode: show_progress(144, 144)
        expectedStdout: "Page 144 of 144\n0 to go"
        hidden: true
    hints:
      - The pages to go are the total minus the page that you are on.
      - Start with `def show_progress(page, total):`, and indent two `print()` lines under it.
      - The body is `print("Page", page, "of", total)` and then `print(..., "to go")`.

cards:
  - id: parameter-or-argument
    stepId: fill-in-the-blank
    front: What is the difference between a parameter and an argument?
    back: A parameter is a variable named in the `def` line. An argument is the value that a call passes to it.
  - id: matched-by-position
    stepId: several-parameters
    front: In the call `split_bill(60, 4)`, how does Python decide which parameter gets `60`?
    back: By position. The first argument fills the first parameter.
  - id: missing-argument
    stepId: one-argument-short
    front: Which error do you get for calling a function with too few arguments?
    back: A `TypeError`. Its message names the missing parameter.
