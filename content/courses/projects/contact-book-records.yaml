id: contact-book-records
title: Designing a contact book
xp: 20
steps:
  - id: ask-questions
    kind: text
    title: A vague brief
    body: |
      "Build me a contact book." In a job interview, the task is vague on
      purpose. Strong candidates ask questions before they type:

      - **What is stored?** A name and a phone number.
      - **Can two contacts share a name?** No, and capitals don't count.
      - **How do people search?** By any part of a name.
      - **Must it be saved?** Yes, in a file.

      The answers are your **requirements**. Two minutes of asking can save
      an hour of building the wrong thing.

  - id: phone-type
    kind: quiz
    title: What does this print?
    body: Which type should hold a phone number? This program tries `int`.
    code: |
      phone = int("07700900123")
      print(phone)
    isOutputPrediction: true
    choices: ['7700900123', '07700900123', ValueError]
    correctIndex: 0
    explanation: The leading zero is lost, and a `+` would be too. Digits that you never do sums with belong in a string.
    choiceExplanations:
      - ''
      - An int stores a quantity, not the way that it was written.
      - '`int()` accepts a string of digits that starts with a zero.'

  - id: clean-phone
    kind: exercise
    title: One form for every number
    body: |
      People write numbers with spaces, dashes and brackets. Return only the
      digits, with a `+` in front if `text` starts with one. So
      `"+44 7700-900123"` becomes `"+447700900123"`.

      With fewer than 7 **digits**, raise `ValueError("Number too short")`.
    starterCode: |
      import json
      from pathlib import Path

      def clean_phone(text):
          """Return a normalised number."""
          # Keep the digits and check them.
    solution: |
      import json
      from pathlib import Path

      def clean_phone(text):
          """Return a normalised number."""
          digits = "".join(
              char for char in text
              if char.isdigit()
          )
          if len(digits) < 7:
              raise ValueError("Number too short")
          if text.startswith("+"):
              return "+" + digits
          return digits
    incorrectSolutions:
      - |
        def clean_phone(text):
            if len(text) < 7:
                raise ValueError("Number too short")
            return "".join(c for c in text if c in "+0123456789")
      - |
        import json
        from pathlib import Path

        def clean_phone(text):
            """Return a normalised number."""
            digits = "".join(
                char for char in text
                if char.isdigit()
            )
            if len(digits) < 7:
                raise ValueError("Number too short")
            if "+" in text:
                return "+" + digits
            return digits
    tests:
      - { testCode: 'print(clean_phone("+44 7700-900123"))', expectedStdout: '+447700900123' }
      - testCode: |
          try:
              clean_phone("12 34 56")
          except ValueError as error:
              print(error)
        expectedStdout: Number too short
      - { testCode: 'print(clean_phone("(055) 0199"))', expectedStdout: '0550199', hidden: true }
      - { testCode: 'print(clean_phone("555+0199"))', expectedStdout: '5550199', hidden: true }
    hints:
      - It is easier to keep what you want than to remove everything that you don't.
      - '`"".join(char for char in text if char.isdigit())` keeps the digits. Check the length of that.'
      - 'Last of all, return `"+" + digits` if `text.startswith("+")`, or else just `digits`.'

  - id: key-and-record
    kind: code
    title: One name to find, one to show
    body: |
      Names must be unique, which suggests a dictionary. Capitals mustn't
      count, which suggests lower-case keys. But you can't get a name back
      from its key: see what `title()` does to this one.

      So keep the name as it was typed, inside the **record**, the small
      dictionary of facts about one contact.

      ```diagram
      kind: objects
      names: [book]
      ```
    code: |
      name = "Eve McKay"
      book = {}
      book[name.lower()] = {"name": name}

      key = "EVE MCKAY".lower()
      print(key.title())
      print(book[key]["name"])
    expectedOutput: |
      Eve Mckay
      Eve McKay

  - id: add-contact
    kind: exercise
    title: Add a contact
    basedOn: clean-phone
    body: |
      Store a record in `book` under the lower-case name. It holds the
      `"name"` as given and the cleaned `"phone"`. Adding `"Ana"` with
      `"555 0101"` stores this under `"ana"`:

      ```python
      {"name": "Ana", "phone": "5550101"}
      ```

      If the key is already there, change nothing and raise
      `ValueError("Already listed")`.
    starterCode: |
      def add_contact(book, name, phone):
          """Store a new record in book."""
          # Refuse a duplicate, or store it.
    solution: |
      def add_contact(book, name, phone):
          """Store a new record in book."""
          key = name.lower()
          if key in book:
              raise ValueError("Already listed")
          book[key] = {
              "name": name,
              "phone": clean_phone(phone),
          }
    incorrectSolutions:
      - |
        def add_contact(book, name, phone):
            if name in book:
                raise ValueError("Already listed")
            phone = clean_phone(phone)
            book[name.lower()] = {"name": name, "phone": phone}
    tests:
      - testCode: |
          book = {}
          add_contact(book, "Ana", "555 0101")
          print(book["ana"]["name"])
          print(book["ana"]["phone"])
        expectedStdout: "Ana\n5550101"
      - testCode: |
          book = {}
          add_contact(book, "Raj", "5550102")
          try:
              add_contact(book, "RAJ", "5550199")
          except ValueError as error:
              print(error)
          print(book["raj"]["phone"])
        expectedStdout: "Already listed\n5550102"
      - testCode: |
          book = {}
          add_contact(book, "Eve McKay", "5550103")
          print(book["eve mckay"]["name"])
        expectedStdout: Eve McKay
        hidden: true
    hints:
      - Work out the key once, and use it both to check and to store.
      - Raise the error `if key in book`, before you assign anything.
      - '`book[key] = {"name": name, "phone": clean_phone(phone)}`'

  - id: find-contacts
    kind: exercise
    title: Fix the search
    basedOn: add-contact
    body: |
      Hold this draft up against the requirements. A search should match
      **any part** of a name, ignoring capitals, and return the records in
      the alphabetical order of their keys.

      Searching for `"AN"` should find Ana and then Dan. At present it finds
      nobody.
    starterCode: |
      def find_contacts(book, query):
          """List the matching records."""
          # Fix the order and the test.
          return [
              book[key]
              for key in book
              if key.startswith(query)
          ]
    solution: |
      def find_contacts(book, query):
          """List the matching records."""
          return [
              book[key]
              for key in sorted(book)
              if query.lower() in key
          ]
    incorrectSolutions:
      - |
        def find_contacts(book, query):
            query = query.lower()
            return [book[key] for key in book if query in key]
    tests:
      - testCode: |
          book = {}
          for name in ["Dan", "Raj", "Ana"]:
              add_contact(book, name, "5550101")
          for record in find_contacts(book, "AN"):
              print(record["name"])
        expectedStdout: "Ana\nDan"
      - testCode: |
          book = {}
          add_contact(book, "Raj", "5550102")
          print(find_contacts(book, "zoe"))
        expectedStdout: '[]'
      - testCode: |
          book = {}
          add_contact(book, "Eve McKay", "5550103")
          print(find_contacts(book, "Kay")[0]["phone"])
        expectedStdout: '5550103'
        hidden: true
    hints:
      - There are three faults. Think about capitals, the middle of a name, and order.
      - The keys are in lower case already, but the query isn't. `in` looks anywhere in a string.
      - Loop over `sorted(book)` and test `query.lower() in key`.

  - id: empty-query
    kind: quiz
    title: Searching for nothing
    body: Interviewers love an edge case. What does this print?
    code: |
      names = ["ana", "dan", "raj"]
      found = [
          name for name in names
          if "" in name
      ]
      print(len(found))
    isOutputPrediction: true
    choices: ['0', '1', ValueError, '3']
    correctIndex: 3
    explanation: The empty string is part of every string. So an empty search lists the whole book, and you get that feature free.
    choiceExplanations:
      - That would be right for `==`, but `in` looks for a part of the name.
      - Nothing sets one of these names apart from the others.
      - An empty string is a perfectly good thing to look for.
      - ''

cards:
  - id: clarify-first
    stepId: ask-questions
    front: An interviewer gives you a vague task. What should you do before you write code?
    back: Ask questions to settle the requirements, such as what is stored, what must be unique and what can go wrong.
  - id: phone-as-string
    stepId: phone-type
    front: Why store a phone number as a string and not as an int?
    back: An int loses leading zeros and the `+`, and you never do arithmetic with a phone number.
