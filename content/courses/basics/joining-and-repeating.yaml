id: joining-and-repeating
title: Joining and repeating
xp: 10
steps:
  - id: build-a-string
    kind: code
    title: Build a string from pieces
    body: |
      Much of programming is handling text: names, messages, addresses.
      The next few lessons give you the tools.

      You've seen that `+` joins, or concatenates, two strings. Commas in
      `print` only show things side by side, but `+` makes one new string
      that you can keep in a variable.
    code: |
      event = "wedding"
      file_name = event + ".jpg"
      print("Saved as", file_name)
    expectedOutput: |
      Saved as wedding.jpg

  - id: predict-full-name
    kind: quiz
    title: What does this print?
    code: |
      first = "Rosa"
      last = "Okafor"
      print(first + last)
    isOutputPrediction: true
    choices: ['Rosa Okafor', 'RosaOkafor', 'Rosa + Okafor', 'firstlast']
    correctIndex: 1
    explanation: '`+` adds nothing of its own. If you want a space, join one in: `first + " " + last`.'
    choiceExplanations:
      - A comma in `print` would add that space. Is there a space in either string?
      - ''
      - The `+` is outside the quotes, so it is an operator and not text.
      - Those words have no quotes around them, so Python uses their values.

  - id: email-address
    kind: exercise
    title: Make an email address
    body: |
      A company's email addresses are the first name, a dot, the last
      name and then the text in `domain`. Join the pieces and print the
      address. For `amir` and `khan`, print:

      ```output
      amir.khan@example.com
      ```
    starterCode: |
      domain = "@example.com"
      first = input("First name: ")
      last = input("Last name: ")
    solution: |
      domain = "@example.com"
      first = input("First name: ")
      last = input("Last name: ")
      print(first + "." + last + domain)
    incorrectSolutions:
      - |
        domain = "@example.com"
        first = input("First name: ")
        last = input("Last name: ")
        print(first, ".", last, domain)
    expectedConcepts:
      anyOf: [syntax:arithmetic, syntax:augmented-assignment, syntax:f-string, method:join, method:format]
      message: That works. Can you join the pieces into one string with `+`?
    tests:
      - { stdin: "amir\nkhan", expectedStdout: amir.khan@example.com }
      - { stdin: "freya\nlund", expectedStdout: freya.lund@example.com }
      - { stdin: "jo\nng", expectedStdout: jo.ng@example.com, hidden: true }
    hints:
      - There are four pieces, and there must be no spaces between them.
      - 'Join them with `+`. The dot is a tiny string of its own: `"."`.'
      - 'Finish this line: `print(first + "." + ...)`.'

  - id: grow-a-string
    kind: code
    title: Add to the end
    body: |
      `+=` works on strings too. It joins more text to the end, so you
      can build up a message a piece at a time.

      Remember that `+` can't join a string to a number. Convert the
      number with `str` first.
    code: |
      sugars = 2
      order = "Tea"
      order += ", oat milk, "
      order += str(sugars) + " sugars"
      print(order)
    expectedOutput: |
      Tea, oat milk, 2 sugars

  - id: build-a-route
    kind: quiz
    format: order-lines
    title: Build the route
    body: Grow the string a piece at a time, then show it.
    code: |
      route = "Bus "
      route += str(36)
      route += " to Ripon"
      print(route)
    expectedOutput: Bus 36 to Ripon
    explanation: '`=` starts the string, and each `+=` joins its piece to the end.'

  - id: next-invoice
    kind: exercise
    title: Fix the invoice number
    body: |
      This program reads the number of a florist's last invoice. It should
      print the reference for the next one, but it stops with a TypeError.
      For `41`, print:

      ```output
      INV-42
      ```
    starterCode: |
      number = int(input("Last one: "))
      number += 1
      reference = "INV-" + number
      print(reference)
    solution: |
      number = int(input("Last one: "))
      number += 1
      reference = "INV-" + str(number)
      print(reference)
    incorrectSolutions:
      - |
        number = int(input("Last one: "))
        number += 1
        print("INV-" + "number")
      - |
        number = input("Last one: ")
        number += "1"
        print("INV-" + number)
    expectedConcepts:
      anyOf: [builtin:str, syntax:f-string, method:format]
      message: That works. Can you convert the number with `str`, then join it on?
    tests:
      - { stdin: '41', expectedStdout: INV-42 }
      - { stdin: '99', expectedStdout: INV-100 }
      - { stdin: '0', expectedStdout: INV-1, hidden: true }
    hints:
      - Line 2 needs a number, but line 3 needs a string.
      - The `str` function makes a string from a number.
      - 'Line 3 becomes `reference = "INV-" + str(...)`.'

  - id: repeat-a-string
    kind: code
    title: Say it again
    body: |
      Multiply a string by an integer and you get that many copies, joined
      together. It's a quick way to draw a line or a simple chart.

      Just as with numbers, `*` goes before `+`. On the last line, only
      the `"o"` is repeated.
    code: |
      print("MATCH REPORT")
      print("=" * 12)
      print("G" + "o" * 6 + "al!")
    expectedOutput: |
      MATCH REPORT
      ============
      Gooooooal!

  - id: predict-repeated-digit
    kind: quiz
    format: match-pairs
    title: Join, repeat or multiply?
    code: |
      price = "5"
    pairs:
      - [price * 3, '"555"']
      - [price + "3", '"53"']
      - [int(price) * 3, '15']
      - [price + 3, TypeError]
    explanation: "`price` is a string, so `*` repeats it and `+` joins it to another string. It can't be joined to a number."

  - id: progress-bar
    kind: exercise
    title: Draw a progress bar
    body: |
      A download has 10 parts, and the program reads how many are done.
      Print one line with a `#` for each finished part, then a dot for
      each part still to come. For `7`, print:

      ```output
      #######...
      ```
    starterCode: |
      done = int(input("Parts done: "))
    solution: |
      done = int(input("Parts done: "))
      remaining = 10 - done
      print("#" * done + "." * remaining)
    incorrectSolutions:
      - |
        done = int(input("Parts done: "))
        print("#" * done + "...")
      - |
        done = int(input("Parts done: "))
        print("#" * done, "." * (10 - done))
    tests:
      - { stdin: '7', expectedStdout: '#######...' }
      - { stdin: '2', expectedStdout: '##........' }
      - { stdin: '10', expectedStdout: '##########', hidden: true }
    hints:
      - The bar is two repeated strings, joined together. How many dots does it need?
      - '`"#" * done` makes the first part. The number of dots is `10 - done`.'
      - 'Set `remaining = 10 - done`, then `print("#" * done + ...)`.'

cards:
  - id: plus-adds-no-space
    stepId: predict-full-name
    front: What string does `"ice" + "cream"` make?
    back: '`"icecream"`. Joining with `+` never adds a space.'
  - id: join-a-number
    stepId: grow-a-string
    front: '`"Room " + 12` causes a `TypeError`. How can you make the `+` work?'
    back: 'Convert the number first: `"Room " + str(12)`.'
  - id: repeat
    stepId: repeat-a-string
    front: How do you print a line of 20 dashes without typing them all?
    back: |
      ```python
      print("-" * 20)
      ```

      ```output
      --------------------
      ```
