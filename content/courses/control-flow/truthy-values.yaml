id: truthy-values
title: Truthy values and None
xp: 10
introducedConcepts: [builtin:bool, syntax:none, syntax:identity]
steps:
  - id: something-or-nothing
    kind: code
    title: Something or nothing
    body: |
      A condition doesn't have to be a comparison. Give `if` any value,
      and it asks "is there anything here?"

      Zero and the empty string `""` count as false, so they are called
      **falsy**. Every other number and string counts as true, or
      **truthy**. Read `if unread:` as "if there are any unread".
    code: |
      unread = 3
      draft = ""
      if unread:
          print("You have new mail")
      if not draft:
          print("Nothing to send")
    expectedOutput: |
      You have new mail
      Nothing to send

  - id: ask-bool
    kind: code
    title: Not sure? Ask bool()
    body: |
      Just as `int()` converts a value to a whole number, `bool()` converts
      it to `True` or `False`. It shows you what an `if` would make of it.

      For a string, all that matters is whether it has any characters. Even
      one space is something.
    code: |
      print(bool(0.0))
      print(bool(-4))
      print(bool(""))
      print(bool(" "))
    expectedOutput: |
      False
      True
      False
      True

  - id: zero-in-quotes
    kind: quiz
    title: What does this print?
    code: |
      print(bool("0"), bool("False"))
    isOutputPrediction: true
    choices: ['True True', 'False False', 'True False', 'False True']
    correctIndex: 0
    explanation: Both are strings with characters in them, so both are truthy. Python doesn't read what the text says.
    choiceExplanations:
      - ''
      - That would be right without the quotes. What type are these values?
      - '`"False"` is a string of five characters, not a Boolean.'
      - The number zero is falsy, but `"0"` is not a number.

  - id: blank-review
    kind: quiz
    format: select-line
    title: Find the wrong question
    body: This should say whether each box of a form was left empty.
    code: |
      town = "Hove"
      note = ""
      if town:
          print("Town given")
      if note:
          print("Note is empty")
    expectedOutput: |
      Town given
      Note is empty
    actualOutput: Town given
    corrections:
      - { line: 5, code: 'if not note:' }
    explanation: An empty string is falsy, so `if note:` skips its block. `if not note:` asks whether it is empty.

  - id: name-on-the-cup
    kind: exercise
    title: A name for the cup
    body: |
      A coffee kiosk asks for a name and a drink. Some people leave the
      name blank, or type only spaces. Call those people `Guest`, and keep
      everybody else's name. For a blank name and `latte`:

      ```output
      latte for Guest
      ```
    starterCode: |
      name = input("Name: ").strip()
      drink = input("Drink: ")
      # Replace an empty name here.

      print(drink, "for", name)
    solution: |
      name = input("Name: ").strip()
      drink = input("Drink: ")
      if not name:
          name = "Guest"
      print(drink, "for", name)
    incorrectSolutions:
      - |
        name = input().strip()
        drink = input()
        if name:
            name = "Guest"
        print(drink, "for", name)
    expectedConcepts:
      noneOf: [syntax:comparison]
      message: That works. Can you test whether the name is truthy, without any comparison?
    tests:
      - { stdin: "\nlatte", expectedStdout: latte for Guest }
      - { stdin: "Yusuf\ntea", expectedStdout: tea for Yusuf }
      - { stdin: "   \nmocha", expectedStdout: mocha for Guest, hidden: true }
    hints:
      - After `strip()`, a blank answer is the empty string, which is falsy.
      - '`not name` is true exactly when the name is empty.'
      - Under `if not name:`, give `name` the value `"Guest"`.

  - id: no-value-yet
    kind: code
    title: No value at all
    body: |
      A film with no rating yet is different from a film rated zero. For
      "there is no value", Python has a special value called `None`, with a
      capital N and no quotes.

      Test for it with `is None` or `is not None`. The word `is` asks
      "is this the very same thing?"

      > Keep `is` for `None`. Compare numbers and strings with `==`.
    code: |
      rating = None
      if rating is None:
          print("Not rated yet")

      rating = 0
      print(rating is not None)
    expectedOutput: |
      Not rated yet
      True

  - id: goalless
    kind: quiz
    title: Pick the missing condition
    body: |
      `goals` is `None` until the match starts, and a number after that.
      `None` is falsy, like zero. Which condition shows the score from
      kick-off, but never before?
    code: |
      if ____:
          print("Goals:", goals)
    choices:
      - '`goals`'
      - '`goals is not None`'
      - '`goals != "None"`'
      - '`goals > 0`'
    correctIndex: 1
    explanation: Zero is a real score here. Whenever zero is a proper answer, test for `None` itself instead of relying on truthiness.
    choiceExplanations:
      - What would this do ten minutes in, with no goals yet?
      - ''
      - In quotes, `"None"` is only a string. `goals` never equals it, even before the match.
      - A goalless match would show nothing. And before kick-off, `None > 0` is a `TypeError`.

  - id: freezing-point
    kind: exercise
    title: Fix the weather log
    body: |
      A weather log reads a temperature, which may be left blank, and a
      town. It wrongly says `no reading` when it is exactly 0 degrees. Fix
      it so that only a blank gives that message. For `0` and `Oslo`:

      ```output
      Oslo 0
      ```
    starterCode: |
      text = input("Degrees: ")
      town = input("Town: ")
      degrees = None
      if text:
          degrees = int(text)

      if not degrees:
          print(town, "no reading")
      else:
          print(town, degrees)
    solution: |
      text = input("Degrees: ")
      town = input("Town: ")
      degrees = None
      if text:
          degrees = int(text)

      if degrees is None:
          print(town, "no reading")
      else:
          print(town, degrees)
    incorrectSolutions:
      - |
        text = input()
        town = input()
        degrees = int(text) if text else None
        print(town, "no reading" if degrees == "" else degrees)
    expectedConcepts:
      anyOf: [syntax:identity]
      message: That works. Can you test for a missing reading with `is None`?
    tests:
      - { stdin: "0\nOslo", expectedStdout: Oslo 0 }
      - { stdin: "\nQuito", expectedStdout: Quito no reading }
      - { stdin: "-6\nRiga", expectedStdout: Riga -6, hidden: true }
    hints:
      - Two different values make `not degrees` true. Only one of them means "missing".
      - The first `if` is fine. The second should test for `None` itself.
      - Change line 7 to `if degrees is ...:`.

cards:
  - id: falsy-string
    stepId: ask-bool
    front: Which is the only string that counts as false in a condition?
    back: The empty string, `""`. Even `" "` and `"0"` are truthy.
  - id: meaning-of-none
    stepId: no-value-yet
    front: What does the value `None` stand for?
    back: No value at all, such as an answer that is missing or not known yet.
  - id: none-or-zero
    stepId: goalless
    front: '`score` may be `None` or any number, including 0. How do you test that it is missing?'
    back: '`score is None`. The test `not score` would be true for 0 as well.'
