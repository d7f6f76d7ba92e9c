id: testing-text
title: Testing text
xp: 10
introducedConcepts:
  - syntax:membership
  - method:startswith
  - method:endswith
  - method:isdigit
  - method:isalpha
  - method:isupper
  - method:islower
steps:
  - id: is-it-in-there
    kind: code
    title: Is it in there?
    body: |
      Anybody with an allergy scans food labels for one word. Python does
      that with `in`, which asks whether one string appears anywhere
      inside another. `not in` asks the opposite.

      It matches characters rather than whole words, so it finds `"nut"`
      inside `"walnuts"`. Capital letters count as different, just as
      they do with `==`.
    code: |
      label = "oats, honey, walnuts"
      print("nut" in label)
      print("Honey" in label)
      print("milk" not in label)
    expectedOutput: |
      True
      False
      True

  - id: urgent-email
    kind: quiz
    format: fill-gaps
    title: Flag the urgent email
    body: Flag any subject that contains the word "urgent", however it is capitalised.
    code: |
      subject = "URGENT: leaking roof"
      text = subject.____()
      if ____ in ____:
          print("Read this first")
    answer: [lower, '"urgent"', text]
    distractors: [upper, strip]
    expectedOutput: Read this first
    explanation: The text to look for goes before `in`. Lower-casing the subject first makes its capitals irrelevant.

  - id: starts-and-ends
    kind: code
    title: At the start, at the end
    body: |
      Sometimes the position matters. A phone number from Ireland
      **starts** with +353, and the name of a PDF file **ends** with
      `.pdf`.

      The string methods `startswith()` and `endswith()` check just one
      end of the text and give you `True` or `False`.
    code: |
      phone = "+353 20 555 0142"
      if phone.startswith("+353"):
          print("Call from Ireland")

      name = "lease.pdf.zip"
      print(name.endswith(".pdf"))
    expectedOutput: |
      Call from Ireland
      False

  - id: sort-downloads
    kind: exercise
    title: Sort the downloads
    body: |
      Print one word for a file name, using the first rule that fits:

      - it starts with `scan`: print `Scans`
      - it ends with `.jpg`: print `Photos`
      - anything else: print `Other`

      Names are always lower case. For `beach.jpg`, print `Photos`.
    starterCode: |
      name = input("File: ")
    solution: |
      name = input("File: ")
      if name.startswith("scan"):
          print("Scans")
      elif name.endswith(".jpg"):
          print("Photos")
      else:
          print("Other")
    incorrectSolutions:
      - |
        name = input()
        if "scan" in name:
            print("Scans")
        elif ".jpg" in name:
            print("Photos")
        else:
            print("Other")
    expectedConcepts:
      anyOf: [method:startswith, method:endswith]
      message: That works. Can you check the ends with `startswith()` and `endswith()`?
    tests:
      - { stdin: beach.jpg, expectedStdout: Photos }
      - { stdin: scan04.jpg, expectedStdout: Scans }
      - { stdin: notes.txt, expectedStdout: Other }
      - { stdin: tuscany.jpg, expectedStdout: Photos, hidden: true }
      - { stdin: cat.jpg.zip, expectedStdout: Other, hidden: true }
    hints:
      - Three outcomes call for `if`, `elif` and `else`, in the order of the rules.
      - Use `startswith()` and `endswith()`. `in` would also match the middle of a name.
      - The two conditions are `name.startswith("scan")` and `name.endswith(".jpg")`.

  - id: kinds-of-character
    kind: code
    title: What is it made of?
    body: |
      Four more methods ask what a string contains:

      - `isdigit()`: nothing but digits?
      - `isalpha()`: nothing but letters?
      - `isupper()`: has letters, and all of them capitals?
      - `islower()`: has letters, and all of them small?

      Spaces and punctuation are neither digits nor letters. All four
      answer `False` for an empty string.
    code: |
      print("2048".isdigit())
      print("Ana Luz".isalpha())
      print("GATE 9".isupper())
      print("Oslo".islower())
    expectedOutput: |
      True
      False
      True
      False

  - id: only-digits
    kind: quiz
    title: Which one is True?
    choices:
      - '`"-12".isdigit()`'
      - '`"007".isdigit()`'
      - '`"3.5".isdigit()`'
      - '`"10 000".isdigit()`'
    correctIndex: 1
    explanation: '`isdigit()` looks at each character, and every one must be a digit. It doesn''t ask whether the text looks like a number.'
    choiceExplanations:
      - That is a number, but is its first character a digit?
      - ''
      - A decimal point is not a digit.
      - The space counts as a character too.

  - id: new-pin
    kind: exercise
    title: Choose a PIN
    body: |
      This program accepts `abcd` as a PIN. Add a rule: if the PIN contains
      anything other than digits, print `Digits only` and nothing else,
      **whatever its length**.

      So `12x` prints `Digits only`, `123` still prints `Wrong length`, and
      `0451` still prints `Saved`.
    starterCode: |
      pin = input("New PIN: ")
      if len(pin) != 4:
          print("Wrong length")
      else:
          print("Saved")
    solution: |
      pin = input("New PIN: ")
      if not pin.isdigit():
          print("Digits only")
      elif len(pin) != 4:
          print("Wrong length")
      else:
          print("Saved")
    incorrectSolutions:
      - |
        pin = input()
        if pin.isalpha():
            print("Digits only")
        elif len(pin) != 4:
            print("Wrong length")
        else:
            print("Saved")
    expectedConcepts:
      anyOf: [method:isdigit, method:isdecimal, method:isnumeric]
      message: That works. Can you check the PIN with `isdigit()`?
    tests:
      - { stdin: 12x, expectedStdout: Digits only }
      - { stdin: '123', expectedStdout: Wrong length }
      - { stdin: '0451', expectedStdout: Saved }
      - { stdin: '12.5', expectedStdout: Digits only, hidden: true }
      - { stdin: '12345', expectedStdout: Wrong length, hidden: true }
    hints:
      - The new rule beats the length rule, so it belongs at the top of the chain.
      - '`pin.isdigit()` is true for good text. Flip it with `not`.'
      - Begin with `if not pin.isdigit():`, and turn the old `if` into `elif`.

cards:
  - id: contains
    stepId: is-it-in-there
    front: How do you test whether the string `email` contains an `@`?
    back: '`"@" in email`'
  - id: ending
    stepId: starts-and-ends
    front: How do you test whether the string `name` finishes with `.csv`?
    back: '`name.endswith(".csv")`'
  - id: negative-digits
    stepId: only-digits
    front: What does `"-5".isdigit()` give?
    back: '`False`. Every character must be a digit, and a minus sign is not one.'
