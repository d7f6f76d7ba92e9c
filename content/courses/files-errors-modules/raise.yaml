id: raise
title: raise
xp: 10
introducedConcepts: [syntax:raise]
steps:
  - id: worse-than-a-crash
    kind: text
    title: Worse than a crash
    body: |
      Python sees nothing wrong with staying minus three nights.

      ```python
      def get_bill(nights):
          return nights * 70

      print(get_bill(-3))
      ```

      ```output
      -210
      ```

      The hotel now owes its guest money, and may not notice for months. A
      wrong answer that travels on quietly does more harm than a crash.

      Only you know the rules, so it's your function that has to object.

  - id: first-raise
    kind: code
    title: Raise your own
    body: |
      Write `raise`, then an exception class with a message in brackets. The
      function stops there, just as it would for one of Python's own errors.

      Choose `ValueError` for an unacceptable value, or `TypeError` for the
      wrong kind of thing. A good message names the parameter and the rule.
    code: |
      def get_bill(nights):
          if nights < 1:
              raise ValueError(
                  "nights must be at least 1"
              )
          return nights * 70

      print(get_bill(2))
      print(get_bill(-3))
    expectedOutput: |
      140
    expectedError: 'ValueError: nights must be at least 1'

  - id: really-stop-it
    kind: quiz
    format: select-line
    title: Really stop it
    body: A booking for more than 8 should stop the function with an exception.
    code: |
      def book_table(people):
          if people > 8:
              ValueError("too many")
          print("Booked", people)

      try:
          book_table(2)
          book_table(20)
      except ValueError as error:
          print(error)
    expectedOutput: |
      Booked 2
      too many
    actualOutput: |
      Booked 2
      Booked 20
    corrections:
      - { line: 3, code: '        raise ValueError("too many")' }
    explanation: Line 3 makes an exception object, then throws it away. Returning it wouldn't help either. Only `raise` sets it off.

  - id: sensible-discount
    kind: exercise
    title: No 150% discounts
    body: |
      `percent` must be from 0 to 100, both included. For anything else,
      raise a `ValueError` with the message `percent out of range`.

      `apply_discount(80, 25)` should still return `60.0`.
    starterCode: |
      def apply_discount(price, percent):
          # Check percent first
          return price * (100 - percent) / 100
    solution: |
      def apply_discount(price, percent):
          if percent < 0 or percent > 100:
              raise ValueError(
                  "percent out of range"
              )
          return price * (100 - percent) / 100
    incorrectSolutions:
      - |
        def apply_discount(price, percent):
            if percent < 0 or percent > 100:
                print("percent out of range")
            return price * (100 - percent) / 100
      - |
        def apply_discount(price, percent):
            if not 0 < percent < 100:
                raise ValueError("percent out of range")
            return price * (100 - percent) / 100
    tests:
      - { testCode: 'print(apply_discount(80, 25))', expectedStdout: '60.0' }
      - testCode: |
          for percent in [-1, 101]:
              try:
                  apply_discount(80, percent)
              except ValueError as error:
                  print("Caught:", error)
        expectedStdout: "Caught: percent out of range\nCaught: percent out of range"
      - testCode: |
          print(apply_discount(50, 0))
          print(apply_discount(50, 100))
        expectedStdout: "50.0\n0.0"
        hidden: true
    expectedConcepts:
      anyOf: [syntax:raise]
      message: That works. Can you set off the exception yourself, with `raise`?
    hints:
      - There are two ways to be out of range. Test for both before doing the sum.
      - 'Start with `if percent < 0 or percent > 100:`.'
      - Under it, write `raise ValueError(...)` with the message in quotes.

  - id: who-decides
    kind: code
    title: Raise here, catch there
    body: |
      Why not just print a warning? Because `Wallet` can't know what should
      happen next. One program might ask again, and another might cancel the
      order.

      So the code that **notices** a problem raises, and the code that
      **knows what to do** catches. See how the check comes before the change,
      so a refused payment leaves the balance alone.
    code: |
      class Wallet:
          def __init__(self, balance):
              self.balance = balance

          def pay_bill(self, amount):
              if amount > self.balance:
                  raise ValueError(
                      "balance too low"
                  )
              self.balance -= amount

      wallet = Wallet(30)
      try:
          wallet.pay_bill(45)
      except ValueError as error:
          print("Declined:", error)
      print(wallet.balance)
    expectedOutput: |
      Declined: balance too low
      30

  - id: checked-too-late
    kind: quiz
    title: What happens here?
    body: The lift holds two people.
    code: |
      def add_rider(lift, name):
          lift.append(name)
          if len(lift) > 2:
              raise ValueError("lift is full")

      lift = ["Abe", "Bo"]
      try:
          add_rider(lift, "Cy")
      except ValueError:
          print(len(lift))
    isOutputPrediction: true
    choices: ['2', lift is full, '3', ValueError]
    correctIndex: 2
    explanation: Cy got in before the check, and an exception undoes nothing. Check first, then make the change.
    choiceExplanations:
      - Raising stops the function. Does it reverse the lines that have already run?
      - The message is inside the exception, and nothing here prints it.
      - ''
      - It is raised, but the `except` block catches it.

  - id: valid-review
    kind: exercise
    title: No impossible reviews
    body: |
      If `__init__` raises, the caller never gets a faulty object. Make
      `Review` raise a `ValueError` in these cases:

      - `stars` is below 1 or above 5, with the message `invalid stars`
      - `text` is empty or only spaces, with the message `empty text`

      `Review(5, "Lovely")` should work as before.
    starterCode: |
      class Review:
          def __init__(self, stars, text):
              # Check both arguments
              self.stars = stars
              self.text = text
    solution: |
      class Review:
          def __init__(self, stars, text):
              if stars < 1 or stars > 5:
                  raise ValueError("invalid stars")
              if not text.strip():
                  raise ValueError("empty text")
              self.stars = stars
              self.text = text
    incorrectSolutions:
      - |
        class Review:
            def __init__(self, stars, text):
                if stars < 1 or stars > 5:
                    raise ValueError("invalid stars")
                if text == "":
                    raise ValueError("empty text")
                self.stars, self.text = stars, text
    tests:
      - testCode: |
          print(Review(5, "Lovely").stars)
          print(Review(1, "Cold chips").text)
        expectedStdout: "5\nCold chips"
      - testCode: |
          for stars in [0, 6]:
              try:
                  Review(stars, "Fine")
              except ValueError as error:
                  print("Caught:", error)
        expectedStdout: "Caught: invalid stars\nCaught: invalid stars"
      - testCode: |
          for text in ["", "   "]:
              try:
                  Review(3, text)
              except ValueError as error:
                  print("Caught:", error)
        expectedStdout: "Caught: empty text\nCaught: empty text"
        hidden: true
    hints:
      - Write two separate `if` statements, each with its own `raise`.
      - '`text.strip()` is an empty string when the text is only spaces.'
      - 'The second check is `if not text.strip():`, followed by `raise ValueError("empty text")`.'

cards:
  - id: raise-syntax
    stepId: first-raise
    front: How do you stop a function with a `ValueError` that says "name is empty"?
    back: '`raise ValueError("name is empty")`'
  - id: raise-or-print
    stepId: who-decides
    front: Why should a function raise an exception for a bad argument, and not just print a warning?
    back: The program can't carry on by accident, and the caller gets to decide what to do.
  - id: no-undo
    stepId: checked-too-late
    front: Does raising an exception undo the changes that a function has already made?
    back: No. So do your checks first, and make changes afterwards.
