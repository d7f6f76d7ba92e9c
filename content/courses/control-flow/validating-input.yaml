id: validating-input
title: Validating input
xp: 10
steps:
  - id: people-type-anything
    kind: code
    title: People type anything
    body: |
      Ask how many guests are coming, and sooner or later somebody will
      type `two`. It is a fair answer, but `int()` can't convert it, and the
      program crashes.

      **Validating** input means checking an answer before you rely on it.
      You already have all the tools you need.
    code: |
      guests = int(input("Guests: "))
      print("Table for", guests)
    stdin: two
    expectedOutput: |
      Guests: two
    expectedError: "ValueError: invalid literal for int() with base 10: 'two'"

  - id: ask-again
    kind: code
    title: Check first, convert later
    body: |
      Keep the answer as text until you know it is safe. While it is
      **not** made of digits, say what you need and ask again. Only a good
      answer gets past the loop, so that is where `int()` goes.

      ```diagram
      kind: flow
      endLine: 5
      ```

      > A helpful message says what to type. "Invalid input" just leaves
      > people guessing.
    code: |
      text = input("Guests: ")
      while not text.isdigit():
          print("Use digits, like 4")
          text = input("Guests: ")
      guests = int(text)
      print("Table for", guests)
    stdin: "two\n2"
    expectedOutput: |
      Guests: two
      Use digits, like 4
      Guests: 2
      Table for 2

  - id: email-address
    kind: exercise
    title: Where shall we send it?
    body: |
      Keep asking for an email address until the answer contains an `@`.
      Print `Needs @` after each bad answer. Finish with `Sent to` and the
      good address.

      For `ayo`, then `ayo@example.com`:

      ```output
      Needs @
      Sent to ayo@example.com
      ```
    starterCode: |
      email = input("Email: ")
    solution: |
      email = input("Email: ")
      while "@" not in email:
          print("Needs @")
          email = input("Email: ")
      print("Sent to", email)
    incorrectSolutions:
      - |
        email = input()
        if "@" not in email:
            print("Needs @")
            email = input()
        print("Sent to", email)
    expectedConcepts:
      anyOf: [syntax:while]
      message: That works. Can you keep asking with a `while` loop?
    tests:
      - { stdin: "ayo\nayo@example.com", expectedStdout: "Needs @\nSent to ayo@example.com" }
      - { stdin: kim@example.org, expectedStdout: Sent to kim@example.org }
      - stdin: "eva\neva.example.net\neva@example.net"
        expectedStdout: "Needs @\nNeeds @\nSent to eva@example.net"
        hidden: true
    hints:
      - Somebody may get it wrong many times, so an `if` is not enough.
      - Loop while the answer is bad. In the block, print the message and read `email` again.
      - Start with `while "@" not in email:`, and print `Sent to` after the loop.

  - id: never-satisfied
    kind: quiz
    format: fill-gaps
    title: Yes or no
    body: Keep asking until the answer is `y` or `n`. Someone types `ok`, then `n`.
    code: |
      key = input("y/n? ")
      while key != "y" ____ key != "n":
          key = ____("y/n? ")
      print("Thanks")
    answer: [and, input]
    distractors: [or, print]
    expectedOutput: |
      y/n? ok
      y/n? n
      Thanks
    stdin: "ok\nn"
    explanation: A bad answer is not `y` **and** not `n`. With `or`, every answer would count as bad, since none can be both.

  - id: several-rules
    kind: code
    title: One message for each rule
    body: |
      With several rules, use `while True` and a chain of checks. Each
      problem gets its own message, and only an answer that survives them
      all reaches `break`.

      The order matters. `int(text)` is safe in the `elif`, because words
      have already been caught by the `if`.
    code: |
      while True:
          text = input("Stars: ")
          if not text.isdigit():
              print("Digits, please")
          elif not 1 <= int(text) <= 5:
              print("From 1 to 5")
          else:
              break
      print("*" * int(text))
    stdin: "great\n10\n4"
    expectedOutput: |
      Stars: great
      Digits, please
      Stars: 10
      From 1 to 5
      Stars: 4
      ****

  - id: safe-order
    kind: text
    title: Two checks in one condition
    body: |
      Python reads `and` from left to right. If the left side is false,
      the answer is already settled, so the right side **never runs**. This
      is called **short-circuiting**.

      It lets one check protect the next:

      ```python
      text = "ten"
      if text.isdigit() and int(text) > 0:
          print("Booked")
      else:
          print("Try again")
      ```

      ```output
      Try again
      ```

      There is no crash, because `int()` never sees the word.

  - id: checks-swapped
    kind: quiz
    title: What happens here?
    body: Choose the output, or the name of the error.
    code: |
      age = "forty"
      if int(age) > 17 and age.isdigit():
          print("Adult")
      else:
          print("Try again")
    isOutputPrediction: true
    choices: ['Adult', 'Try again', 'ValueError', 'SyntaxError']
    correctIndex: 2
    explanation: The left side runs first, so `int("forty")` fails before `isdigit()` gets a chance. The protective check has to come first.
    choiceExplanations:
      - Python can't read a number that is written as a word.
      - To reach `else`, Python must finish working out the condition. Which side does it start with?
      - ''
      - Every line is correctly written Python, so the program does start.

  - id: concert-tickets
    kind: exercise
    title: Six tickets at most
    body: |
      Tickets cost 30 each, and you may buy from 1 to 6. Complete the loop.
      For any other answer, whether a word or a number, print `Choose 1-6`
      and let it ask again. For `two`, `9`, then `2`:

      ```output
      Choose 1-6
      Choose 1-6
      Pay 60
      ```
    starterCode: |
      while True:
          text = input("Tickets: ")
          # Validate text here.

      print("Pay", int(text) * 30)
    solution: |
      while True:
          text = input("Tickets: ")
          if text.isdigit():
              if 1 <= int(text) <= 6:
                  break
          print("Choose 1-6")
      print("Pay", int(text) * 30)
    incorrectSolutions:
      - |
        while True:
            text = input()
            if 1 <= int(text) <= 6:
                break
            print("Choose 1-6")
        print("Pay", int(text) * 30)
      - |
        while True:
            text = input()
            if text.isdigit() and int(text) <= 6:
                break
            print("Choose 1-6")
        print("Pay", int(text) * 30)
      - |
        while True:
            text = input()
            if text in "123456":
                break
            print("Choose 1-6")
        print("Pay", int(text) * 30)
    tests:
      - { stdin: "two\n9\n2", expectedStdout: "Choose 1-6\nChoose 1-6\nPay 60" }
      - { stdin: '6', expectedStdout: Pay 180 }
      - { stdin: "0\n7\n1", expectedStdout: "Choose 1-6\nChoose 1-6\nPay 30", hidden: true }
      - { stdin: "2.5\n3", expectedStdout: "Choose 1-6\nPay 90", hidden: true }
      - { stdin: "12\n4", expectedStdout: "Choose 1-6\nPay 120", hidden: true }
    hints:
      - Leave the loop when the answer is good. Otherwise print the message, and the loop will ask again by itself.
      - Check `text.isdigit()` before you use `int(text)`.
      - Put `break` under `if text.isdigit() and 1 <= int(text) <= 6:`. Print the message after that `if`, still inside the loop.

cards:
  - id: loop-not-if
    stepId: ask-again
    front: Why use a loop, rather than an `if`, to ask again after a bad answer?
    back: The next answer may be bad too. A loop keeps checking until one is good.
  - id: check-before-int
    stepId: ask-again
    front: Which check stops a typed word, such as `two`, from reaching `int(text)`?
    back: '`text.isdigit()`. Convert the text only once that is true.'
  - id: short-circuit
    stepId: safe-order
    front: In `a and b`, what happens to `b` when `a` is false?
    back: It never runs, because the answer is already known. This is called short-circuiting.
