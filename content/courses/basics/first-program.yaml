id: first-program
title: Your first program
xp: 10
introducedConcepts: [builtin:print]
steps:
  - id: what-is-a-program
    kind: text
    title: One line is enough
    body: |
      A **program** is a list of instructions for a computer. **Python**
      is a language for writing them, and what you write is called
      **code**.

      Here is a whole program. It tells Python to show a greeting.

      ```python
      print("Hello, world!")
      ```

      ```output
      Hello, world!
      ```

      When you **run** a program, Python carries out its instructions.
      Whatever appears on the screen is the program's **output**.

      > No experience needed. In two minutes you'll have written one of these yourself.

  - id: parts-of-print
    kind: code
    title: How print works
    body: |
      The line has three parts:

      - `print` means "show this on the screen". No paper is involved.
      - The round brackets hold the thing to show.
      - The quotes mark where your text starts and ends.

      Text in quotes is called a **string**.

      Tap **Try it**, change the words between the quotes, then tap
      **Run**. Come back here when you've had a play.

      > Experiment as much as you like. Nothing you type here can harm your phone.
    code: |
      print("The kettle is on")
    expectedOutput: |
      The kettle is on

  - id: predict-greeting
    kind: quiz
    title: What does this print?
    body: Choose exactly what appears on the screen.
    code: |
      print("Good morning")
    isOutputPrediction: true
    choices: ['"Good morning"', 'Good morning', '(Good morning)', 'print Good morning']
    correctIndex: 1
    explanation: Python shows only what is between the quotes. Everything else is the instruction.
    choiceExplanations:
      - The quotes tell Python where the string starts and ends. Are they part of the message?
      - ''
      - The brackets belong to the instruction. They only hold the thing to show.
      - '`print` tells Python what to do. It is not part of the message.'

  - id: say-hello
    kind: exercise
    title: Your turn
    body: |
      Write one line of code that prints this, with the same capital
      letters:

      ```output
      Hello Python
      ```

      You need `print`, round brackets and quotes. Tap **Run** to see
      what your code does, and **Check** to have it marked. If you get
      stuck, tap **Hint**.
    starterCode: ''
    solution: |
      print("Hello Python")
    incorrectSolutions:
      - |
        print(Hello Python)
      - |
        print("hello python")
    tests:
      - { expectedStdout: Hello Python }
    hints:
      - Start with the instruction that shows something on the screen, in small letters.
      - 'Follow this pattern, with the new words: `print("Good morning")`.'
      - 'Type `print("...")` with `Hello Python` in place of the dots.'

  - id: top-to-bottom
    kind: code
    title: One line after another
    body: |
      Most programs have more than one instruction. Give each a line of
      its own.

      Python starts at the top and works down, like a cook following a
      recipe. Each `print` makes one line of output.
    code: |
      print("Boil the water")
      print("Add the pasta")
      print("Wait ten minutes")
    expectedOutput: |
      Boil the water
      Add the pasta
      Wait ten minutes

  - id: spot-working-line
    kind: quiz
    format: fill-gaps
    title: Build a working line
    body: Python is fussy about details, down to capital letters. Tap the pieces that finish line 2.
    code: |
      print("Come in")
      ____(____)
    answer: [print, '"Welcome"']
    distractors: [Print, Welcome, '"Welcome']
    expectedOutput: |
      Come in
      Welcome
    explanation: '`print` is all in small letters, and a string needs a quote at each end.'

  - id: finish-the-sign
    kind: exercise
    title: Finish the shop sign
    body: |
      Noor is popping out of her bookshop, and her sign has only its
      first line. Add two lines of code so that it reads:

      ```output
      Gone to lunch
      Back at two
      Thanks
      ```
    starterCode: |
      print("Gone to lunch")
    solution: |
      print("Gone to lunch")
      print("Back at two")
      print("Thanks")
    incorrectSolutions:
      - |
        print("Gone to lunch")
        print("Back at two Thanks")
    tests:
      - { expectedStdout: "Gone to lunch\nBack at two\nThanks" }
    hints:
      - Three lines of output need three instructions.
      - Give each new line of the sign its own `print`, underneath the first.
      - 'Line 2 is `print("Back at two")`. Line 3 follows the same pattern.'

cards:
  - id: show-text
    stepId: parts-of-print
    front: Which line of Python shows the word `Hello` on the screen?
    back: |
      ```python
      print("Hello")
      ```

      ```output
      Hello
      ```
  - id: string
    stepId: parts-of-print
    front: In Python, what is a **string**?
    back: A piece of text. In code it is written between quotes, like `"Good morning"`.
  - id: running-order
    stepId: top-to-bottom
    front: A program has three `print` lines. In what order does Python run them?
    back: From top to bottom, one line at a time.
