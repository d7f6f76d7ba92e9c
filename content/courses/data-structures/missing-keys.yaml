id: missing-keys
title: Missing keys
xp: 10
introducedConcepts: [method:get]
steps:
  - id: key-error
    kind: code
    title: Not in the phrase book
    body: |
      Sooner or later, someone asks for a key that isn't there. Python
      stops with a `KeyError`, and shows the key that it couldn't find.

      Keys must match exactly. To a dictionary, `"Yes"` and `"yes"` have
      nothing to do with each other.
    code: |
      french = {"yes": "oui", "no": "non"}
      print(french["yes"])
      print(french["Yes"])
    expectedOutput: |
      oui
    expectedError: "KeyError: 'Yes'"

  - id: check-with-in
    kind: code
    title: Ask before you look
    body: |
      `in` tells you whether a dictionary has a key, so you can decide what
      to do before anything goes wrong.

      It's worth asking before you delete, too. `del` removes a key along
      with its value, and gives a `KeyError` if the key is missing.
    code: |
      coats = {14: "parka", 15: "cape"}
      ticket = int(input("Ticket: "))
      if ticket in coats:
          print("Your", coats[ticket])
          del coats[ticket]
      else:
          print("No such ticket")
      print(coats)
    stdin: '14'
    expectedOutput: |
      Ticket: 14
      Your parka
      {15: 'cape'}

  - id: keys-not-values
    kind: quiz
    format: match-pairs
    title: Keys or values?
    body: Each pet's name is a key.
    code: |
      pets = {"Rex": "dog"}
    pairs:
      - ['"Rex" in pets', 'True']
      - ['"dog" in pets', 'False']
      - ['pets["Rex"]', '"dog"']
      - ['pets["dog"]', KeyError]
    explanation: Both `in` and square brackets look only at the keys, never at the values. For a missing key, `in` says `False` and the brackets fail.

  - id: book-a-seat
    kind: exercise
    title: No double bookings
    body: |
      In `seats`, each key is a booked seat and its value is the
      passenger. At the moment, `book_seat` will give your seat to anyone
      who asks for it!

      Fix it. If the seat is already booked, change nothing and return
      `False`. Otherwise, store the booking and return `True`.

      With `{"1A": "Eve"}`, booking `"1A"` for Jun returns `False`.
    starterCode: |
      def book_seat(seats, seat, name):
          seats[seat] = name
          return True
    solution: |
      def book_seat(seats, seat, name):
          if seat in seats:
              return False
          seats[seat] = name
          return True
    incorrectSolutions:
      - |
        def book_seat(seats, seat, name):
            if seats[seat]:
                return False
            seats[seat] = name
            return True
      - |
        def book_seat(seats, seat, name):
            if name in seats:
                return False
            seats[seat] = name
            return True
    tests:
      - testCode: |
          seats = {"1A": "Eve"}
          print(book_seat(seats, "1A", "Jun"))
          print(seats)
        expectedStdout: |
          False
          {'1A': 'Eve'}
      - testCode: |
          seats = {"1A": "Eve"}
          print(book_seat(seats, "1B", "Jun"))
          print(seats)
        expectedStdout: |
          True
          {'1A': 'Eve', '1B': 'Jun'}
      - testCode: |
          seats = {}
          print(book_seat(seats, "9C", "Obi"))
          print(book_seat(seats, "9C", "Liv"))
          print(seats)
        expectedStdout: |
          True
          False
          {'9C': 'Obi'}
        hidden: true
    hints:
      - Check whether the seat is taken **before** you store anything.
      - '`seat in seats` is `True` when that seat is already a key.'
      - Make `if seat in seats:` the first line of the function, and return `False` under it.

  - id: get-with-default
    kind: code
    title: Have an answer ready
    body: |
      Often you just want something to fall back on. The method `get()`
      returns the key's value if the key is there. If not, it returns its
      second argument, the **default**.

      Leave out the default, and a missing key gives `None`.
    code: |
      diets = {"Priya": "vegan"}
      print(diets.get("Priya", "any"))
      print(diets.get("Callum", "any"))
      print(diets.get("Callum"))
    expectedOutput: |
      vegan
      any
      None

  - id: get-does-not-store
    kind: quiz
    title: Does asking change anything?
    body: |
      Nia is in the dictionary, and Max is not. What does this print?
    code: |
      points = {"Nia": 8}
      points.get("Nia", 0)
      points.get("Max", 0)
      print(points)
    isOutputPrediction: true
    choices:
      - "{'Nia': 8}"
      - "{'Nia': 8, 'Max': 0}"
      - "{'Nia': 0, 'Max': 0}"
      - KeyError
    correctIndex: 0
    explanation: '`get()` only reads. The default is returned to you, and is never stored in the dictionary.'
    choiceExplanations:
      - ''
      - Line 3 does return 0. But does anything assign to `points["Max"]`?
      - A default never replaces a value that is already there.
      - Avoiding a `KeyError` is exactly what `get()` is for.

  - id: expand-message
    kind: exercise
    title: Translate the text message
    body: |
      Grandad has asked for help with the family chat. Complete the loop
      so that each word found in `slang` is swapped for its meaning, and
      every other word stays as it is. For `call me l8r pls`, print:

      ```output
      call me later please
      ```
    starterCode: |
      slang = {
          "l8r": "later",
          "pls": "please",
          "u": "you",
      }
      words = []
      for word in input("Text: ").split():
          # Append the meaning or the word
      print(" ".join(words))
    solution: |
      slang = {
          "l8r": "later",
          "pls": "please",
          "u": "you",
      }
      words = []
      for word in input("Text: ").split():
          meaning = slang.get(word, word)
          words.append(meaning)
      print(" ".join(words))
    incorrectSolutions:
      - |
        slang = {"l8r": "later", "pls": "please", "u": "you"}
        words = []
        for word in input("Text: ").split():
            if word in slang:
                words.append(slang[word])
        print(" ".join(words))
    tests:
      - { stdin: call me l8r pls, expectedStdout: call me later please }
      - { stdin: on the bus, expectedStdout: on the bus }
      - { stdin: u said u would, expectedStdout: you said you would, hidden: true }
    expectedConcepts:
      anyOf: [method:get]
      message: That works. Can you do it with `get()` and a default too?
    hints:
      - Look up each word. When it isn't a key, fall back on the word itself.
      - The default of `get()` can be a variable.
      - Write `words.append(slang.get(word, ...))`.

cards:
  - id: key-error
    stepId: key-error
    front: What happens when you read `prices["pie"]` and the dictionary has no such key?
    back: Python stops with a `KeyError`.
  - id: in-checks-keys
    stepId: keys-not-values
    front: Does `in` search a dictionary's keys, its values, or both?
    back: Only its keys.
  - id: get-default
    stepId: get-with-default
    front: How do you read the key `"Max"` from the dictionary `points`, and get `0` if it is missing?
    back: '`points.get("Max", 0)`'
