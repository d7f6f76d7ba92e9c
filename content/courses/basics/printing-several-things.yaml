id: printing-several-things
title: Printing several things
xp: 10
introducedConcepts: [syntax:keyword-argument]
steps:
  - id: commas
    kind: code
    title: Separate them with commas
    body: |
      `print` is a **function**: a ready-made action with a name. Writing
      the name with brackets after it **calls** the function, which sets
      it going.

      Each thing that you put in the brackets is an **argument**. You can
      give `print` several, with commas between them. It shows them on
      one line and adds a space between each.

      > Numbers don't need quotes. Only text does.
    code: |
      print("Platform", 4)
      print("Leaves in", 12, "minutes")
    expectedOutput: |
      Platform 4
      Leaves in 12 minutes

  - id: predict-seat
    kind: quiz
    title: What does this print?
    code: |
      print("Row", 7, "Seat", 2)
    isOutputPrediction: true
    choices: ['Row 7 Seat 2', 'Row, 7, Seat, 2', 'Row7Seat2', "Row 7\nSeat 2"]
    correctIndex: 0
    explanation: The four arguments appear on one line, with a space between each and the next.
    choiceExplanations:
      - ''
      - These commas are outside the quotes. Their job is to separate the arguments in the code.
      - '`print` adds something between its arguments, even though you never typed it.'
      - There is only one `print` here. How many lines does one `print` make?

  - id: fix-table-booking
    kind: exercise
    title: Fix the booking
    body: |
      This restaurant booking has three arguments, but nothing separates
      them, so Python can't run it. Add what is missing to print:

      ```output
      Table for 6 tonight
      ```
    starterCode: |
      print("Table for" 6 "tonight")
    solution: |
      print("Table for", 6, "tonight")
    incorrectSolutions:
      - |
        print("Table for," 6, "tonight")
      - |
        print("Table for ", 6, " tonight")
    tests:
      - { expectedStdout: Table for 6 tonight }
    hints:
      - Python needs to know where one argument ends and the next begins.
      - Three arguments need two commas, both outside the quotes.
      - 'The line starts `print("Table for", 6` and needs one more comma after that.'

  - id: separator
    kind: code
    title: Choose what goes between
    body: |
      A space isn't always what you want. To use something else, add
      `sep=` and a string after the other arguments. `sep` is short for
      separator.

      An argument with a name in front, like this one, is called a
      **keyword argument**.

      Two quotes with nothing inside, `""`, make an **empty string**. As
      a separator, it leaves no gap at all.
    code: |
      print(25, 12, 2030, sep="/")
      print("Leeds", "York", sep=" to ")
      print("B", 52, sep="")
    expectedOutput: |
      25/12/2030
      Leeds to York
      B52

  - id: pick-separator
    kind: quiz
    format: fill-gaps
    title: Join the stops
    body: Put the word `then` between the stops, with a space on each side.
    code: |
      print("Ely", ____, sep=____)
    answer: ['"Diss"', '" then "']
    distractors: [Diss, '"then"', then]
    expectedOutput: Ely then Diss
    explanation: The separator is a string. It replaces the usual space, so it needs spaces of its own.

  - id: line-endings
    kind: code
    title: Where the line ends
    body: |
      When `print` has finished, it moves to a new line. The keyword
      argument `end=` swaps that move for a string of your choice, so the
      next `print` carries on along the same line.

      With nothing in its brackets, `print()` only moves to a new line.
      That's how you leave a blank one.
    code: |
      print("Saving", end="...")
      print("done")
      print()
      print("Goodbye")
    expectedOutput: |
      Saving...done

      Goodbye

  - id: predict-race-start
    kind: quiz
    title: Follow the lines
    body: What does this print?
    code: |
      print("Ready", end=" ")
      print("steady")
      print("go")
    isOutputPrediction: true
    choices: ['Ready steady go', "Ready steady\ngo", "Ready\nsteady\ngo", "Ready\nsteady go"]
    correctIndex: 1
    explanation: The first `print` ends with a space, so `steady` joins it. The second ends in the usual way, with a new line.
    choiceExplanations:
      - '`end=` changes only the `print` that it is written in.'
      - ''
      - That would be the output with no `end=` at all.
      - '`end=` decides what comes after the text of its own `print`. Which one has it?'

  - id: sort-code
    kind: exercise
    title: Add the dashes
    body: |
      A bank's sort code is written with dashes, but this program prints
      spaces. Add one argument to line 2 so that the output is:

      ```output
      Sort code
      12-34-56
      ```
    starterCode: |
      print("Sort code")
      print(12, 34, 56)
    solution: |
      print("Sort code")
      print(12, 34, 56, sep="-")
    incorrectSolutions:
      - |
        print("Sort code")
        print(12, 34, 56, "-")
      - |
        print("Sort code")
        print(12, 34, 56, end="-")
    expectedConcepts:
      anyOf: [syntax:keyword-argument]
      message: That works. Can you let `sep=` put the dashes in?
    tests:
      - { expectedStdout: "Sort code\n12-34-56" }
    hints:
      - You want to change what `print` puts between the numbers.
      - The keyword argument `sep=` does that. It goes last, after a comma.
      - 'Write `print(12, 34, 56, sep="...")` with a dash in place of the dots.'

  - id: blank-line
    kind: exercise
    title: Leave a gap
    body: |
      Write a program that prints this note for a delivery driver, with
      one blank line in the middle:

      ```output
      Flat 3

      Ring twice
      ```
    starterCode: ''
    solution: |
      print("Flat", 3)
      print()
      print("Ring twice")
    incorrectSolutions:
      - |
        print("Flat", 3)

        print("Ring twice")
    tests:
      - { expectedStdout: "Flat 3\n\nRing twice" }
    hints:
      - Python skips blank lines in your code. A blank line of output needs its own `print`.
      - Call `print` three times, and leave the brackets of the middle one empty.
      - 'Start with `print("Flat", 3)`, then `print()`. The last line is up to you.'

cards:
  - id: default-separator
    stepId: commas
    front: What does `print("Gate", 9)` show?
    back: '`Gate 9`. `print` puts one space between its arguments.'
  - id: argument
    stepId: commas
    front: What is an **argument** of a function?
    back: Something that you give the function, inside its brackets. `print("Gate", 9)` has two arguments.
  - id: sep
    stepId: separator
    front: How do you make `print` put a dash between its arguments instead of a space?
    back: |
      Use the keyword argument `sep`.

      ```python
      print(1, 2, 3, sep="-")
      ```

      ```output
      1-2-3
      ```
  - id: end
    stepId: line-endings
    front: How do you stop `print` from moving to a new line afterwards?
    back: 'Give it a different ending, such as the empty string: `print("Hi", end="")`.'
