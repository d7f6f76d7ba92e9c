id: files-errors-modules-program
title: 'Your program: invoice chaser'
xp: 20
steps:
  - id: the-brief
    kind: text
    title: Who hasn't paid?
    body: |
      Marta is a decorator. She lists her invoices in a spreadsheet, and loses
      an evening a month working out who to chase.

      ```output
      id,client,amount,due
      A1,Oak Cafe,450,2026-03-01
      A2,Mr Shah,80.5,2026-04-15
      ```

      She wants a tool that shows what is unpaid, finds the late invoices and
      remembers who has paid.

      It will take 50 or 60 lines, all yours. There's no need to do it in one
      sitting, because your code is kept when you leave.

  - id: plan-the-data
    kind: text
    title: Plan the data first
    body: |
      Decide what comes in, and what must be kept for next time.

      - `invoices.csv` is Marta's. Read it, and **never write to it**.
      - `paid.json` is yours: a list of the ids that have been paid.

      ```diagram
      kind: graph
      code: |
        flow = {
            "invoices.csv": ["program"],
            "commands": ["program"],
            "program": ["screen", "paid.json"],
            "paid.json": ["program"],
        }
      value: flow
      rows: [[invoices.csv, commands], [program], [screen, paid.json]]
      highlight: paid.json
      caption: Only paid.json is both read and written.
      ```

      Commands name an invoice by its id, so keep the invoices in a dictionary
      with ids as its keys.

      Then ask of each file that you read: what if it's missing, and what if
      it's messy?

  - id: convert-on-the-way-in
    kind: code
    title: Convert on the way in
    body: |
      Turn text into numbers and dates **as you load it**. Bad values then show
      up in one place, under one `try`, and the rest of the program can trust
      its data.

      Here is the idea, for library loans.
    code: |
      from datetime import date

      rows = [
          ["Emma", "2026-05-02"],
          ["Dracula", "May"],
      ]

      loans = {}
      for title, text in rows:
          try:
              loans[title] = date.fromisoformat(text)
          except ValueError:
              print("Skipped", title)

      today = date(2026, 5, 9)
      for title, due in loans.items():
          print(title, (today - due).days)
    expectedOutput: |
      Skipped Dracula
      Emma 7

  - id: split-a-command
    kind: quiz
    format: match-pairs
    title: Take a command apart
    body: Some commands have a second word, and some don't.
    code: |
      a, *b = "pay A2".split()
      c, *d = "list".split()
    pairs:
      - [a, '"pay"']
      - [b, '["A2"]']
      - [d, '[]']
      - ['d[0]', IndexError]
    explanation: A starred name collects whatever is left, even nothing. Look at the command first, and only then at its second word.

  - id: first-run
    kind: quiz
    format: fill-gaps
    title: The very first run
    body: Nothing has been paid yet, so `paid.json` doesn't exist.
    code: |
      import json
      try:
          with open("paid.json") as file:
              paid = json.load(file)
      except ____:
          paid = ____
      print(len(paid), "paid")
    answer: [FileNotFoundError, '[]']
    distractors: [ValueError, None]
    expectedOutput: 0 paid
    explanation: A missing file of your own is normal, so start with empty data of the same type as you would have loaded.

  - id: invoice-chaser
    kind: exercise
    title: Write the invoice chaser
    body: |
      Load `invoices.csv`, then read commands until `quit`. Always show invoices
      in the file's order, and amounts with two decimal places. `list` prints:

      ```output
      A1 Oak Cafe 450.00
      A2 Mr Shah 80.50
      Owed: 530.50
      ```

      `late 2026-03-11` prints:

      ```output
      A1 Oak Cafe 10 days
      ```
    inputFiles:
      invoices.csv: |
        id,client,amount,due
        A1,Oak Cafe,450,2026-03-01
        A2,Mr Shah,80.5,2026-04-15
    snippetTitle: Invoice chaser
    requirements:
      list: '`list` shows the unpaid invoices and their total. `quit` prints nothing, and an unknown command prints `Unknown command`.'
      messy: Copes with a byte order mark. Leaves out a row with a bad amount or date, printing `Skipped` and its id while loading.
      late: '`late DATE` shows the unpaid invoices that were due before that date. An invalid date prints `Bad date`.'
      pay: '`pay A1` marks it as paid and prints `Paid A1`. If no unpaid invoice has that id, it prints `Not found`.'
      remember: Saves the paid ids as a list in `paid.json`, and loads that at the start if it exists.
    starterCode: ''
    solution: |
      import csv
      import json
      from datetime import date
      from pathlib import Path

      PAID = Path("paid.json")

      def load_unpaid(filename, paid_ids):
          unpaid = {}
          with open(filename, encoding="utf-8-sig") as file:
              for row in csv.DictReader(file):
                  key = row["id"]
                  try:
                      amount = float(row["amount"])
                      due = date.fromisoformat(row["due"])
                  except ValueError:
                      print("Skipped", key)
                      continue
                  if key not in paid_ids:
                      unpaid[key] = (row["client"], amount, due)
          return unpaid

      def show_unpaid(unpaid):
          total = 0
          for key, (client, amount, _) in unpaid.items():
              print(f"{key} {client} {amount:.2f}")
              total += amount
          print(f"Owed: {total:.2f}")

      def show_late(unpaid, text):
          try:
              today = date.fromisoformat(text)
          except ValueError:
              print("Bad date")
              return
          for key, (client, _, due) in unpaid.items():
              if due < today:
                  print(key, client, (today - due).days, "days")

      def main():
          paid_ids = []
          if PAID.exists():
              paid_ids = json.loads(PAID.read_text())
          unpaid = load_unpaid("invoices.csv", paid_ids)

          while True:
              command, *rest = input("> ").split(" ")
              argument = "".join(rest)
              if command == "quit":
                  break
              elif command == "list":
                  show_unpaid(unpaid)
              elif command == "late":
                  show_late(unpaid, argument)
              elif command == "pay" and argument in unpaid:
                  del unpaid[argument]
                  paid_ids.append(argument)
                  PAID.write_text(json.dumps(paid_ids))
                  print("Paid", argument)
              elif command == "pay":
                  print("Not found")
              else:
                  print("Unknown command")

      if __name__ == "__main__":
          main()
    otherSolutions:
      - |
        import csv, json, os
        from datetime import datetime
        def parse_date(text):
            return datetime.strptime(text, "%Y-%m-%d").date()
        _, *rows = csv.reader(open("invoices.csv"))
        paid = set(json.load(open("paid.json")) if os.path.exists("paid.json") else [])
        invoices = []
        for key, client, amount, due in rows:
            try:
                invoices.append((key, client, float(amount), parse_date(due)))
            except ValueError:
                print("Skipped", key)
        for line in iter(input, "quit"):
            command, _, argument = line.partition(" ")
            unpaid = [row for row in invoices if row[0] not in paid]
            if command == "list":
                for key, client, amount, due in unpaid:
                    print(f"{key} {client} {amount:.2f}")
                print(f"Owed: {sum(row[2] for row in unpaid):.2f}")
            elif command == "late":
                try:
                    today = parse_date(argument)
                except ValueError:
                    print("Bad date")
                    continue
                for key, client, amount, due in unpaid:
                    if (today - due).days > 0:
                        print(f"{key} {client} {(today - due).days} days")
            elif command != "pay":
                print("Unknown command")
            elif any(row[0] == argument for row in unpaid):
                paid.add(argument)
                print("Paid", argument)
            else:
                print("Not found")
        with open("paid.json", "w") as file:
            json.dump(list(paid), file, indent=2)
    incorrectSolutions:
      - |
        import csv
        rows = list(csv.DictReader(open("invoices.csv")))
        while input() != "quit":
            for row in rows:
                print(row["id"], row["client"], f"{float(row['amount']):.2f}")
            print(f"Owed: {sum(float(row['amount']) for row in rows):.2f}")
    tests:
      - requirementId: list
        stdin: "list\nshred A1\nquit"
        expectedStdout: "A1 Oak Cafe 450.00\nA2 Mr Shah 80.50\nOwed: 530.50\nUnknown command"
      - requirementId: list
        inputFiles: { invoices.csv: "id,client,amount,due\n" }
        stdin: "list\nquit"
        expectedStdout: 'Owed: 0.00'
        hidden: true
      - requirementId: messy
        inputFiles:
          invoices.csv: "\uFEFFid,client,amount,due\nB9,\"Lee, Jo\",60,2026-01-05\nB2,Gym,tbc,2026-01-09\nB3,Vet,95,March\nB4,Inn,15,2026-02-01\n"
        stdin: "list\nquit"
        expectedStdout: "Skipped B2\nSkipped B3\nB9 Lee, Jo 60.00\nB4 Inn 15.00\nOwed: 75.00"
      - requirementId: late
        stdin: "late 2026-03-11\nlate 2026-03-01\nlate soon\nquit"
        expectedStdout: "A1 Oak Cafe 10 days\nBad date"
      - requirementId: late
        stdin: "late 2026-02-30\nlate 2026-04-17\nquit"
        expectedStdout: "Bad date\nA1 Oak Cafe 47 days\nA2 Mr Shah 2 days"
        hidden: true
      - requirementId: pay
        stdin: "pay A1\npay Z9\nlist\nquit"
        expectedStdout: "Paid A1\nNot found\nA2 Mr Shah 80.50\nOwed: 80.50"
      - requirementId: pay
        stdin: "pay A1\npay A1\nlate 2026-04-20\nquit"
        expectedStdout: "Paid A1\nNot found\nA2 Mr Shah 5 days"
        hidden: true
      - requirementId: remember
        inputFiles: { paid.json: '["A2"]' }
        stdin: "list\nquit"
        expectedStdout: "A1 Oak Cafe 450.00\nOwed: 450.00"
      - requirementId: remember
        inputFiles: { paid.json: '["A2"]' }
        stdin: "pay A1\npay Z9\nquit"
        testCode: |
          import json
          with open("paid.json") as file:
              print(sorted(json.load(file)))
        expectedStdout: "['A1', 'A2']"
    hints:
      - 'Plan one function for each job: load the invoices, show them, and show the late ones. Start with loading, `list` and the command loop.'
      - Keep the unpaid rows in a dictionary by id. While loading, convert with `float()` and `date.fromisoformat()` inside one `try`.
      - Split each command with `input().split()`. To pay, delete the id from the dictionary, append it to your list, and write `json.dumps(paid_ids)` to `paid.json`.

cards:
  - id: convert-early
    stepId: convert-on-the-way-in
    front: When should a program turn a file's text into numbers and dates?
    back: As it loads them. Bad values are caught in one place, and the rest of the code can trust the data.
  - id: two-file-questions
    stepId: plan-the-data
    front: Which two questions should you ask about every file that your program reads?
    back: What if it's missing, and what if it's messy?
