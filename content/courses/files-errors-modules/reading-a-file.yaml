id: reading-a-file
title: Reading a file
xp: 10
introducedConcepts: [builtin:open, syntax:with]
steps:
  - id: why-files
    kind: text
    title: Data that outlasts the program
    body: |
      Variables vanish when a program ends. Anything worth keeping goes in a
      **file**: data stored under a name, such as `note.txt`. The ending after
      the dot is its **extension**, a hint about what is inside.

      We'll work with **text files**, which hold plain characters and nothing
      else. From here on, many steps come with sample files for your code to
      open.

      > Your code only ever gets copies, so you can't harm anything on your phone. In the Playground, tap **+** to import a file of your own.

  - id: open-and-read
    kind: code
    title: Open it and read it
    body: |
      `open()` takes a file's name and gives you a **file object**, your
      connection to that file. Its `read()` method returns all of the text as
      one string.

      An open file has to be closed again. `with` does that for you when its
      indented block ends, even after an exception. `as file` names the
      variable that holds the file object.
    inputFiles:
      note.txt: |
        Gone to the market.
        Soup is in the fridge.
    code: |
      with open("note.txt") as file:
          text = file.read()

      print(text)
    expectedOutput: |
      Gone to the market.
      Soup is in the fridge.

  - id: always-a-string
    kind: quiz
    title: What happens here?
    body: The file `score.txt` holds just two characters, `21`.
    inputFiles:
      score.txt: '21'
    code: |
      with open("score.txt") as file:
          score = file.read()
      print(score * 2)
    isOutputPrediction: true
    choices: ['42', '2121', '21 21', TypeError]
    correctIndex: 1
    explanation: Like `input()`, `read()` gives a string, and `*` repeats a string. Use `int(score)` to get a number.
    choiceExplanations:
      - That needs a number. What type does `read()` return?
      - ''
      - Nothing here adds a space.
      - Python does allow this type to be multiplied by an int.

  - id: word-count
    kind: exercise
    title: How long is the speech?
    body: |
      The best man has promised to keep it short. Read `speech.txt` and print
      how many words it has. Words are separated by spaces or line breaks.

      For the sample file, print:

      ```output
      9 words
      ```

      Check will try your program on other speeches too.
    inputFiles:
      speech.txt: |
        Friends, raise your glasses.
        To Nia and to Tom!
    starterCode: ''
    solution: |
      with open("speech.txt") as file:
          text = file.read()
      print(len(text.split()), "words")
    incorrectSolutions:
      - |
        with open("speech.txt") as file:
            print(len(file.read().split(" ")), "words")
    tests:
      - { expectedStdout: 9 words }
      - { inputFiles: { speech.txt: "Cheers, everyone!\n" }, expectedStdout: 2 words }
      - { inputFiles: { speech.txt: "Well.\n\nWhere do\nI begin?\n" }, expectedStdout: 5 words, hidden: true }
    expectedConcepts:
      anyOf: [syntax:with, library:pathlib]
      message: That works. Can you open the file in a `with` block, so that it is closed for you?
    hints:
      - Read the whole file into a string. After that it's a job for string methods.
      - 'Begin with `with open("speech.txt") as file:`, and call `file.read()` inside it.'
      - '`text.split()` cuts at spaces and line breaks alike, so print `len(text.split())` and `"words"`.'

  - id: hidden-newline
    kind: code
    title: The character you can't see
    body: |
      In a file, each line ends with a **newline** character, written `\n`.
      Usually the last line has one too. `repr()` makes it visible.

      That stray newline is behind a great many failed comparisons. `strip()`
      gets rid of it.

      ```diagram
      kind: cells
      value: status
      highlight: '4'
      ```
    inputFiles:
      status.txt: |
        open
    code: |
      with open("status.txt") as file:
          status = file.read()

      print(repr(status))
      print(status == "open")
      print(status.strip() == "open")
    expectedOutput: |
      'open\n'
      False
      True

  - id: read-too-late
    kind: quiz
    format: order-lines
    title: Read it while it's open
    body: "`menu.txt` holds `Leek pie`. A file's `closed` attribute says whether it has been closed."
    inputFiles:
      menu.txt: |
        Leek pie
    code: |
      with open("menu.txt") as file:
          print(file.closed)
          print(file.read().strip())
      print("Closed:", file.closed)
    expectedOutput: |
      False
      Leek pie
      Closed: True
    explanation: The file stays open until the `with` block ends, so the reading goes inside it. Reading a closed file raises a `ValueError`.

  - id: door-code
    kind: exercise
    title: The door that never opens
    body: |
      `code.txt` holds the code for the office door. The program should print
      `Welcome` when exactly that code is typed, and otherwise a message
      like `1234 is wrong`. Either way it ends normally, with no error code.

      With the sample file, even `4071` is refused. Fix it.
    inputFiles:
      code.txt: |
        4071
    starterCode: |
      with open("code.txt") as file:
          code = file.read()

      typed = input("Code: ")
      if typed == code:
          print("Welcome")
      else:
          print(typed, "is wrong")
    solution: |
      with open("code.txt") as file:
          code = file.read().strip()

      typed = input("Code: ")
      if typed == code:
          print("Welcome")
      else:
          print(typed, "is wrong")
    incorrectSolutions:
      - |
        with open("code.txt") as file:
            code = file.read()
        typed = input("Code: ")
        print("Welcome" if typed in code else f"{typed} is wrong")
    tests:
      - { stdin: '4071', expectedStdout: Welcome }
      - { stdin: '1234', expectedStdout: 1234 is wrong }
      - { stdin: '407', expectedStdout: 407 is wrong }
      - { stdin: '985512', inputFiles: { code.txt: "985512\n" }, expectedStdout: Welcome, hidden: true }
    hints:
      - Add `print(repr(code))` for a moment, to see what was really read.
      - The text from the file ends in a newline. What is typed doesn't.
      - Line 2 becomes `code = file.read().strip()`.

cards:
  - id: read-whole-file
    stepId: open-and-read
    front: How do you read all of `note.txt` into a string?
    back: |
      ```python
      with open("note.txt") as file:
          text = file.read()
      ```
  - id: why-with
    stepId: open-and-read
    front: Why open a file in a `with` statement?
    back: It closes the file for you when the block ends, even if an exception is raised.
  - id: trailing-newline
    stepId: hidden-newline
    front: A file's only line is `open`, yet `file.read() == "open"` is `False`. Why?
    back: The line ends with a newline, `\n`. Remove it with `strip()`.
