id: comments
title: Comments
xp: 10
steps:
  - id: notes-for-people
    kind: text
    title: Notes for people
    body: |
      Imagine finding `print(45 * 12)` in a program that you wrote last
      year. Forty-five what?

      A **comment** is a note for whoever reads the code. It starts with
      the hash sign, `#`. Python skips everything from there to the end
      of the line.

      ```python
      # Gym fee: 45 a month for a year
      print(45 * 12)
      ```

      ```output
      540
      ```

  - id: where-comments-go
    kind: code
    title: Above or beside
    body: |
      A comment can have a line to itself, or sit at the end of a line of
      code. The code before the `#` still runs.

      There is one exception. Between quotes, `#` is ordinary text, like
      everything else in a string.
    code: |
      # Flour for 3 loaves
      print(3 * 500)  # in grams
      print("Order #18")
    expectedOutput: |
      1500
      Order #18

  - id: predict-partial-sum
    kind: quiz
    title: What does this print?
    code: |
      print(10 + 5)  # + 20
    isOutputPrediction: true
    choices: ['35', '15', '15 + 20', '15 # + 20']
    correctIndex: 1
    explanation: Python reads as far as the `#` and skips the rest of the line, even when it looks like maths.
    choiceExplanations:
      - The `+ 20` comes after a `#`. Does Python read that far?
      - ''
      - '`print` shows only what is inside its brackets.'
      - Comments are for people reading the code. They never reach the output.

  - id: mark-the-notes
    kind: exercise
    title: Mark the notes
    body: |
      Tomasz wrote two notes in his holiday budget. Python tries to read
      them as code, and gives up. Turn both into comments so that the
      program prints:

      ```output
      Hotel: 320
      Food: 125
      ```
    starterCode: |
      Budget for Lisbon
      print("Hotel:", 4 * 80)
      print("Food:", 5 * 25)  five days
    solution: |
      # Budget for Lisbon
      print("Hotel:", 4 * 80)
      print("Food:", 5 * 25)  # five days
    incorrectSolutions:
      - |
        # Budget for Lisbon
        print("Hotel:", 4 * 80)
        # print("Food:", 5 * 25)  five days
    tests:
      - { expectedStdout: "Hotel: 320\nFood: 125" }
    hints:
      - One note is the whole of line 1. The other is at the end of line 3.
      - Put a `#` just before each note. Any code to its left still runs.
      - 'Line 1 becomes `# Budget for Lisbon`. Do the same in front of `five days`.'

  - id: commenting-out
    kind: code
    title: Switch a line off
    body: |
      Put `#` in front of a line of code and Python skips it. This is
      called **commenting out**. It's handy when you want to do without a
      line for a while, but don't want to type it again later.

      > The soup is back on! Tap Try it, then delete the `#` and the space after it.
    code: |
      print("Today's menu")
      # print("Leek soup")
      print("Bean chilli")
    expectedOutput: |
      Today's menu
      Bean chilli

  - id: lost-to-a-comment
    kind: quiz
    format: select-line
    title: Find the missing item
    body: This should print a packing list of three things.
    code: |
      # Packing list
      print("Passport")  # in date?
      # In the drawer: print("Euros")
      print("Charger")
    expectedOutput: |
      Passport
      Euros
      Charger
    actualOutput: |
      Passport
      Charger
    corrections:
      - { line: 3, code: 'print("Euros")  # in the drawer' }
    explanation: Python skips everything after a `#`, even code. Put the code first and the note after it.

  - id: swap-the-stop
    kind: exercise
    title: Change the bus route
    body: |
      The Library stop has reopened, and the Market stop is closed for
      roadworks. Switch one line on and another off, so that the route
      is:

      ```output
      Station
      Library
      Harbour
      ```

      A line that you switch on must start at the left edge, with no
      space in front.
    starterCode: |
      print("Station")
      # print("Library")
      print("Market")
      print("Harbour")
    solution: |
      print("Station")
      print("Library")
      # print("Market")
      print("Harbour")
    incorrectSolutions:
      - |
        print("Station")
        print("Library")
        print("# Market")
        print("Harbour")
    tests:
      - { expectedStdout: "Station\nLibrary\nHarbour" }
    hints:
      - Python should run line 2 and skip line 3.
      - Delete the `#` from line 2, along with the space after it.
      - 'Then put `#` at the very start of line 3, before `print("Market")`.'

  - id: useful-comment
    kind: quiz
    title: Pick the useful comment
    body: A good comment tells the reader something that the code can't. Which one does that?
    code: |
      ____
      print(40 + 2)
    choices:
      - '`# Add 2 to the number 40`'
      - '`# 2 spare tiles in case any break`'
      - '`# Print the answer on screen`'
    correctIndex: 1
    explanation: The code already says what happens. This comment says why, and nobody could have guessed that.
    choiceExplanations:
      - True, but anyone can see that from `40 + 2`. What would they still be wondering?
      - ''
      - The word `print` says that already.

cards:
  - id: comment-sign
    stepId: notes-for-people
    front: How do you write a note in your code that Python will skip?
    back: 'Start it with `#`. Everything from there to the end of the line is a comment.'
  - id: hash-in-string
    stepId: where-comments-go
    front: 'What does `print("Room #5")` show?'
    back: '`Room #5`. Inside a string, `#` is ordinary text.'
  - id: comment-out
    stepId: commenting-out
    front: What does it mean to **comment out** a line?
    back: 'To put `#` in front of it, so that it stays in the program but does not run.'
