id: library-loans-classes
title: Modelling library loans
xp: 20
steps:
  - id: nouns
    kind: text
    title: This time, find the nouns
    body: |
      "Design a library system" is an interview classic. Here is the brief:

      A **library** lends **titles** to **members**, two at most each. A
      **loan** lasts 14 days. A late book costs 20p a day, up to 500p.

      Verbs suggest functions, and nouns suggest classes. Not every noun
      deserves one, though. A title and a member are only names here, so
      strings will do. A loan has several facts and rules of its own, and so
      does the library. That makes two classes.

  - id: where-it-belongs
    kind: quiz
    title: Whose date is it?
    body: In a library's program, each fact should live with the thing that it describes. Where does a **due date** belong?
    choices: [On the member, On the library, On the title, On the loan]
    correctIndex: 3
    explanation: It describes one member borrowing one title. A link between two things often turns out to be the class that you need.
    choiceExplanations:
      - A member can have two books out, due on different days.
      - Then every book in town would be due at once.
      - A book on the shelf has no due date, and it gets a new one each time it goes out.
      - ''

  - id: loan-class
    kind: exercise
    title: When is it due?
    body: |
      Give `Loan` a **property** called `due`: the date `LOAN_DAYS` after its
      `start`. A loan that starts on 1 May 2026 is due on `2026-05-15`.

      A property is worked out whenever you ask, so it can never disagree
      with `start`.
    starterCode: |
      import unittest
      from dataclasses import dataclass
      from datetime import date, timedelta

      LOAN_DAYS = 14
      MAX_LOANS = 2
      DAILY_FINE = 20  # pence
      MAX_FINE = 500  # pence

      @dataclass
      class Loan:
          member: str
          start: date

          # Add the due property.
    solution: |
      import unittest
      from dataclasses import dataclass
      from datetime import date, timedelta

      LOAN_DAYS = 14
      MAX_LOANS = 2
      DAILY_FINE = 20  # pence
      MAX_FINE = 500  # pence

      @dataclass
      class Loan:
          member: str
          start: date

          @property
          def due(self):
              period = timedelta(days=LOAN_DAYS)
              return self.start + period
    incorrectSolutions:
      - |
        from dataclasses import dataclass
        from datetime import date

        @dataclass
        class Loan:
            member: str
            start: date

            @property
            def due(self):
                return self.start.replace(day=self.start.day + 14)
    tests:
      - testCode: |
          loan = Loan("Ana", date(2026, 5, 1))
          print(loan.due)
        expectedStdout: '2026-05-15'
      - testCode: |
          loan = Loan("Raj", date(2026, 12, 25))
          print(loan.due)
        expectedStdout: '2027-01-08'
      - testCode: print(Loan("Eve", date(2028, 2, 20)).due)
        expectedStdout: '2028-03-05'
        hidden: true
    hints:
      - Add a `timedelta` to a date, and Python deals with month ends and leap years.
      - 'Put `@property` on the line above `def due(self):`.'
      - 'Return `self.start + timedelta(days=...)`.'

  - id: pass-the-date
    kind: code
    title: Don't look at the clock
    body: |
      If a function calls `date.today()`, its answer changes daily, and
      testing a late fine means waiting a fortnight.

      Make `today` a **parameter** instead. The real program passes the real
      date, and a test passes any day that it likes. You did the same with
      the secret in the guessing game.
    code: |
      from datetime import date

      def count_days_left(due, today):
          return (due - today).days

      due = date(2026, 5, 15)
      for day in [12, 15, 20]:
          today = date(2026, 5, day)
          print(count_days_left(due, today))
    expectedOutput: |
      3
      0
      -5

  - id: days-late
    kind: exercise
    title: Fix the early bird
    basedOn: loan-class
    body: |
      This method continues the `Loan` class. It is right for late books, but
      it says that a book returned five days early is `-5` days late. The
      library would end up paying its readers.

      Make it return `0` on or before the due date.
    starterCode: |2
          def count_days_late(self, today):
              # Never return less than 0.
              return (today - self.due).days
    solution: |2
          def count_days_late(self, today):
              days = (today - self.due).days
              return max(days, 0)
    incorrectSolutions:
      - |2
            def count_days_late(self, today):
                return abs((today - self.due).days)
    tests:
      - testCode: |
          loan = Loan("Ana", date(2026, 5, 1))
          today = date(2026, 5, 10)
          print(loan.count_days_late(today))
        expectedStdout: '0'
      - testCode: |
          loan = Loan("Ana", date(2026, 5, 1))
          today = date(2026, 5, 16)
          print(loan.count_days_late(today))
        expectedStdout: '1'
      - testCode: |
          loan = Loan("Ana", date(2026, 5, 1))
          print(loan.count_days_late(loan.due))
          print(loan.count_days_late(date(2026, 6, 2)))
        expectedStdout: "0\n18"
        hidden: true
    hints:
      - Positive results should stay as they are, and negative ones should become 0.
      - An `if` would do it. So would choosing the larger of two numbers.
      - 'Wrap the calculation in `max(..., 0)`.'

  - id: cap-a-value
    kind: quiz
    format: fill-gaps
    title: Keep it within limits
    body: A volume control runs from 0 to 10, however far you turn it.
    code: |
      for level in [-3, 4, 15]:
          level = ____(level, 0)
          print(____(level, 10))
    answer: [max, min]
    distractors: [abs, round]
    expectedOutput: |
      0
      4
      10
    explanation: '`max` sets the lower limit and `min` the upper one. In one expression, that is `min(max(level, 0), 10)`.'

  - id: calculate-fine
    kind: exercise
    title: Work out the fine
    basedOn: days-late
    body: |
      Add the method `calculate_fine(self, today)`. It returns `DAILY_FINE`
      for each day late, but never more than `MAX_FINE`. Three days late
      gives `60`.

      Counting in whole pence is the other way to keep money exact.
    starterCode: |2
          # Define calculate_fine here.
    solution: |2
          def calculate_fine(self, today):
              days = self.count_days_late(today)
              fine = days * DAILY_FINE
              return min(fine, MAX_FINE)
    incorrectSolutions:
      - |2
            def calculate_fine(self, today):
                return self.count_days_late(today) * DAILY_FINE
    tests:
      - testCode: |
          loan = Loan("Ana", date(2026, 5, 1))
          today = date(2026, 5, 18)
          print(loan.calculate_fine(today))
        expectedStdout: '60'
      - testCode: |
          loan = Loan("Ana", date(2026, 5, 1))
          today = date(2027, 5, 1)
          print(loan.calculate_fine(today))
        expectedStdout: '500'
      - testCode: |
          loan = Loan("Ana", date(2026, 5, 1))
          print(loan.calculate_fine(loan.start))
        expectedStdout: '0'
        hidden: true
    hints:
      - Keep the `def` indented, so that it belongs to `Loan`, and reuse the method above it.
      - '`self.count_days_late(today)` gives the days. Multiply, then apply the limit.'
      - 'Return `min(days * DAILY_FINE, ...)`.'

cards:
  - id: pass-today
    stepId: pass-the-date
    front: Why pass `today` to a function instead of calling `date.today()` inside it?
    back: A test can then choose any date, and it gets the same result whenever it runs.
  - id: cap-with-min
    stepId: cap-a-value
    front: Which expression keeps `fine` between 0 and 500?
    back: '`min(max(fine, 0), 500)`. `max` sets the lower limit and `min` sets the upper one.'
