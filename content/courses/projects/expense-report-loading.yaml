id: expense-report-loading
title: Loading expenses from a CSV file
xp: 20
introducedConcepts: [module:decimal]
steps:
  - id: pipeline
    kind: text
    title: Where did the money go?
    body: |
      Every month, someone loses an afternoon adding up the team's
      expenses. You're about to give it back to them.

      Most office scripts are a **pipeline**: stages that each hand their
      result to the next.

      1. **Load** the file into clean values.
      2. **Summarise** those values.
      3. **Present** the summary.

      That's a lesson each. Loading takes the most care, because people
      type these files, and people write `Travel`, `travel ` and
      `ask Sam`.

  - id: decimal
    kind: code
    title: Money must be exact
    body: |
      A float can't store 0.10 exactly, and accountants notice. `Decimal`,
      from the `decimal` module, keeps the digits as they were written.
      You can add, compare and format decimals, and mix them with ints,
      but you can't add one to a float.

      Always make one from a **string**.

      > Try `print(Decimal(0.1))`, without quotes, to see what a float really holds.
    code: |
      from decimal import Decimal

      print(0.10 + 0.20)

      stamp = Decimal("0.10")
      print(stamp + Decimal("0.20"))
      print(stamp * 12)
    expectedOutput: |
      0.30000000000000004
      0.30
      1.20

  - id: decimal-from-text
    kind: quiz
    format: fill-gaps
    title: Keep it exact
    body: A stamp costs 0.80 and an envelope 0.30. Add them up exactly.
    code: |
      from decimal import Decimal
      stamp = ____("0.80")
      envelope = Decimal(____)
      print(stamp + envelope)
    answer: [Decimal, '"0.30"']
    distractors: [float, '0.30']
    expectedOutput: '1.10'
    explanation: Without quotes, 0.30 is a float, and already slightly out. A float can't be added to a `Decimal` either.

  - id: parse-amount
    kind: exercise
    title: Read an amount
    body: |
      Remove any commas from `text` and return it as a `Decimal`, so
      `"1,250.00"` becomes `1250.00`.

      Given nonsense, `Decimal` raises its own exception,
      `InvalidOperation`. Catch that and raise a `ValueError` instead,
      with any message. Bad dates raise `ValueError` too, so later you'll
      have only one kind of error to handle.

      > In many countries `84,50` means 84.50. The loop refuses it, so that it is reported and never counted as 8450.
    starterCode: |
      import csv
      from dataclasses import dataclass
      from datetime import date
      from decimal import Decimal
      from decimal import InvalidOperation
      from pathlib import Path

      def parse_amount(text):
          """Return text as a Decimal."""
          # Refuse 84,50: it may mean 84.50.
          for part in text.strip().split(",")[1:]:
              if len(part.split(".")[0]) != 3:
                  raise ValueError(f"Unclear: {text}")
          # Convert, or raise ValueError.
    solution: |
      import csv
      from dataclasses import dataclass
      from datetime import date
      from decimal import Decimal
      from decimal import InvalidOperation
      from pathlib import Path

      def parse_amount(text):
          """Return text as a Decimal."""
          # Refuse 84,50: it may mean 84.50.
          for part in text.strip().split(",")[1:]:
              if len(part.split(".")[0]) != 3:
                  raise ValueError(f"Unclear: {text}")
          digits = text.replace(",", "")
          try:
              return Decimal(digits)
          except InvalidOperation:
              raise ValueError(f"Bad amount: {text}")
    incorrectSolutions:
      - |
        def parse_amount(text):
            return float(text.replace(",", ""))
      - |
        from decimal import Decimal

        def parse_amount(text):
            return Decimal(text.replace(",", ""))
    tests:
      - { testCode: 'print(parse_amount("1,250.00"))', expectedStdout: '1250.00' }
      - testCode: |
          try:
              parse_amount("ask Sam")
          except ValueError:
              print("Rejected")
        expectedStdout: Rejected
      - { testCode: 'print(parse_amount("1.10") * 3)', expectedStdout: '3.30', hidden: true }
      - testCode: |
          for text in ["84,50", "1.250,00"]:
              try:
                  print(parse_amount(text))
              except ValueError:
                  print("Rejected", text)
        expectedStdout: "Rejected 84,50\nRejected 1.250,00"
    hints:
      - Clean the text first, then attempt the conversion inside `try`.
      - '`text.replace(",", "")` drops the commas.'
      - 'Under `except InvalidOperation:`, write `raise ValueError("Bad amount")`.'

  - id: csv-gives-text
    kind: quiz
    title: What does this print?
    body: '`csv.DictReader` reads a list of lines as happily as a file.'
    code: |
      import csv

      lines = ["amount", "9.50", "120.00"]
      rows = csv.DictReader(lines)
      print(max(
          row["amount"] for row in rows
      ))
    isOutputPrediction: true
    choices: ['9.50', '120.00', '120.0', amount]
    correctIndex: 0
    explanation: CSV values are always strings, and `"9"` sorts after `"1"`. There's no error, just a wrong answer. So convert as you load.
    choiceExplanations:
      - ''
      - It is the bigger number. But has anything turned these values into numbers?
      - That is how a float would look, and the `csv` module doesn't guess types.
      - '`DictReader` uses the first line for the keys, not as a row.'

  - id: parse-expense
    kind: exercise
    title: From a row to an object
    basedOn: parse-amount
    body: |
      A row is a dictionary of strings under `"date"`, `"category"` and
      `"amount"`. Return an `Expense` with clean values:

      - `day`: a real date, from `date.fromisoformat()`
      - `category`: stripped and in lower case
      - `amount`: from `parse_amount`

      A category of `"Travel "` becomes `"travel"`.

      > The guard is for `1,250.00` typed without quotes. `DictReader` would split it, and put the extra piece under the key `None`.
    starterCode: |
      @dataclass
      class Expense:
          day: date
          category: str
          amount: Decimal

      def parse_expense(row):
          """Convert one CSV row."""
          if None in row:
              raise ValueError("Extra values")
          # Return an Expense.
    solution: |
      @dataclass
      class Expense:
          day: date
          category: str
          amount: Decimal

      def parse_expense(row):
          """Convert one CSV row."""
          if None in row:
              raise ValueError("Extra values")
          return Expense(
              date.fromisoformat(row["date"]),
              row["category"].strip().lower(),
              parse_amount(row["amount"]),
          )
    incorrectSolutions:
      - |
        @dataclass
        class Expense:
            day: date
            category: str
            amount: Decimal

        def parse_expense(row):
            category = row["category"].strip().lower()
            return Expense(row["date"], category, row["amount"])
    tests:
      - testCode: |
          expense = parse_expense({
              "date": "2026-03-02",
              "category": "Travel ",
              "amount": "1,084.50",
          })
          print(expense.category, expense.amount)
        expectedStdout: travel 1084.50
      - testCode: |
          expense = parse_expense({
              "date": "2026-04-30",
              "category": "food",
              "amount": "6.20",
          })
          print(expense.day.month)
        expectedStdout: '4'
      - testCode: |
          expense = parse_expense({
              "date": "2025-12-01",
              "category": " POST",
              "amount": "0.85",
          })
          print(expense.category, expense.amount * 2)
        expectedStdout: post 1.70
        hidden: true
    hints:
      - Type hints don't convert anything. Each of the three values is your job.
      - Pass them to `Expense(...)` in the order of its fields.
      - 'The first is `date.fromisoformat(row["date"])` and the last is `parse_amount(row["amount"])`.'

  - id: bad-row-policy
    kind: quiz
    title: One bad row in 500
    body: You are totalling a colleague's expenses from a CSV file, and one amount reads `ask Sam`. Which behaviour gives them a report that they can trust?
    choices:
      - Count the row as zero and carry on
      - Skip the row without bothering anyone
      - Skip the row and say which it was
      - Report only the rows that came before it
    correctIndex: 2
    explanation: They get the other 499 rows, and they know exactly what to mend. Never lose data in silence.
    choiceExplanations:
      - The total would be too low, and nobody would know.
      - The report would look complete when it isn't.
      - ''
      - One typo near the top would hide almost all the spending.

  - id: load-expenses
    kind: exercise
    title: Load the file
    basedOn: parse-expense
    body: |
      Parse each row and add it to `expenses`. If that raises
      `ValueError`, add the row's line number to `skipped` and carry on.
      The reader keeps the current line number in `reader.line_num`.

      The sample file gives 3 expenses, and `skipped` is `[3]`.

      > Excel starts its UTF-8 files with an invisible marker. The `utf-8-sig` encoding skips it.
    inputFiles:
      expenses.csv: |
        date,category,amount
        2026-03-02,Travel,84.50
        2026-03-05,food,ask Sam
        2026-03-09,Food,12.40
        2026-04-01,office,"1,250.00"
    starterCode: |
      def load_expenses(path):
          """Return expenses, bad lines."""
          expenses, skipped = [], []
          with open(
              path,
              newline="",
              encoding="utf-8-sig",
          ) as file:
              reader = csv.DictReader(
                  file,
                  restval="",  # pads short rows
              )
              for row in reader:
                  # Keep the row or record it.
          return expenses, skipped
    solution: |
      def load_expenses(path):
          """Return expenses, bad lines."""
          expenses, skipped = [], []
          with open(
              path,
              newline="",
              encoding="utf-8-sig",
          ) as file:
              reader = csv.DictReader(
                  file,
                  restval="",  # pads short rows
              )
              for row in reader:
                  try:
                      expense = parse_expense(row)
                      expenses.append(expense)
                  except ValueError:
                      skipped.append(reader.line_num)
          return expenses, skipped
    incorrectSolutions:
      - |
        def load_expenses(path):
            expenses, skipped = [], []
            with open(path, newline="") as file:
                reader = csv.DictReader(file, restval="")
                try:
                    for row in reader:
                        expenses.append(parse_expense(row))
                except ValueError:
                    skipped.append(reader.line_num)
            return expenses, skipped
    tests:
      - testCode: &count-rows |
          result = load_expenses("expenses.csv")
          expenses, skipped = result
          print(len(expenses), skipped)
        expectedStdout: 3 [3]
      - testCode: |
          result = load_expenses("expenses.csv")
          for expense in result[0]:
              print(expense.amount)
        expectedStdout: "84.50\n12.40\n1250.00"
      - inputFiles:
          expenses.csv: |
            date,category,amount
            2026-02-30,food,5.00
            2026-03-01,food,6.00
            2026-03-02,food
        testCode: *count-rows
        expectedStdout: 1 [2, 4]
        hidden: true
      - inputFiles:
          expenses.csv: |
            date,category,amount
            2026-04-01,office,1,250.00
        testCode: print(load_expenses("expenses.csv"))
        expectedStdout: ([], [2])
        hidden: true
    hints:
      - The `try` goes inside the loop, so that one bad row doesn't end it.
      - Attempt `expenses.append(parse_expense(row))`.
      - 'Under `except ValueError:`, write `skipped.append(reader.line_num)`.'

cards:
  - id: decimal-from-string
    stepId: decimal
    front: Why write `Decimal("0.10")` rather than `Decimal(0.10)`?
    back: The float `0.10` is already slightly inexact, and `Decimal` would copy the error. A string keeps the exact digits.
  - id: pipeline-stages
    stepId: pipeline
    front: Into which three stages can you split most scripts that report on a data file?
    back: Load it into clean values, summarise them, present the summary.
  - id: report-skipped-rows
    stepId: bad-row-policy
    front: Your script skips rows that it can't read. What else must it do?
    back: Say which rows it skipped. Otherwise a wrong total looks like a right one.
