id: try-and-except
title: try and except
xp: 10
introducedConcepts: [syntax:try, builtin:exceptions]
steps:
  - id: plan-b
    kind: code
    title: Have a plan B
    body: |
      Someone will always type "two" when you wanted 2. That needn't be the
      end of your program.

      Put the risky lines under `try`. If one of them raises the exception
      that you name after `except`, Python jumps to that block instead of
      crashing. We say that the exception is **caught**, or handled.
      Afterwards the program carries on.

      ```diagram
      kind: flow
      caption: The route when someone types "two".
      ```

      > Run it again and answer `2.5`. The `except` block is skipped.
    code: |
      try:
          kg = float(input("Kilos: "))
          print("Price:", kg * 4)
      except ValueError:
          print("Please use digits")
      print("Next customer")
    stdin: two
    expectedOutput: |
      Kilos: two
      Please use digits
      Next customer

  - id: no-way-back
    kind: quiz
    title: What does this print?
    code: |
      try:
          print("Scan")
          code = int("A17")
          print("Found")
      except ValueError:
          print("Beep")
    isOutputPrediction: true
    choices: [Beep, "Scan\nBeep\nFound", "Scan\nBeep", "Scan\nFound"]
    correctIndex: 2
    explanation: The `try` block runs as far as the exception. The rest of it is skipped for good.
    choiceExplanations:
      - Python doesn't look ahead or undo anything. What has already run when line 3 fails?
      - After the `except` block, Python doesn't go back into the `try` block.
      - ''
      - Can `int()` make a number out of `"A17"`?

  - id: guard-the-division
    kind: quiz
    format: order-lines
    title: Catch it in time
    body: Share a bill of 90 among no people, then among three.
    leadingCode: |
      for people in [0, 3]:
    code: |2
          try:
              print(90 // people)
              print("Paid")
          except ZeroDivisionError:
              print("No guests")
    expectedOutput: |
      No guests
      30
      Paid
    explanation: The risky line goes under `try`. When it fails, the rest of that block is skipped, so `Paid` appears only once.

  - id: freezer-reading
    kind: exercise
    title: Log the freezer
    body: |
      This reads a freezer's temperature as a whole number. For `-18` it
      prints `Logged -18`, but for `cold` it crashes.

      Whenever the answer can't be turned into an int, print only this
      instead:

      ```output
      Not a whole number
      ```
    starterCode: |
      degrees = int(input("Degrees: "))
      print("Logged", degrees)
    solution: |
      try:
          degrees = int(input("Degrees: "))
          print("Logged", degrees)
      except ValueError:
          print("Not a whole number")
    incorrectSolutions:
      - |
        text = input("Degrees: ")
        if text.isdigit():
            print("Logged", int(text))
        else:
            print("Not a whole number")
    tests:
      - { stdin: '-18', expectedStdout: Logged -18 }
      - { stdin: cold, expectedStdout: Not a whole number }
      - { stdin: '0', expectedStdout: Logged 0, hidden: true }
      - { stdin: '-17.5', expectedStdout: Not a whole number, hidden: true }
    expectedConcepts:
      anyOf: [syntax:try]
      message: That works. Can you do it with `try` and `except` too?
    hints:
      - Let `int()` have a go, and catch the exception if it fails.
      - 'Indent both lines under `try:`, so that a bad answer skips the second one too.'
      - 'Then add `except ValueError:` with the other `print()` indented under it.'

  - id: ask-until-right
    kind: code
    title: Keep asking
    body: |
      Put the `try` inside a loop and people get another chance. If `int()`
      succeeds, `return` leaves the function, loop and all. If it fails,
      the `return` never happens and the loop goes round again.

      This is a function worth keeping. You'll want it in almost any program
      that asks for a number.
    code: |
      def ask_number(prompt):
          while True:
              try:
                  return int(input(prompt))
              except ValueError:
                  print("Digits, please")

      nights = ask_number("Nights: ")
      print("Total:", nights * 70)
    stdin: |
      a week
      7
    expectedOutput: |
      Nights: a week
      Digits, please
      Nights: 7
      Total: 490

  - id: ask-for-a-price
    kind: exercise
    title: Ask until it's a price
    body: |
      Write `ask_price()`. It keeps asking until the answer can be turned into a
      float, and returns that float. After each bad answer it prints `Try again`.
      Put any prompt that you like inside `input()`, and print nothing else.

      If the answers are `free` and then `2.5`, it prints `Try again` once and
      returns `2.5`. Don't call it yourself, as Run and Check do that.
    starterCode: |
      def ask_price():
          # Loop until float() succeeds
          pass
    solution: |
      def ask_price():
          while True:
              try:
                  return float(input("Price: "))
              except ValueError:
                  print("Try again")
    incorrectSolutions:
      - |
        def ask_price():
            try:
                return float(input("Price: "))
            except ValueError:
                print("Try again")
                return float(input("Price: "))
    tests:
      - { stdin: "free\n2.5", testCode: 'print(ask_price())', expectedStdout: "Try again\n2.5" }
      - { stdin: '8', testCode: 'print(ask_price())', expectedStdout: '8.0' }
      - stdin: "ten\n1,50\n0"
        testCode: print(ask_price())
        expectedStdout: "Try again\nTry again\n0.0"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:try]
      message: That works. Can you do it with `try` and `except` too?
    hints:
      - You can't know how many attempts it will take, so the `try` goes inside `while True`.
      - '`float()` raises a `ValueError` for bad text, just as `int()` does.'
      - 'Under `try:`, write `return float(input("Price: "))`. Print the message in the `except` block.'

  - id: bare-except
    kind: quiz
    title: Spot the error
    body: An `except` with no name after it catches **every** exception. This program says `Bad number` even when you type 5. Why?
    code: |
      try:
          price = int(input("Price: "))
          print(prise * 2)
      except:
          print("Bad number")
    choices:
      - An `except` block runs after every `try`, even when nothing fails
      - "`int()` can't convert what `input()` gives"
      - Line 3 raises a `NameError`, and `except` hides it
    correctIndex: 2
    explanation: '`prise` is a typo. With `except ValueError:` you would have had a traceback pointing straight at it. Always name the exception that you expect.'
    choiceExplanations:
      - It runs only when something has been raised. Read each line of the `try` block closely.
      - '`input()` gives the string `"5"`, and `int()` converts that happily.'
      - ''

  - id: collection-tin
    kind: exercise
    title: Count every pledge
    body: |
      `sum_pledges(texts)` should add up every string that `int()` can
      convert, and skip the rest. At the moment it gives up at the first bad
      one, and the charity loses out.

      Fix it, so that `sum_pledges(["5", "maybe", "20"])` returns `25`.
    starterCode: |
      def sum_pledges(texts):
          total = 0
          try:
              for text in texts:
                  total += int(text)
          except ValueError:
              pass
          return total
    solution: |
      def sum_pledges(texts):
          total = 0
          for text in texts:
              try:
                  total += int(text)
              except ValueError:
                  pass
          return total
    incorrectSolutions:
      - |
        def sum_pledges(texts):
            total = 0
            for text in texts:
                try:
                    total += int(text)
                except ValueError:
                    break
            return total
    tests:
      - { testCode: 'print(sum_pledges(["5", "maybe", "20"]))', expectedStdout: '25' }
      - { testCode: 'print(sum_pledges(["", "ten", "8"]))', expectedStdout: '8' }
      - { testCode: 'print(sum_pledges(["soon"]))', expectedStdout: '0', hidden: true }
      - testCode: print(sum_pledges([" 7", "2.5", "3"]))
        expectedStdout: '10'
        hidden: true
    expectedConcepts:
      anyOf: [syntax:try]
      message: That works. Can you do it with `try` and `except` too?
    hints:
      - An exception abandons the whole `try` block, and the loop is inside it.
      - Turn it inside out, so that each pledge gets a `try` of its own.
      - 'Put `for text in texts:` first. Indent both `try:` and `except ValueError:` inside it.'

cards:
  - id: catch-bad-number
    stepId: plan-b
    front: Which line, after a `try` block, catches a failed `int("two")`?
    back: '`except ValueError:`'
  - id: rest-of-try
    stepId: no-way-back
    front: A line in a `try` block raises an exception. What happens to the lines after it in that block?
    back: They are skipped. Python never goes back to them.
  - id: why-name-it
    stepId: bare-except
    front: Why should you avoid a bare `except:` with no exception named?
    back: It catches everything, including your own typos, so real bugs stay hidden.
