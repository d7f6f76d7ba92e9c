id: several-exceptions
title: Several exceptions
xp: 10
steps:
  - id: the-other-failure
    kind: quiz
    title: Is this program safe?
    body: It shares out a prize, and it has a `try`. What happens when the text is `"0"`?
    code: |
      text = "0"
      try:
          print(600 // int(text))
      except ValueError:
          print("Use digits")
    isOutputPrediction: true
    choices: ['0', ZeroDivisionError, Use digits, '600']
    correctIndex: 1
    explanation: An `except` catches only the kind that it names. Any other exception goes straight past, and the program crashes as usual.
    choiceExplanations:
      - Python doesn't give 0 as the answer to that sum.
      - ''
      - '`int("0")` works perfectly well. It is the next part that goes wrong.'
      - The division isn't skipped. Python has to attempt it.

  - id: one-block-each
    kind: code
    title: A reply for each problem
    body: |
      One `try` can have as many `except` blocks as you need. Python checks
      them from the top and runs only the first that fits, rather like `if`
      and `elif`.

      Now each mistake gets a message that actually helps.
    code: |
      for text in ["4", "four", "0"]:
          try:
              print(600 // int(text))
          except ValueError:
              print("Use digits")
          except ZeroDivisionError:
              print("Nobody to pay")
    expectedOutput: |
      150
      Use digits
      Nobody to pay

  - id: vending-machine
    kind: exercise
    title: A patient vending machine
    body: |
      The machine reads a slot number and prints the snack, so `11` gives
      `Crisps`. Stop it from crashing:

      - If the answer isn't a whole number, print `Numbers only`.
      - If there is no such slot, print `Empty slot`.
    starterCode: |
      snacks = {11: "Crisps", 12: "Nuts"}
      slot = int(input("Slot: "))
      print(snacks[slot])
    solution: |
      snacks = {11: "Crisps", 12: "Nuts"}
      try:
          slot = int(input("Slot: "))
          print(snacks[slot])
      except ValueError:
          print("Numbers only")
      except KeyError:
          print("Empty slot")
    incorrectSolutions:
      - |
        snacks = {11: "Crisps", 12: "Nuts"}
        try:
            print(snacks[int(input("Slot: "))])
        except ValueError:
            print("Numbers only")
        except IndexError:
            print("Empty slot")
    tests:
      - { stdin: '11', expectedStdout: Crisps }
      - { stdin: B4, expectedStdout: Numbers only }
      - { stdin: '99', expectedStdout: Empty slot }
      - { stdin: '12', expectedStdout: Nuts, hidden: true }
    expectedConcepts:
      anyOf: [syntax:try]
      message: That works. Can you do it with a `try` and two `except` blocks too?
    hints:
      - Run it with `B4` and then with `99`. The tracebacks name the two exceptions.
      - Put the last two lines in one `try`, followed by two `except` blocks.
      - 'They are `except ValueError:` and `except KeyError:`, each with its own `print()`.'

  - id: share-a-block
    kind: code
    title: One reply, with the details
    body: |
      When several exceptions deserve the same treatment, list them in a
      tuple.

      Add `as error` to put the exception object in a variable. Printing it
      gives its message, the part that follows the colon in a traceback.
    code: |
      rows = [["Oak", "12"], ["Ash"], ["Elm", "?"]]
      for row in rows:
          try:
              print(row[0], int(row[1]))
          except (IndexError, ValueError) as error:
              print("Skipped:", error)
    expectedOutput: |
      Oak 12
      Skipped: list index out of range
      Skipped: invalid literal for int() with base 10: '?'

  - id: exception-families
    kind: text
    title: Exceptions have parents
    body: |
      Exceptions are classes, and they inherit from one another. An `except`
      catches the class that it names **and all of its subclasses**.
      `LookupError` covers both `KeyError` and `IndexError`, and `Exception`
      covers all the everyday errors.

      So put specific classes first and general ones last. Keep
      `except Exception` as a last resort, and always show the error when
      you use it, or it will hide your bugs.

      ```diagram
      kind: tree
      classes: [Exception, ValueError, LookupError, KeyError, IndexError]
      highlight: LookupError
      ```

  - id: general-first
    kind: quiz
    title: Which block runs?
    code: |
      capitals = {"Peru": "Lima"}
      try:
          print(capitals["Mali"])
      except LookupError:
          print("Not found")
      except KeyError:
          print("No such key")
    isOutputPrediction: true
    choices: [Not found, No such key, "Not found\nNo such key"]
    correctIndex: 0
    explanation: A `KeyError` is a kind of `LookupError`, so the first block fits. In this order the second can never run.
    choiceExplanations:
      - ''
      - Python doesn't search for the closest match. It works down from the top.
      - One exception is handled by one block at most.

  - id: wrong-class
    kind: quiz
    format: select-line
    title: It still crashes
    body: There is no third day, so this should say so.
    code: |
      days = ["Sat", "Sun"]
      try:
          print(days[int("2")])
      except ValueError:
          print("Use digits")
      except KeyError:
          print("No such day")
    expectedOutput: No such day
    actualOutput: IndexError
    corrections:
      - { line: 6, code: 'except IndexError:' }
    explanation: A list raises `IndexError`. `KeyError` is its sibling, not its parent, so no block fitted. `LookupError` would catch both.

  - id: survey-answers
    kind: exercise
    title: Gaps in a survey
    body: |
      A survey form is a dictionary. Its `"age"` may be missing, may be
      `None`, or may be text that isn't a whole number. Make `read_age(form)`
      return `None` in all three cases.

      Good answers should still work: `read_age({"age": "41"})` returns
      `41`.
    starterCode: |
      def read_age(form):
          return int(form["age"])
    solution: |
      def read_age(form):
          try:
              return int(form["age"])
          except (KeyError, TypeError, ValueError):
              return None
    incorrectSolutions:
      - |
        def read_age(form):
            try:
                return int(form["age"])
            except (KeyError, ValueError):
                return None
    tests:
      - { testCode: 'print(read_age({"age": "41"}))', expectedStdout: '41' }
      - testCode: |
          print(read_age({}))
          print(read_age({"age": "old"}))
        expectedStdout: "None\nNone"
      - { testCode: 'print(read_age({"age": None}))', expectedStdout: None }
      - { testCode: 'print(read_age({"age": "0"}) + 1)', expectedStdout: '1', hidden: true }
    expectedConcepts:
      anyOf: [syntax:try]
      message: That works. Can you do it by catching the exceptions too?
    hints:
      - Each of the three cases raises a different exception, but they can share one block.
      - A missing key is a `KeyError`, `int(None)` is a `TypeError`, and `int("old")` is a `ValueError`.
      - 'Put the `return` under `try:`, then add `except (KeyError, TypeError, ValueError):`.'

cards:
  - id: two-in-one
    stepId: share-a-block
    front: How do you catch both `KeyError` and `ValueError` in one block?
    back: '`except (KeyError, ValueError):`'
  - id: get-the-message
    stepId: share-a-block
    front: How do you get hold of a caught exception, so that you can print its message?
    back: 'Name it with `as`: `except ValueError as error:`, then `print(error)`.'
  - id: block-order
    stepId: exception-families
    front: Why must `except Exception` come after the more specific `except` blocks?
    back: It catches all of its subclasses, and only the first block that fits is run.
