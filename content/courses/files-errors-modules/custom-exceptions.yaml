id: custom-exceptions
title: Your own exceptions
xp: 10
steps:
  - id: name-the-problem
    kind: text
    title: Give the problem a name
    body: |
      A box office raises `ValueError` when a show is sold out. But `int()`
      raises it too, for a typing slip. One customer should join the waiting
      list and the other should type again. How can `except` tell them apart?

      Invent an exception of your own. It's just a subclass of `Exception`:

      ```python
      class SoldOutError(Exception):
          pass
      ```

      It inherits all that it needs. By custom, its name ends in `Error`.

      ```diagram
      kind: tree
      classes: [Exception, ValueError, SoldOutError]
      highlight: SoldOutError
      ```

  - id: sold-out
    kind: code
    title: Raise it and catch it
    body: |
      Your class works just like the built-in ones, message and all. Now the
      two problems land in different blocks, and anyone reading the code can
      see what each block is for.
    code: |
      class SoldOutError(Exception):
          pass

      def book_seats(count, free):
          if count > free:
              raise SoldOutError(f"{free} left")
          print("Booked", count)

      for text in ["2", "9", "two"]:
          try:
              book_seats(int(text), 4)
          except SoldOutError as error:
              print("Sorry, only", error)
          except ValueError:
              print("Please type a number")
    expectedOutput: |
      Booked 2
      Sorry, only 4 left
      Please type a number

  - id: forgot-the-parent
    kind: quiz
    format: select-line
    title: Not yet an exception
    body: This should raise an exception of its own, and catch it.
    code: |
      class NoSignalError:
          pass

      try:
          raise NoSignalError()
      except NoSignalError:
          print("Try outside")
    expectedOutput: Try outside
    actualOutput: TypeError
    corrections:
      - { line: 1, code: 'class NoSignalError(Exception):' }
    explanation: A name that ends in `Error` isn't enough. A class can be raised only if it inherits from an exception class, such as `Exception`.

  - id: heavy-bag
    kind: exercise
    title: Weigh the bag
    body: |
      Define an exception called `TooHeavyError`. Make `check_bag(kg)` raise
      it when a bag weighs more than 23. The message says by how much, so for
      26 it is `3 kg over`.

      A lighter bag, or one of exactly 23, still returns `"OK"`.
    starterCode: |
      # Define the exception here

      def check_bag(kg):
          return "OK"
    solution: |
      class TooHeavyError(Exception):
          pass

      def check_bag(kg):
          if kg > 23:
              message = f"{kg - 23} kg over"
              raise TooHeavyError(message)
          return "OK"
    incorrectSolutions:
      - |
        class TooHeavyError(Exception):
            pass
        def check_bag(kg):
            if kg > 23:
                raise ValueError(f"{kg - 23} kg over")
            return "OK"
      - |
        class TooHeavyError(Exception):
            pass

        def check_bag(kg):
            if kg != 23:
                message = f"{kg - 23} kg over"
                raise TooHeavyError(message)
            return "OK"
    tests:
      - testCode: |
          try:
              print(check_bag(26))
          except TooHeavyError as error:
              print("Caught:", error)
        expectedStdout: 'Caught: 3 kg over'
      - { testCode: 'print(check_bag(23))', expectedStdout: OK }
      - testCode: |
          try:
              print(check_bag(24))
          except TooHeavyError as error:
              print("Caught:", error)
        expectedStdout: 'Caught: 1 kg over'
        hidden: true
      - { testCode: 'print(check_bag(9))', expectedStdout: OK, hidden: true }
    hints:
      - First define the class. Then add a check at the top of the function.
      - '`class TooHeavyError(Exception):` needs only `pass` inside it.'
      - 'Under `if kg > 23:`, write `raise TooHeavyError(f"{...} kg over")`.'

  - id: a-family-of-errors
    kind: quiz
    title: A family of your own
    body: Your exceptions can inherit from each other, so that callers can be as general or as specific as they like. What does this print?
    code: |
      class CardError(Exception):
          pass

      class ExpiredError(CardError):
          pass

      try:
          raise ExpiredError("out of date")
      except CardError as error:
          print("Card:", error)
      except Exception:
          print("Something went wrong")
    isOutputPrediction: true
    choices: ['Card: out of date', Something went wrong, ExpiredError]
    correctIndex: 0
    explanation: An `ExpiredError` is a `CardError`, so that one block handles every kind of card problem.
    choiceExplanations:
      - ''
      - That block is tried only if the one above doesn't fit. Look at line 4.
      - No block names that class, but an `except` catches subclasses too.

  - id: carry-data
    kind: code
    title: Send the facts along
    body: |
      A message is for people. If the catching code needs a number to work
      with, don't make it dig through text. Store the number in an attribute.

      Write an `__init__` as you would for any subclass, and pass a message up
      to `Exception` with `super()`.
    code: |
      class LockedError(Exception):
          def __init__(self, seconds):
              super().__init__("phone locked")
              self.seconds = seconds

      try:
          raise LockedError(300)
      except LockedError as error:
          print(error)
          minutes = error.seconds // 60
          print("Wait", minutes, "minutes")
    expectedOutput: |
      phone locked
      Wait 5 minutes

  - id: top-up-advice
    kind: exercise
    title: Say how much to top up
    body: |
      Change `open_gate` to catch `CreditError` and use its `shortfall`
      attribute. `open_gate(2, 5)` should print only:

      ```output
      Top up by 3
      ```

      With enough credit it still prints `Go through`. Don't catch any other
      kind of exception.
    starterCode: |
      class CreditError(Exception):
          def __init__(self, shortfall):
              super().__init__("credit too low")
              self.shortfall = shortfall

      def check_credit(credit, fare):
          if fare > credit:
              raise CreditError(fare - credit)

      def open_gate(credit, fare):
          check_credit(credit, fare)
          print("Go through")
    solution: |
      class CreditError(Exception):
          def __init__(self, shortfall):
              super().__init__("credit too low")
              self.shortfall = shortfall

      def check_credit(credit, fare):
          if fare > credit:
              raise CreditError(fare - credit)

      def open_gate(credit, fare):
          try:
              check_credit(credit, fare)
          except CreditError as error:
              print("Top up by", error.shortfall)
          else:
              print("Go through")
    incorrectSolutions:
      - |
        class CreditError(Exception):
            pass
        def open_gate(credit, fare):
            try:
                if fare > credit:
                    raise CreditError(fare - credit)
            except CreditError as error:
                print("Top up by", error)
            print("Go through")
    tests:
      - { testCode: 'open_gate(2, 5)', expectedStdout: Top up by 3 }
      - { testCode: 'open_gate(5, 5)', expectedStdout: Go through }
      - { testCode: 'open_gate(0, 12)', expectedStdout: Top up by 12, hidden: true }
      - testCode: |
          try:
              open_gate(None, 5)
          except TypeError:
              print("TypeError got through")
        expectedStdout: TypeError got through
        hidden: true
      - testCode: |
          def check_credit(credit, fare):
              raise ValueError("card unreadable")

          try:
              open_gate(9, 5)
          except ValueError:
              print("ValueError got through")
        expectedStdout: ValueError got through
        hidden: true
    expectedConcepts:
      anyOf: [syntax:try]
      message: That works. Can you catch the `CreditError` and read its `shortfall`?
    hints:
      - Put the call to `check_credit` in a `try`. The gate should open only if that raises nothing.
      - '`except CreditError as error:` gives you the exception object.'
      - In that block, write `print("Top up by", error.shortfall)`.

cards:
  - id: define-exception
    stepId: name-the-problem
    front: How do you define an exception of your own called `SoldOutError`?
    back: |
      ```python
      class SoldOutError(Exception):
          pass
      ```
  - id: why-custom
    stepId: sold-out
    front: What do you gain by raising your own exception class instead of `ValueError`?
    back: Callers can catch exactly that problem, without also catching unrelated ones.
  - id: exception-data
    stepId: carry-data
    front: How can your own exception pass a number to the code that catches it?
    back: Store it in an attribute in `__init__`. The `except` block then reads it, as in `error.seconds`.
