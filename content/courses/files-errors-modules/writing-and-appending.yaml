id: writing-and-appending
title: Writing and appending
xp: 10
steps:
  - id: first-write
    kind: code
    title: Make a file of your own
    body: |
      A second argument to `open()` sets the **mode**: what you mean to do with
      the file. The default is `"r"`, for read. With `"w"`, for write, Python
      creates the file.

      `write()` takes one string and stores exactly that, so you add each `\n`
      yourself.

      > Tap Try it and run this. Afterwards you can open the file that it wrote, or tap **Keep** to have it there for the next run.
    code: |
      with open("list.txt", "w") as file:
          file.write("Lemons\n")
          file.write("Rice\n")

      with open("list.txt") as file:
          print(file.read())
    expectedOutput: |
      Lemons
      Rice

  - id: no-newlines
    kind: quiz
    title: What ends up in the file?
    code: |
      with open("sign.txt", "w") as file:
          file.write("Back")
          file.write("soon")

      with open("sign.txt") as file:
          print(file.read())
    isOutputPrediction: true
    choices: [Back soon, "Back\nsoon", Backsoon, soon]
    correctIndex: 2
    explanation: Each `write()` carries on from where the last one stopped, and adds nothing of its own.
    choiceExplanations:
      - Neither string contains a space.
      - '`print()` would end each line for you. Does `write()`?'
      - ''
      - While the file stays open, a second `write()` doesn't replace the first.

  - id: save-laps
    kind: exercise
    title: Save the lap times
    body: |
      Write `save_laps(laps)`. It takes a list of ints and writes them to
      `laps.txt`, one on each line, replacing anything that was there. Remember
      that `write()` accepts only strings.

      After `save_laps([62, 59])`, the file holds:

      ```output
      62
      59
      ```
    starterCode: |
      def save_laps(laps):
          # Write laps.txt
          pass
    solution: |
      def save_laps(laps):
          with open("laps.txt", "w") as file:
              for lap in laps:
                  file.write(f"{lap}\n")
    incorrectSolutions:
      - |
        def save_laps(laps):
            with open("laps.txt", "w") as file:
                for lap in laps:
                    file.write(str(lap))
      - |
        def save_laps(laps):
            for lap in laps:
                with open("laps.txt", "w") as file:
                    file.write(f"{lap}\n")
    tests:
      - testCode: |
          save_laps([62, 59])
          with open("laps.txt") as file:
              print(file.read())
        expectedStdout: "62\n59"
      - testCode: |
          save_laps([71, 68, 104])
          with open("laps.txt") as file:
              print(file.read())
        expectedStdout: "71\n68\n104"
      - testCode: |
          save_laps([80, 81])
          save_laps([55])
          with open("laps.txt") as file:
              print(file.read())
        expectedStdout: '55'
        hidden: true
    expectedConcepts:
      anyOf: [syntax:with, library:pathlib]
      message: That works. Can you open the file in a `with` block, so that it is closed for you?
    hints:
      - Open the file once, in write mode, and loop over the laps inside the `with`.
      - An f-string turns the number into text and can add the newline too.
      - In the loop, call `file.write(f"{lap}\n")`.

  - id: append-mode
    kind: code
    title: Add without wiping
    body: |
      Take care with `"w"`. If the file already exists, opening it **empties it
      at once**, with no warning and no undo.

      To keep what is there, use mode `"a"`, for **append**. New text goes on
      the end, and the file is created if it's missing.

      ```diagram
      kind: table
      columns: [mode, file exists, no file]
      rows:
        - ['"r"', reads it, error]
        - ['"w"', empties it, creates it]
        - ['"a"', adds to it, creates it]
      highlightRows: [2]
      ```

      > `print()` can write to a file too, and it adds the spaces and the newline. Just pass it `file=`.
    inputFiles:
      birds.txt: |
        Robin 2
    code: |
      with open("birds.txt", "a") as log:
          log.write("Wren 1\n")
          print("Magpie", 7, file=log)

      with open("birds.txt") as log:
          print(log.read())
    expectedOutput: |
      Robin 2
      Wren 1
      Magpie 7

  - id: three-opens
    kind: quiz
    title: What is left?
    code: |
      with open("log.txt", "a") as file:
          file.write("A")
      with open("log.txt", "w") as file:
          file.write("B")
      with open("log.txt", "a") as file:
          file.write("C")

      with open("log.txt") as file:
          print(file.read())
    isOutputPrediction: true
    choices: [ABC, BC, C, AC]
    correctIndex: 1
    explanation: Opening with `"w"` wiped the A. The C was then appended after the B.
    choiceExplanations:
      - Look at the mode on line 3. What does it do to the text that is already there?
      - ''
      - The mode on line 5 keeps whatever it finds.
      - The B is written, and nothing after that removes it.

  - id: write-a-number
    kind: quiz
    format: select-line
    title: A number won't go in
    body: This should save a score, then read it back.
    code: |
      score = 40 + 2
      with open("top.txt", "w") as file:
          file.write("Best: ")
          file.write(score)
      with open("top.txt") as file:
          print(file.read())
    expectedOutput: 'Best: 42'
    actualOutput: TypeError
    corrections:
      - { line: 1, code: score = str(40 + 2) }
      - { line: 4, code: '    file.write(str(score))' }
    explanation: Unlike `print()`, `write()` takes only strings. Convert the number with `str()` or an f-string.

  - id: visitors-book
    kind: exercise
    title: Rescue the visitors' book
    body: |
      Every name in `visitors.txt` is followed by a newline. `sign_book(name)`
      should add one more at the end, but each visitor erases everyone before
      them. There is a second, smaller bug as well. Fix the function, but don't
      call it yourself.

      After signing `"Kai"` and `"Lucia"`, the sample file should hold:

      ```output
      Olu
      Kai
      Lucia
      ```
    inputFiles:
      visitors.txt: |
        Olu
    starterCode: |
      def sign_book(name):
          with open("visitors.txt", "w") as file:
              file.write(name)
    solution: |
      def sign_book(name):
          with open("visitors.txt", "a") as file:
              file.write(name + "\n")
    incorrectSolutions:
      - |
        def sign_book(name):
            with open("visitors.txt", "a") as file:
                file.write(name)
    tests:
      - testCode: |
          sign_book("Kai")
          sign_book("Lucia")
          with open("visitors.txt") as file:
              print(file.read())
        expectedStdout: "Olu\nKai\nLucia"
      - inputFiles: { visitors.txt: "Greta\nSamir\n" }
        testCode: |
          sign_book("Jun")
          with open("visitors.txt") as file:
              print(file.read())
        expectedStdout: "Greta\nSamir\nJun"
      - inputFiles: { visitors.txt: '' }
        testCode: |
          sign_book("Efe")
          with open("visitors.txt") as file:
              print(file.read())
        expectedStdout: Efe
        hidden: true
    hints:
      - One bug is in the mode. The other makes the names run together.
      - Mode `"a"` keeps the old text, and every name needs a newline after it.
      - Change the mode, then write `name + "\n"`.

  - id: unfinished-jobs
    kind: exercise
    title: Read one, write another
    body: |
      In `jobs.txt`, a finished job starts with `[x]`. Copy all the **other** lines,
      unchanged, into a new file called `todo.txt`. You needn't print anything.

      For the sample file, `todo.txt` should hold:

      ```output
      [ ] Bleed radiators
      [ ] Book MOT
      ```
    inputFiles:
      jobs.txt: |
        [ ] Bleed radiators
        [x] Fix the gate
        [ ] Book MOT
    starterCode: |
      with open("jobs.txt") as file:
          lines = list(file)
    solution: |
      with open("jobs.txt") as file:
          lines = list(file)

      with open("todo.txt", "w") as file:
          for line in lines:
              if not line.startswith("[x]"):
                  file.write(line)
    incorrectSolutions:
      - |
        with open("jobs.txt") as file:
            lines = list(file)
        with open("todo.txt", "w") as file:
            for line in lines:
                if not line.startswith("[x]"):
                    file.write(line + "\n")
    tests:
      - testCode: |
          with open("todo.txt") as file:
              print(file.read())
        expectedStdout: "[ ] Bleed radiators\n[ ] Book MOT"
      - inputFiles: { jobs.txt: "[x] Mow\n[ ] Pay tax\n" }
        testCode: |
          with open("todo.txt") as file:
              print(file.read())
        expectedStdout: '[ ] Pay tax'
      - inputFiles: { jobs.txt: "[ ] Dust\n[x] Shop\n[x] Cook\n[ ] Rest\n" }
        testCode: |
          with open("todo.txt") as file:
              print(file.read())
        expectedStdout: "[ ] Dust\n[ ] Rest"
        hidden: true
      - inputFiles:
          jobs.txt: |
            Garden
            [x] Weed
            [ ] Mark jobs with [x]
        testCode: |
          with open("todo.txt") as file:
              print(file.read())
        expectedStdout: |
          Garden
          [ ] Mark jobs with [x]
        hidden: true
    hints:
      - Open `todo.txt` for writing, then loop over `lines` inside that `with`.
      - Each line still ends with its newline, so don't add another.
      - 'Under `if not line.startswith("[x]"):`, call `file.write(line)`.'

cards:
  - id: write-mode
    stepId: append-mode
    front: What happens to an existing file when you open it with mode `"w"`?
    back: It is emptied at once, before you have written anything.
  - id: append-mode
    stepId: append-mode
    front: How do you open `log.txt` so that new text goes on the end?
    back: '`open("log.txt", "a")`'
  - id: write-adds-nothing
    stepId: no-newlines
    front: Does `file.write("Rice")` end the line for you?
    back: No. It stores exactly the string that you give it, so write `"Rice\n"`.
