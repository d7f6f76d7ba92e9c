id: cleaning-up-text
title: Cleaning up text
xp: 10
introducedConcepts:
  - method:strip
  - method:lstrip
  - method:rstrip
  - method:lower
  - method:upper
  - method:title
  - method:capitalize
steps:
  - id: change-case
    kind: code
    title: Strings come with tools
    body: |
      People type messily, so strings have tools for tidying up. A
      **method** is a function that belongs to a value. To call one, write
      the value, a dot, the method's name and round brackets.

      - `upper()` gives all capitals, or **upper case**.
      - `lower()` gives all small letters, or **lower case**.
      - `title()` starts each word with a capital.
      - `capitalize()` gives a capital to the first letter only. Mind the `z`.
    code: |
      city = "nEW deLHi"
      print(city.upper())
      print(city.lower())
      print(city.title())
      print(city.capitalize())
    expectedOutput: |
      NEW DELHI
      new delhi
      New Delhi
      New delhi

  - id: original-unchanged
    kind: text
    title: You get a new string
    body: |
      Strings are **immutable**: once one has been made, it can't be
      changed. So a method never alters the original. It returns a new
      string, and it's up to you to keep it.

      ```python
      reply = "YES PLEASE"
      reply = reply.lower()
      print(reply)
      ```

      ```output
      yes please
      ```

      Line 2 assigns the new string to the same name.

  - id: predict-kept-result
    kind: quiz
    format: select-line
    title: Find the lost change
    body: The sign should be printed in capitals, above its arrow.
    code: |
      sign = "way out"
      sign.upper()
      print(sign)
      print("-->")
    expectedOutput: |
      WAY OUT
      -->
    actualOutput: |
      way out
      -->
    corrections:
      - { line: 2, code: sign = sign.upper() }
      - { line: 3, code: print(sign.upper()) }
      - { line: 1, code: sign = "WAY OUT" }
    explanation: '`upper()` returns a new string, and line 2 throws it away. The original string never changes.'

  - id: fix-postcode
    kind: exercise
    title: Fix the address label
    body: |
      This label should show the street with a capital at the start of
      each word, and the postcode all in capitals. Neither works yet. For
      `mill lane` and `ls1 4ap`, print:

      ```output
      Mill Lane
      LS1 4AP
      ```
    starterCode: |
      street = input("Street: ")
      postcode = input("Postcode: ")
      street.title()
      print(street)
      print(postcode.upper)
    solution: |
      street = input("Street: ")
      postcode = input("Postcode: ")
      street = street.title()
      print(street)
      print(postcode.upper())
    incorrectSolutions:
      - |
        street = input("Street: ")
        postcode = input("Postcode: ")
        street.title()
        print(street)
        print(postcode.upper())
    tests:
      - { stdin: "mill lane\nls1 4ap", expectedStdout: "Mill Lane\nLS1 4AP" }
      - { stdin: "HIGH STREET\nEh1 1sr", expectedStdout: "High Street\nEH1 1SR" }
      - { stdin: "old kent road\nse1 5ty", expectedStdout: "Old Kent Road\nSE1 5TY", hidden: true }
    hints:
      - Line 3 throws its result away. Line 5 names a method, but never calls it.
      - Assign a result to keep it. To call a method, put round brackets after its name.
      - 'Line 3 starts `street = ...`, and line 5 needs `upper()`.'

  - id: strip-spaces
    kind: code
    title: Trim the edges
    body: |
      Phone keyboards love to slip in an extra space. You can't see it,
      but to Python `"Ola "` and `"Ola"` are different strings.

      `strip()` removes **whitespace**, meaning spaces and other blank
      characters, from both ends. `lstrip()` trims only the left end, and
      `rstrip()` only the right.

      ```diagram
      kind: cells
      indexes: none
      panels:
        - title: name
          value: name
          highlight: '[0, 1, 5, 6]'
        - title: name.strip()
          value: name.strip()
      ```

      The square brackets here are just text, to show where each string
      starts and ends.
    code: |
      name = "  Ola  "
      print(f"[{name}]")
      print(f"[{name.strip()}]")
      print(f"[{name.lstrip()}]")
      print(f"[{name.rstrip()}]")
    expectedOutput: |
      [  Ola  ]
      [Ola]
      [Ola  ]
      [  Ola]

  - id: predict-stripped-length
    kind: quiz
    title: How much is left?
    body: This name has one space before it, one in the middle and one after. What does the program print?
    code: |
      name = " Li Na "
      print(len(name.strip()))
    isOutputPrediction: true
    choices: ['4', '5', '6', '7']
    correctIndex: 1
    explanation: '`strip()` trims only the ends. That leaves `"Li Na"`, with four letters and a space.'
    choiceExplanations:
      - That would mean that all three spaces had gone. Where does `strip()` look?
      - ''
      - That is what `lstrip()` or `rstrip()` would leave.
      - That is the length of `name` itself. `len` is given what `strip()` returns.

  - id: chain-methods
    kind: code
    title: One after another
    body: |
      Each of these methods returns a string, so you can call another
      method straight on the result. This is called **chaining**, and it
      runs from left to right.

      > Tidy an answer as soon as you read it, and the rest of your program never has to worry.
    code: |
      typed = "  Ben@Example.COM "
      email = typed.strip().lower()
      print(f"Sent to {email}.")
    expectedOutput: |
      Sent to ben@example.com.

  - id: name-badge
    kind: exercise
    title: Print a name badge
    body: |
      Ask for a name. It may have spaces at either end, and capitals in
      the wrong places. Trim it, give each word one capital at its start,
      and print it in this greeting. For `aNA silva`, with or without
      spaces around it, print:

      ```output
      Hello Ana Silva!
      ```
    starterCode: ''
    solution: |
      name = input("Name: ")
      name = name.strip().title()
      print(f"Hello {name}!")
    incorrectSolutions:
      - |
        name = input("Name: ")
        print(f"Hello {name.title()}!")
      - |
        name = input("Name: ")
        print(f"Hello {name.strip().capitalize()}!")
    tests:
      - { stdin: aNA silva, expectedStdout: Hello Ana Silva! }
      - { stdin: '  KENJI  ', expectedStdout: Hello Kenji! }
      - { stdin: ' mary jo BELL ', expectedStdout: Hello Mary Jo Bell!, hidden: true }
    hints:
      - Two methods are needed, one for the spaces and one for the capitals.
      - Chain `strip()` and `title()`. An f-string will keep the `!` right next to the name.
      - 'After asking, write `name = name.strip().title()` and then `print(f"Hello {...}!")`.'

cards:
  - id: strip
    stepId: strip-spaces
    front: How do you remove the spaces from both ends of the string `answer`?
    back: '`answer.strip()`. Spaces in the middle stay.'
  - id: immutable
    stepId: original-unchanged
    front: You run `name.upper()` on a line of its own. Why is `name` unchanged?
    back: 'Strings are immutable, so the method returns a new one. Keep it with `name = name.upper()`.'
  - id: title-or-capitalize
    stepId: change-case
    front: How do the string methods `title()` and `capitalize()` differ?
    back: |
      `title()` gives every word a capital, and `capitalize()` only the first.

      ```python
      print("red sea".title())
      print("red sea".capitalize())
      ```

      ```output
      Red Sea
      Red sea
      ```
