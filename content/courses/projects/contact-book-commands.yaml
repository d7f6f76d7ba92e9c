id: contact-book-commands
title: A menu for the contact book
xp: 20
steps:
  - id: layers
    kind: text
    title: A thin layer on top
    body: |
      Notice what `add_contact` and `find_contacts` never do: they never call
      `input()` or `print()`. They are the program's **logic**, and they
      would work unchanged behind a website or a phone app.

      Now you'll add the **interface**, the layer that talks to a person.
      Each command gets a small function, called a **handler**, that asks its
      questions, does the job and shows the result.

      ```diagram
      kind: tree
      nodes: { main: { handle_add: add_contact, handle_find: find_contacts } }
      highlight: [add_contact, find_contacts]
      caption: The interface calls the logic, which is highlighted.
      ```

      > "I kept the logic apart from the interface" is a sentence that interviewers like to hear.

  - id: handle-find
    kind: exercise
    title: Show the matches
    basedOn: contact-book-saving/open-book
    body: |
      The first handler is there as a model. Finish the second. Print each
      contact that matches `query` like this, or `No matches` if there are
      none:

      ```output
      Ana: 5550101
      ```
    inputFiles: &book
      book.json: |
        {
          "dan": {
            "name": "Dan",
            "phone": "5550104"
          },
          "ana": {
            "name": "Ana",
            "phone": "5550101"
          }
        }
    starterCode: |
      def handle_add(book):
          name = input("Name: ").strip()
          if not name:
              raise ValueError("Name needed")
          phone = input("Phone: ").strip()
          add_contact(book, name, phone)
          print("Added", name)

      def handle_find(book):
          query = input("Search: ").strip()
          # Print the matching contacts.
    solution: |
      def handle_add(book):
          name = input("Name: ").strip()
          if not name:
              raise ValueError("Name needed")
          phone = input("Phone: ").strip()
          add_contact(book, name, phone)
          print("Added", name)

      def handle_find(book):
          query = input("Search: ").strip()
          records = find_contacts(book, query)
          if not records:
              print("No matches")
          for record in records:
              name = record["name"]
              print(f"{name}:", record["phone"])
    incorrectSolutions:
      - |
        def handle_find(book):
            for record in find_contacts(book, input()):
                print(record["name"] + ":", record["phone"])
    tests:
      - stdin: ana
        testCode: &find |
          book = load_book(Path("book.json"))
          handle_find(book)
        expectedStdout: 'Ana: 5550101'
      - { stdin: zoe, testCode: *find, expectedStdout: No matches }
      - { stdin: AN, testCode: *find, expectedStdout: "Ana: 5550101\nDan: 5550104", hidden: true }
    hints:
      - '`find_contacts(book, query)` does the searching and returns a list of records.'
      - A loop over an empty list prints nothing, so that case needs an `if` of its own.
      - 'For each record, `print(record["name"] + ":", record["phone"])`.'

  - id: handle-delete
    kind: exercise
    title: Delete a contact
    basedOn: handle-find
    body: |
      This time the handler is written and the logic is missing.
      `delete_contact` removes the contact with this whole name, ignoring
      capitals, and **returns** their record. So `"ANA"` removes Ana, but
      `"an"` removes nobody.

      If there is no such name, raise `ValueError("Not listed")`.

      > Like a list, a dictionary has `pop()`. Give it a key.
    inputFiles: *book
    starterCode: |
      def delete_contact(book, name):
          """Remove and return a record."""
          # Refuse an unknown name, or pop.

      def handle_delete(book):
          name = input("Name: ").strip()
          record = delete_contact(book, name)
          print("Deleted", record["name"])
    solution: |
      def delete_contact(book, name):
          """Remove and return a record."""
          key = name.lower()
          if key not in book:
              raise ValueError("Not listed")
          return book.pop(key)

      def handle_delete(book):
          name = input("Name: ").strip()
          record = delete_contact(book, name)
          print("Deleted", record["name"])
    incorrectSolutions:
      - |
        def delete_contact(book, name):
            return book.pop(name.lower())
    tests:
      - testCode: |
          book = load_book(Path("book.json"))
          record = delete_contact(book, "ANA")
          print(record["name"], list(book))
        expectedStdout: Ana ['dan']
      - testCode: |
          book = load_book(Path("book.json"))
          try:
              delete_contact(book, "an")
          except ValueError as error:
              print(error, len(book))
        expectedStdout: Not listed 2
      - testCode: |
          book = load_book(Path("book.json"))
          print(delete_contact(book, "dan")["phone"])
        expectedStdout: '5550104'
        hidden: true
    hints:
      - Make the key just as `add_contact` does, and check for it first.
      - A dictionary's `pop(key)` removes a pair and returns its value.
      - 'After the guard, `return book.pop(key)`.'

  - id: dispatch-table
    kind: code
    title: A dictionary of functions
    body: |
      Your handlers all take the same argument, so they are interchangeable.
      Put them in a dictionary and one lookup replaces a whole chain of
      `elif`. This is called a **dispatch table**.

      A new command is then one function and one entry.
    code: |
      def say_hello(name):
          print("Hello,", name)

      def say_goodbye(name):
          print("Cheerio,", name)

      ACTIONS = {
          "hi": say_hello,
          "bye": say_goodbye,
      }
      action = ACTIONS["bye"]
      action("Ana")
    expectedOutput: |
      Cheerio, Ana

  - id: called-too-soon
    kind: quiz
    format: select-line
    title: Find the early call
    body: The help should appear only after the menu.
    code: |
      def show_help():
          print("Help!")
      ACTIONS = {"help": show_help()}
      print("Menu")
      ACTIONS["help"]()
    expectedOutput: |
      Menu
      Help!
    actualOutput: |
      Help!
      Menu
      TypeError
    corrections:
      - { line: 3, code: 'ACTIONS = {"help": show_help}' }
    explanation: The brackets call the function at once, so the table holds its result, `None`. Store the function itself.

  - id: whole-book
    kind: exercise
    title: Open for business
    basedOn: handle-delete
    snippetTitle: Contact book
    body: |
      Finish the loop. Call the command's handler with `book`, then save the
      book to `path`. If the handler raises `ValueError`, print the error's
      message, such as `Number too short`, and carry on.

      One `try` here serves every command, even those that you add later.

      > Here, each run starts from the sample file. Run your snippet in the Playground and tap **Keep** on `book.json`, and your contacts will still be there tomorrow.
    inputFiles: *book
    starterCode: |
      HANDLERS = {
          "add": handle_add,
          "find": handle_find,
          "delete": handle_delete,
      }

      def main():
          path = Path("book.json")
          book = open_book(path)
          menu = "/".join(HANDLERS)
          while True:
              text = input(f"{menu}/quit: ")
              command = text.strip().lower()
              if command == "quit":
                  break
              if command not in HANDLERS:
                  print("Unknown command")
                  continue
              # Run the handler, then save.

      main()
    solution: |
      HANDLERS = {
          "add": handle_add,
          "find": handle_find,
          "delete": handle_delete,
      }

      def main():
          path = Path("book.json")
          book = open_book(path)
          menu = "/".join(HANDLERS)
          while True:
              text = input(f"{menu}/quit: ")
              command = text.strip().lower()
              if command == "quit":
                  break
              if command not in HANDLERS:
                  print("Unknown command")
                  continue
              try:
                  HANDLERS[command](book)
                  save_book(book, path)
              except ValueError as error:
                  print(error)

      main()
    incorrectSolutions:
      - |
        HANDLERS = {"add": handle_add, "find": handle_find}
        HANDLERS["delete"] = handle_delete
        book = open_book(Path("book.json"))
        command = input()
        while command != "quit":
            try:
                HANDLERS[command](book)
            except ValueError as error:
                print(error)
            command = input()
    tests:
      - stdin: "add\nRaj\n555 0102\nfind\nraj\nquit"
        expectedStdout: "Added Raj\nRaj: 5550102"
      - stdin: "add\nZoe\n123\ndelete\ndan\nquit"
        expectedStdout: "Number too short\nDeleted Dan"
      - stdin: "add\nRaj\n5550102\ndelete\nAna\nquit"
        testCode: |
          saved = load_book(Path("book.json"))
          print("Saved:", sorted(saved))
        expectedStdout: "Saved: ['dan', 'raj']"
        hidden: true
    hints:
      - '`HANDLERS[command]` is a function. Put `(book)` after it to call it.'
      - That call and `save_book(book, path)` both go inside `try`.
      - 'Finish with `except ValueError as error:` and `print(error)`.'

cards:
  - id: dispatch-table
    stepId: dispatch-table
    front: What is a **dispatch table**?
    back: A dictionary that maps names to functions, so that `table[name]()` replaces a chain of `elif`.
  - id: logic-and-interface
    stepId: layers
    front: Why keep `input()` and `print()` out of the functions that hold a program's rules?
    back: The rules are then easy to test, and they work unchanged behind another interface, such as a website.
