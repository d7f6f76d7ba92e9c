id: files-errors-modules-checkpoint
title: 'Checkpoint: a food bank report'
xp: 20
steps:
  - id: the-brief
    kind: text
    title: A real, messy file
    body: |
      Volunteers at a food bank type each donation into a spreadsheet. They're busy, so
      the export looks like this:

      ```output
      food,kg
      rice,12
      beans,a bag
      rice,3
      pasta,-4
      ```

      Desmond, who runs the place, wants a total for each food, saved as JSON for the
      website. One bad row mustn't sink the whole report.

      You'll build it in three parts: check a value, read the file, and save the result.

  - id: parse-weight
    kind: exercise
    title: Check one weight
    body: |
      Write `parse_kg(text)`. It returns the weight as an int, so `parse_kg("12")` is
      `12`.

      It must raise a `ValueError` if the text isn't a whole number, or if the number is
      less than 1. The message is up to you.
    starterCode: ''
    solution: |
      def parse_kg(text):
          kg = int(text)
          if kg < 1:
              raise ValueError("kg is below 1")
          return kg
    incorrectSolutions:
      - |
        def parse_kg(text):
            if int(text) < 0:
                raise ValueError("kg is negative")
            return int(text)
    tests:
      - { testCode: 'print(parse_kg("12") + parse_kg("1"))', expectedStdout: '13' }
      - testCode: |
          for text in ["a bag", "-4"]:
              try:
                  print(parse_kg(text))
              except ValueError:
                  print("Refused", text)
        expectedStdout: "Refused a bag\nRefused -4"
      - testCode: |
          for text in ["0", "2.5"]:
              try:
                  print(parse_kg(text))
              except ValueError:
                  print("Refused", text)
        expectedStdout: "Refused 0\nRefused 2.5"
        hidden: true
    hints:
      - '`int()` already raises a `ValueError` for bad text. Let that one through.'
      - Convert first, then use `raise` for numbers that are too small.
      - 'Under `if kg < 1:`, write `raise ValueError(...)`. After that, return `kg`.'

  - id: where-the-try-goes
    kind: quiz
    title: Where does the try go?
    body: A loop calls `parse_kg` for each row of a file, and a bad row raises a `ValueError`. That row should be skipped, and all the later rows should still count. What do you put inside the `try`?
    choices:
      - The whole `for` loop
      - The call to `open()`
      - The `def parse_kg` statement
      - The work for one row
    correctIndex: 3
    explanation: An exception abandons the rest of its `try` block. If that block covers a single row, a single row is all that you lose.
    choiceExplanations:
      - The first bad row would jump right out of the loop.
      - The file opens without any trouble. The `ValueError` comes later.
      - Defining a function doesn't run it, so nothing is raised there.
      - ''

  - id: total-the-file
    kind: exercise
    title: Total the donations
    body: |
      Finish `load_totals(filename)`. Return a dictionary of each food's total weight, in
      the order that the foods are first counted. Skip any row that `parse_kg` refuses. A
      food with no good rows shouldn't appear at all.

      `load_totals("week.csv")` returns `{'rice': 15, 'oats': 6}`.
    inputFiles:
      week.csv: |
        food,kg
        rice,12
        beans,a bag
        rice,3
        pasta,-4
        oats,6
    starterCode: |
      import csv

      def parse_kg(text):
          kg = int(text)
          if kg < 1:
              raise ValueError("kg is below 1")
          return kg

      def load_totals(filename):
          with open(filename) as file:
              rows = list(csv.DictReader(file))
          totals = {}
          # Add each good row to totals
          return totals
    solution: |
      import csv

      def parse_kg(text):
          kg = int(text)
          if kg < 1:
              raise ValueError("kg is below 1")
          return kg

      def load_totals(filename):
          with open(filename) as file:
              rows = list(csv.DictReader(file))
          totals = {}
          for row in rows:
              try:
                  kg = parse_kg(row["kg"])
              except ValueError:
                  continue
              totals.setdefault(row["food"], 0)
              totals[row["food"]] += kg
          return totals
    incorrectSolutions:
      - |
        import csv
        def load_totals(filename):
            with open(filename) as file:
                return {
                    row["food"]: int(row["kg"])
                    for row in csv.DictReader(file)
                    if row["kg"].isdigit()
                }
    tests:
      - { testCode: 'print(dict(load_totals("week.csv")))', expectedStdout: "{'rice': 15, 'oats': 6}" }
      - inputFiles: { fair.csv: "food,kg\ntea,\n\"soup, tinned\",8\ntea,2\n" }
        testCode: print(dict(load_totals("fair.csv")))
        expectedStdout: "{'soup, tinned': 8, 'tea': 2}"
      - inputFiles: { quiet.csv: "food,kg\nflour,0\n" }
        testCode: print(dict(load_totals("quiet.csv")))
        expectedStdout: '{}'
        hidden: true
    hints:
      - Each row is a dictionary with the keys `"food"` and `"kg"`. Parse the weight before you touch `totals`.
      - 'In the loop, put `kg = parse_kg(row["kg"])` under `try:`, and `continue` under `except ValueError:`.'
      - With `food = row["food"]`, finish with `totals[food] = totals.get(food, 0) + kg`.

  - id: renamed-column
    kind: quiz
    title: It worked last week
    body: |
      A program that totals a CSV file has worked for weeks. Today it stops with this. What has most likely happened?

      ```output
      File "main.py", line 15, in load_totals
        kg = parse_kg(row["kg"])
      KeyError: 'kg'
      ```
    choices:
      - The file has been moved or deleted
      - Someone has typed `5kg` as a weight
      - Someone has renamed a column in the header
    correctIndex: 2
    explanation: The keys come from the header, which might now say `Kg` or `weight`. Because you caught only `ValueError`, he got a clear clue and not an empty report.
    choiceExplanations:
      - That would have stopped it earlier, with a `FileNotFoundError`.
      - That would be a `ValueError`, and the row would be skipped.
      - ''

  - id: load-and-change
    kind: quiz
    format: order-lines
    title: Load, change, save
    body: The website's figure is out of date. Add a late donation of 4 kg.
    leadingCode: |
      import json

      text = '{"kg": 21}'
    code: |
      data = json.loads(text)
      data["kg"] += 4
      text = json.dumps(data)
      print(text)
    expectedOutput: '{"kg": 25}'
    explanation: JSON is only text, so load it before you change it. The text stays as it was until you dump the data again.

  - id: save-the-report
    kind: exercise
    title: Publish the report
    body: |
      Write `save_report(totals)`. It saves a dictionary as JSON in `report.json`,
      replacing any older report. The key `"foods"` holds `totals` itself, and
      `"total_kg"` holds the sum of all the weights.

      For `{"rice": 15, "oats": 6}`, the file holds this, in any layout:

      ```output
      {
        "foods": {"rice": 15, "oats": 6},
        "total_kg": 21
      }
      ```
    inputFiles:
      report.json: |
        {"foods": {"tea": 1}, "total_kg": 1}
    starterCode: |
      import json
    solution: |
      import json

      def save_report(totals):
          report = {
              "foods": totals,
              "total_kg": sum(totals.values()),
          }
          with open("report.json", "w") as file:
              json.dump(report, file)
    incorrectSolutions:
      - |
        import json
        def save_report(totals):
            kg = sum(totals.values())
            with open("report.json", "w") as file:
                file.write(str({"foods": totals, "total_kg": kg}))
    tests:
      - testCode: |
          save_report({"rice": 15, "oats": 6})
          with open("report.json") as file:
              saved = json.load(file)
          print(saved["foods"]["rice"])
          print(saved["total_kg"])
        expectedStdout: "15\n21"
      - testCode: |
          save_report({"lentils": 40})
          with open("report.json") as file:
              print(json.load(file)["foods"])
        expectedStdout: "{'lentils': 40}"
      - testCode: |
          save_report({})
          with open("report.json") as file:
              print(json.load(file)["total_kg"])
        expectedStdout: '0'
        hidden: true
    hints:
      - Build the report as an ordinary dictionary with two keys. Then write it out.
      - '`sum(totals.values())` gives the overall weight.'
      - Open `report.json` in mode `"w"`, and call `json.dump(report, file)`.

  - id: share-the-code
    kind: quiz
    title: Pass it on
    body: A food bank's functions are in `donations.py`, with two lines at the bottom that make a report. Another food bank wants to import the functions without setting those lines off. Where should the lines go?
    choices:
      - 'Under `if __name__ == "donations":`'
      - At the very top, above the imports
      - 'Under `if __name__ == "__main__":`'
      - In the `finally` block of a `try`
    correctIndex: 2
    explanation: Now one file is both a script and a module.
    choiceExplanations:
      - That is true only when the file **is** being imported.
      - An import runs the whole file, top included.
      - ''
      - '`finally` makes sure that lines always run. Here they sometimes shouldn''t.'

cards:
  - id: skip-bad-rows
    stepId: where-the-try-goes
    front: To skip bad rows and carry on with the rest, does `try` go inside the loop or around it?
    back: Inside. Around the loop, the first bad row would end it.
  - id: key-error-in-csv
    stepId: renamed-column
    front: '`row["kg"]` raises a `KeyError` on a row from `csv.DictReader`. Where do you look?'
    back: At the file's header. The keys are its column names, spelt exactly as they are there.
  - id: str-is-not-json
    stepId: save-the-report
    front: Why can't you save a dictionary as JSON with `file.write(str(report))`?
    back: Python's own notation has single quotes, `True` and `None`, which aren't valid JSON. Use `json.dump()`.
