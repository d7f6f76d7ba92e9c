id: reading-an-error
title: Reading an error
xp: 10
steps:
  - id: errors-are-clues
    kind: text
    title: Python tells you what's wrong
    body: |
      A mistake in a program is called a **bug**. When a bug stops
      Python, you get an error report called a **traceback**. Here are
      the parts that matter:

      ```output
      File "main.py", line 2
        print(60 / 0)
      ZeroDivisionError: division by zero
      ```

      Read the last line first. It says **what** went wrong: nothing can
      be divided by zero. Then look above it for the line number, which
      says **where**.

      > Professionals see errors all day long. They've just learnt to read them.

  - id: name-error
    kind: code
    title: A word Python doesn't know
    body: |
      Python treats a word outside quotes as the name of something. If it
      knows nothing by that name, it stops with a **NameError**. "Not
      defined" means "I've never heard of this".

      The usual causes are a typing slip, a stray capital letter or text
      without its quotes.

      Here line 1 runs, line 2 fails, and line 3 is never reached.
    code: |
      print("Doors closing")
      prnt("Going up")
      print("Third floor")
    expectedOutput: |
      Doors closing
    expectedError: "NameError: name 'prnt' is not defined. Did you mean: 'print'?"

  - id: diagnose-name-error
    kind: quiz
    title: Read the clue
    body: |
      This line should print the word `Cardiff`. It stops with
      `NameError: name 'Cardiff' is not defined`. What is the fix?
    code: |
      print(Cardiff)
    choices:
      - Put quotes around `Cardiff`
      - Give `print` a capital letter
      - Write `Cardiff` in small letters
      - Add a comma after `Cardiff`
    correctIndex: 0
    explanation: Without quotes, Python looks for something named `Cardiff`. With them, it is a string to be printed.
    choiceExplanations:
      - ''
      - The message doesn't complain about `print`, which is spelt correctly.
      - Python knows nothing named `cardiff` either. Why is it treating the word as a name?
      - Commas separate arguments, and there is only one here.

  - id: fix-names
    kind: exercise
    title: Follow the traceback
    body: |
      This parcel tracker has two bugs, and Python reports only one at a
      time. Tap **Run**, read the error and fix that line. Then run it
      again, until you get:

      ```output
      Packed
      Posted
      Delivered
      ```
    starterCode: |
      print("Packed")
      Print("Posted")
      print(Delivered)
    solution: |
      print("Packed")
      print("Posted")
      print("Delivered")
    incorrectSolutions:
      - |
        print("Packed")
        print("Posted")
        print(Delivered)
    tests:
      - { expectedStdout: "Packed\nPosted\nDelivered" }
    hints:
      - Line 1 works. Compare the other two lines with it.
      - A NameError quotes the word that Python doesn't know. Check its capitals, and whether it is meant to be text.
      - Line 2 needs a small `p` in `print`. Line 3 needs quotes around `Delivered`.

  - id: syntax-error
    kind: code
    title: Code Python can't read
    body: |
      **Syntax** is the grammar of a language. Leave out a quote, a
      bracket or a comma, and you usually get a **SyntaxError**.

      Python checks the syntax of the whole program before it runs any of
      it. That's why nothing is printed here, not even line 1.

      "Unterminated string literal" is Python's way of saying that a
      string has no closing quote.
    code: |
      print("Dear Amara,")
      print("Happy birthday!)
    expectedError: 'SyntaxError: unterminated string literal (detected at line 2)'

  - id: before-the-error
    kind: quiz
    title: How far does it get?
    body: Line 3 is missing its closing bracket. What is printed before the error appears?
    code: |
      print("One")
      print("Two")
      print("Three"
    choices:
      - Only `One`
      - '`One` and `Two`'
      - None of the words
      - All three words
    correctIndex: 2
    explanation: A missing bracket is a SyntaxError, and Python finds those before it runs a single line.
    choiceExplanations:
      - Lines 1 and 2 are equally correct, so Python has no reason to stop between them.
      - That would happen with a NameError on line 3. What kind of error is a missing bracket?
      - ''
      - Python never fills in a missing bracket for you.

  - id: indentation-error
    kind: code
    title: A space too many
    body: |
      Space at the start of a line is called **indentation**. It has a
      special meaning in Python, which you'll use in the next course.

      Until then, start every line at the left edge. Even one stray space
      causes an **IndentationError**, which is a kind of syntax error.
    code: |
      print("Wash")
       print("Rinse")
    expectedError: 'IndentationError: unexpected indent'

  - id: spot-the-slip
    kind: quiz
    format: select-line
    title: Where is the slip?
    body: Nothing is printed, so the fault could be on any line.
    code: |
      print("Flight", 208)
      print("Gate", 14)
      print("Boards at" 9)
      print("Safe trip")
    expectedOutput: |
      Flight 208
      Gate 14
      Boards at 9
      Safe trip
    actualOutput: SyntaxError
    corrections:
      - { line: 3, code: 'print("Boards at", 9)' }
    explanation: Line 3 has no comma between its arguments. Python checks the syntax first, so even the good lines never ran.

  - id: fix-syntax
    kind: exercise
    title: Rescue the poster
    body: |
      Each line of this poster has one slip in its syntax. Let the error
      messages lead you to all three, until it prints:

      ```output
      Quiz night
      Teams of 4
      Free entry
      ```
    starterCode: |
      print("Quiz night)
      print("Teams of" 4)
      print("Free entry"
    solution: |
      print("Quiz night")
      print("Teams of", 4)
      print("Free entry")
    incorrectSolutions:
      - |
        print("Quiz night")
        print("Teams of" 4)
        print("Free entry")
    tests:
      - { expectedStdout: "Quiz night\nTeams of 4\nFree entry" }
    hints:
      - Run it after every fix. A different error means that you are making progress.
      - Quotes and brackets come in pairs, and arguments need a comma between them.
      - Line 1 needs a quote after `night`, line 2 a comma before `4`, and line 3 a closing bracket.

cards:
  - id: last-line-first
    stepId: errors-are-clues
    front: Which line of a traceback should you read first?
    back: The last one. It names the kind of error and says what went wrong.
  - id: name-error
    stepId: name-error
    front: What does a `NameError` mean?
    back: Python met a name that it doesn't know. Look for a misspelling, a wrong capital or text without quotes.
  - id: syntax-error-runs-nothing
    stepId: syntax-error
    front: A program has a `SyntaxError` on its last line. Do the earlier lines run?
    back: No. Python checks the syntax of the whole program before it runs any of it.
