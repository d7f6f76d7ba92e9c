id: library-loans-rules
title: Enforcing a library's rules
xp: 20
steps:
  - id: invariants
    kind: text
    title: What must always be true?
    body: |
      Before you design a class, list what must never go wrong. These
      promises are its **invariants**:

      - Only titles that the library owns are lent.
      - A title is with one member at a time.
      - Nobody has more than two loans.

      Then choose data that helps. Keep the loans in a dictionary under their
      titles, and it can't even hold two loans for one book. And don't store
      a list of what is on the shelf, since you can work that out.

      ```diagram
      kind: objects
      code: |
        class Loan:
            def __init__(self, member):
                self.member = member
        loans = {"Emma": Loan("Ana"), "Kim": Loan("Raj")}
      names: [loans]
      ```

  - id: library-class
    kind: exercise
    title: What is on the shelf?
    basedOn: library-loans-classes/calculate-fine
    body: |
      `loans` maps each borrowed title to its `Loan`. Finish `list_available`
      so that it returns a **sorted list** of the titles that aren't on loan.

      If the library owns Emma and Dracula, and Emma is out, it returns
      `['Dracula']`.

      > `LoanError` is for later. Its docstring counts as a body, so it needs no `pass`.
    starterCode: |
      class LoanError(Exception):
          """A lending rule was broken."""

      class Library:
          def __init__(self, titles):
              self.titles = set(titles)
              self.loans = {}

          def list_available(self):
              """List titles not on loan."""
              # Compare titles with loans.
    solution: |
      class LoanError(Exception):
          """A lending rule was broken."""

      class Library:
          def __init__(self, titles):
              self.titles = set(titles)
              self.loans = {}

          def list_available(self):
              """List titles not on loan."""
              lent = set(self.loans)
              return sorted(self.titles - lent)
    incorrectSolutions:
      - |
        class Library:
            def __init__(self, titles):
                self.titles = set(titles)
                self.loans = {}

            def list_available(self):
                return self.titles - set(self.loans)
    tests:
      - testCode: |
          library = Library(["Emma", "Dracula"])
          loan = Loan("Ana", date(2026, 5, 1))
          library.loans["Emma"] = loan
          print(library.list_available())
        expectedStdout: "['Dracula']"
      - testCode: |
          library = Library(["Kim", "Emma", "Heidi"])
          print(library.list_available())
        expectedStdout: "['Emma', 'Heidi', 'Kim']"
      - { testCode: 'print(Library([]).list_available())', expectedStdout: '[]', hidden: true }
    hints:
      - You want the items of `self.titles` that aren't keys of `self.loans`.
      - '`set(self.loans)` is a set of the keys, and sets can be subtracted.'
      - 'Return `sorted(self.titles - ...)`.'

  - id: count-loans
    kind: exercise
    title: Fix the loan counter
    basedOn: library-class
    body: |
      `count_loans` should return how many books a member has out, such as `1`
      for Ana in the first test. Run it and it crashes instead:

      ```output
      AttributeError: 'str' object
      has no attribute 'member'
      ```

      Read that as a clue. Which value is a string, and why?
    starterCode: |2
          def count_loans(self, member):
              count = 0
              # Fix the loop below.
              for loan in self.loans:
                  if loan.member == member:
                      count += 1
              return count
    solution: |2
          def count_loans(self, member):
              count = 0
              for loan in self.loans.values():
                  if loan.member == member:
                      count += 1
              return count
    incorrectSolutions:
      - |2
            def count_loans(self, member):
                return sum(loan == member for loan in self.loans)
    tests:
      - testCode: |
          day = date(2026, 5, 1)
          library = Library(["Emma", "Kim"])
          library.loans["Emma"] = Loan("Ana", day)
          library.loans["Kim"] = Loan("Raj", day)
          print(library.count_loans("Ana"))
        expectedStdout: '1'
      - { testCode: 'print(Library([]).count_loans("Eve"))', expectedStdout: '0' }
      - testCode: |
          loan = Loan("Raj", date(2026, 5, 1))
          library = Library(["Emma", "Kim"])
          library.loans = {"Emma": loan, "Kim": loan}
          print(library.count_loans("Raj"))
        expectedStdout: '2'
        hidden: true
    hints:
      - Calling a variable `loan` doesn't make it one. Print it and see.
      - A loop over a dictionary gives its keys, which here are the titles.
      - Loop over the dictionary's `values()` instead.

  - id: refuse-loudly
    kind: code
    title: Say no out loud
    body: |
      How should a method refuse? This booking function returns `False`. That
      gives no reason, and here the caller has forgotten to look, so twelve people
      will turn up to no table.

      An exception carries the reason and can't be missed. Your library will raise
      `LoanError`, so that a caller can catch refusals, and **only** refusals.
    code: |
      def book_table(tables, guests):
          if guests > 8:
              return False
          tables.append(guests)
          return True

      tables = []
      for guests in [4, 12]:
          book_table(tables, guests)
          print("Booked for", guests)
      print(tables)
    expectedOutput: |
      Booked for 4
      Booked for 12
      [4]

  - id: lend-book
    kind: exercise
    title: Lend a book
    basedOn: count-loans
    body: |
      There is one guard for each invariant, and the first is written. Add the
      others, in this order, each raising `LoanError`:

      - The title is on loan: `"Already out"`
      - The member has `MAX_LOANS` already: `"Limit reached"`

      If all is well, store a `Loan` that starts `today` under the title.
    starterCode: |2
          def lend_book(self, title, member, today):
              if title not in self.titles:
                  raise LoanError("Unknown title")
              # Add two guards, then lend it.
    solution: |2
          def lend_book(self, title, member, today):
              if title not in self.titles:
                  raise LoanError("Unknown title")
              if title in self.loans:
                  raise LoanError("Already out")
              count = self.count_loans(member)
              if count >= MAX_LOANS:
                  raise LoanError("Limit reached")
              self.loans[title] = Loan(member, today)
    incorrectSolutions:
      - |2
            def lend_book(self, title, member, today):
                if title in self.loans:
                    raise LoanError("Already out")
                if self.count_loans(member) > MAX_LOANS:
                    raise LoanError("Limit reached")
                self.loans[title] = Loan(member, today)
    tests:
      - testCode: |
          day = date(2026, 5, 1)
          library = Library(["Emma"])
          library.lend_book("Emma", "Ana", day)
          print(library.loans["Emma"].due)
        expectedStdout: '2026-05-15'
      - testCode: |
          day = date(2026, 5, 1)
          titles = ["Emma", "Heidi", "Kim"]
          library = Library(titles)
          try:
              for title in titles:
                  library.lend_book(title, "Ana", day)
          except LoanError as error:
              print(error, library.list_available())
        expectedStdout: Limit reached ['Kim']
      - testCode: |
          day = date(2026, 5, 1)
          library = Library(["Emma"])
          library.lend_book("Emma", "Ana", day)
          try:
              library.lend_book("Emma", "Raj", day)
          except LoanError as error:
              print(error, library.loans["Emma"].member)
        expectedStdout: Already out Ana
        hidden: true
    hints:
      - A title is on loan when it is a key of `self.loans`.
      - A member with exactly two loans must be refused, so compare `self.count_loans(member)` using `>=`.
      - 'The last line is `self.loans[title] = Loan(member, today)`.'

  - id: catch-too-much
    kind: quiz
    title: Catching too much
    body: '`lend_book` raises a `LoanError` to refuse a loan. A colleague changes `except LoanError` to `except Exception`, "to be safe". What is the risk?'
    code: |
      try:
          library.lend_book(title, name, day)
      except Exception:
          print("You can't borrow that")
    choices:
      - A bug in `lend_book` will look like a refusal
      - The message will appear after every loan
      - A `LoanError` will get past it and crash the program
    correctIndex: 0
    explanation: A misspelt name inside `lend_book` would turn readers away and leave no traceback. Catch only what you expect.
    choiceExplanations:
      - ''
      - An `except` block runs only when something is raised.
      - '`LoanError` inherits from `Exception`, so it is still caught. What else is?'

  - id: return-book
    kind: exercise
    title: Take it back
    basedOn: lend-book
    body: |
      End the loan and **return its fine**, so a book three days late gives
      `60` and goes back on the shelf. If the title isn't on loan, raise
      `LoanError("Not on loan")`.

      The library needn't know how fines work. It can ask the loan.
    starterCode: |2
          def return_book(self, title, today):
              """Return the fine in pence."""
              # Check, then remove the loan.
    solution: |2
          def return_book(self, title, today):
              """Return the fine in pence."""
              if title not in self.loans:
                  raise LoanError("Not on loan")
              loan = self.loans.pop(title)
              return loan.calculate_fine(today)
    incorrectSolutions:
      - |2
            def return_book(self, title, today):
                if title not in self.loans:
                    raise LoanError("Not on loan")
                return self.loans[title].calculate_fine(today)
    tests:
      - testCode: |
          library = Library(["Emma"])
          day = date(2026, 5, 1)
          library.lend_book("Emma", "Ana", day)
          day = date(2026, 5, 18)
          print(library.return_book("Emma", day))
          print(library.list_available())
        expectedStdout: "60\n['Emma']"
      - testCode: |
          library = Library(["Emma"])
          day = date(2026, 5, 1)
          try:
              library.return_book("Emma", day)
          except LoanError as error:
              print(error)
        expectedStdout: Not on loan
      - testCode: |
          library = Library(["Emma", "Kim"])
          day = date(2026, 5, 1)
          library.lend_book("Emma", "Raj", day)
          library.lend_book("Kim", "Raj", day)
          print(library.return_book("Kim", day))
          print(library.count_loans("Raj"))
        expectedStdout: "0\n1"
        hidden: true
    hints:
      - Guard first. Then take the loan out of the dictionary, but keep hold of it.
      - '`loan = self.loans.pop(title)` does both at once.'
      - 'Finish with `return loan.calculate_fine(today)`.'

cards:
  - id: invariant
    stepId: invariants
    front: What is an **invariant** of a class?
    back: Something that must always be true of its data, such as "nobody has more than two loans". Every method must keep it true.
  - id: own-exception
    stepId: refuse-loudly
    front: Why should a method refuse a request by raising an exception, and not by returning `False`?
    back: A caller can forget to check a `False`. An exception can't be missed, and it carries the reason.
