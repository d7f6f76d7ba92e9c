id: class-attributes
title: Class attributes
xp: 10
steps:
  - id: one-for-all
    kind: code
    title: One value for them all
    body: |
      Every theatre ticket has its own price, but they all carry the
      same booking fee.

      A variable assigned in the class body, outside any method, is a
      **class attribute**. It is stored once, on the class, and every
      instance can read it. Change `Ticket.fee` and they all see the new
      fee.

      `price`, stored on `self`, is an **instance attribute**.

      ```diagram
      kind: objects
      names: [Ticket, stalls, circle]
      highlight: [Ticket.fee]
      ```
    code: |
      class Ticket:
          fee = 2

          def __init__(self, price):
              self.price = price

      stalls = Ticket(40)
      circle = Ticket(25)
      print(stalls.fee, circle.fee)

      Ticket.fee = 3
      print(stalls.fee, circle.fee)
    expectedOutput: |
      2 2
      3 3

  - id: library-fine
    kind: exercise
    title: Name the fine
    body: |
      The library's fine of 20p a day is buried inside a method. Move it
      to a class attribute called `daily_fine`, and make `get_fine` use
      that.

      `Loan(3).get_fine()` should still be `60`. After
      `Loan.daily_fine = 25`, it should be `75`.
    starterCode: |
      class Loan:
          # Add the class attribute

          def __init__(self, days):
              self.days = days

          def get_fine(self):
              return self.days * 20
    solution: |
      class Loan:
          daily_fine = 20

          def __init__(self, days):
              self.days = days

          def get_fine(self):
              return self.days * self.daily_fine
    incorrectSolutions:
      - |
        class Loan:
            daily_fine = 20
            def __init__(self, days):
                self.days = days
            def get_fine(self):
                return self.days * 20
    tests:
      - testCode: |
          print(Loan.daily_fine)
          print(Loan(3).get_fine())
        expectedStdout: "20\n60"
      - testCode: |
          Loan.daily_fine = 25
          print(Loan(3).get_fine())
        expectedStdout: '75'
      - testCode: |
          loan = Loan(10)
          Loan.daily_fine = 0
          print(loan.get_fine())
        expectedStdout: '0'
        hidden: true
    hints:
      - Store the number once, in the class body. Then replace the 20 in the method.
      - A class attribute is a plain assignment with no `self`, so write `daily_fine = 20`.
      - Inside a method it needs a dot, as in `self.days * self.daily_fine`.

  - id: lookup-order
    kind: text
    title: Where Python looks
    body: |
      When you **read** `stalls.fee`, Python looks on the instance
      first. If there is no `fee` there, it looks on the class.

      When you **assign** to `stalls.fee`, Python doesn't search. It
      puts a `fee` on that one instance, which from then on hides the
      class's value.

      So to change the value for everyone, assign through the class:
      `Ticket.fee = 3`.

      ```diagram
      kind: objects
      code: |
        class Ticket:
            fee = 2
        stalls = Ticket()
        stalls.price = 40
      run: stalls.fee = 0
      names: [stalls, Ticket]
      highlight: [stalls.fee]
      ```

  - id: one-exception
    kind: quiz
    format: match-pairs
    title: Whose limit?
    code: |
      class Street:
          limit = 30

      high = Street()
      school = Street()
      old = high.limit
      school.limit = 20
      Street.limit = 40
    pairs:
      - [high.limit, '40']
      - [school.limit, '20']
      - [old, '30']
    explanation: "`school` has a `limit` of its own, which hides the class's. `high` has none, so it reads whatever the class holds at the time."

  - id: shared-list
    kind: quiz
    title: Whose shopping is this?
    body: Ben hasn't picked anything up, yet this prints `['milk']`. Why?
    code: |
      class Trolley:
          items = []

      ana = Trolley()
      ben = Trolley()
      ana.items.append("milk")
      print(ben.items)
    choices:
      - '`append()` copies the item into the list of every other instance'
      - '`ana` and `ben` are two names for one trolley'
      - There is one list, on the class, and both trolleys read it
    correctIndex: 2
    explanation: '`append()` changes the shared list and assigns nothing. For a list each, write `self.items = []` in `__init__`.'
    choiceExplanations:
      - '`append()` only ever changes one list. How many lists does this program make?'
      - '`Trolley()` was called twice, so there are two objects.'
      - ''

  - id: invoice-numbers
    kind: exercise
    title: Every invoice is number 1
    body: |
      Each new invoice should take the next `number`: 1, then 2, then 3.
      `Invoice.issued` should say how many have been made so far.

      Instead, every invoice is number 1 and `Invoice.issued` stays at
      0. Fix the bug.
    starterCode: |
      class Invoice:
          issued = 0

          def __init__(self):
              self.issued += 1
              self.number = self.issued
    solution: |
      class Invoice:
          issued = 0

          def __init__(self):
              Invoice.issued += 1
              self.number = Invoice.issued
    incorrectSolutions:
      - |
        class Invoice:
            issued = 0
            def __init__(self):
                Invoice.issued += 1
                Invoice.number = Invoice.issued
    tests:
      - testCode: |
          Invoice.issued = 0
          first = Invoice()
          second = Invoice()
          print(first.number, second.number)
        expectedStdout: 1 2
      - testCode: |
          Invoice.issued = 0
          for sale in range(5):
              Invoice()
          print(Invoice.issued)
        expectedStdout: '5'
      - testCode: |
          Invoice.issued = 99
          print(Invoice().number)
        expectedStdout: '100'
        hidden: true
    hints:
      - '`self.issued += 1` is an assignment, so it gives this one invoice its own `issued`.'
      - To change the shared counter, assign through the class name.
      - Line 5 becomes `Invoice.issued += 1`. The `number` stays on `self`.

cards:
  - id: what-is-a-class-attribute
    stepId: one-for-all
    front: What is a **class attribute**?
    back: A variable assigned in the class body, outside any method. It is stored once and shared by all instances.
  - id: assign-through-instance
    stepId: lookup-order
    front: '`fee` is a class attribute. What does `ticket.fee = 0` do to the other tickets?'
    back: Nothing. It gives that one instance its own `fee`, which hides the class's value.
  - id: list-per-instance
    stepId: shared-list
    front: Where do you create a list so that each instance gets its own?
    back: In `__init__`, with `self.items = []`. A list in the class body is shared by every instance.
