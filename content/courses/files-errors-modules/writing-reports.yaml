id: writing-reports
title: Writing reports
xp: 10
introducedConcepts: [module:textwrap]
steps:
  - id: measure-first
    kind: code
    title: Columns that fit the data
    body: |
      Your colleagues never see your code, only its report. A column that's 10
      wide looks fine until Wolverhampton joins the list.

      So measure first. A format spec can take its width from a variable, in a
      second pair of curly brackets.

      > Put what matters most at the top. Here, that's the best-selling branch.
    code: |
      sales = {"Ely": 940, "Wolverhampton": 12500}
      width = max(len(town) for town in sales)

      for town in sorted(
          sales, key=sales.get, reverse=True
      ):
          amount = sales[town]
          print(f"{town:<{width}} {amount:>7,}")
    expectedOutput: |
      Wolverhampton  12,500
      Ely               940

  - id: width-from-a-variable
    kind: quiz
    format: fill-gaps
    title: Line up the bars
    code: |
      names = ["Zoe", "Amara"]
      size = max(len(n) for n in ____)
      for name in names:
          print(f"{name:<____}|")
    answer: [names, '{size}']
    distractors: [size, name]
    expectedOutput: |
      Zoe  |
      Amara|
    explanation: Without its own curly brackets, `size` would be read as part of the spec, and not as a variable.

  - id: wrap-prose
    kind: code
    title: Keep long text in bounds
    body: |
      Comments and notes can be any length. The `textwrap` module fits them to
      a width without cutting a word in half.

      `fill()` breaks the text into lines. `shorten()` keeps it to one line,
      and marks that something was left out.
    code: |
      import textwrap

      note = "Ely was shut for a week by floods"
      print(textwrap.fill(note, 20))
      print(textwrap.shorten(note, 20))
    expectedOutput: |
      Ely was shut for a
      week by floods
      Ely was shut [...]

  - id: for-a-spreadsheet
    kind: code
    title: A report for a spreadsheet
    body: |
      If your reader will sort or chart the figures, send CSV, and leave the
      numbers plain.

      `csv.DictWriter()` takes the column names, in order. `writeheader()`
      writes those, and then each dictionary becomes a row.

      > Writing with `utf-8-sig` adds the byte order mark. Without it, Excel may show `Zoë` as `ZoÃ«`.
    code: |
      import csv

      columns = ["name", "sold"]
      with open(
          "team.csv", "w", newline="",
          encoding="utf-8-sig",
      ) as file:
          writer = csv.DictWriter(file, columns)
          writer.writeheader()
          writer.writerow({"sold": 8, "name": "Zoë"})

      with open(
          "team.csv", encoding="utf-8-sig"
      ) as file:
          print(file.read())
    expectedOutput: |
      name,sold
      Zoë,8

  - id: export-low-stock
    kind: exercise
    title: Export the reorder list
    body: |
      `export_low(products)` takes dictionaries such as
      `{"left": 2, "item": "Ink"}`. Finish it, so that it writes the header,
      then each product with fewer than 5 left, in the order given:

      ```output
      item,left
      Ink,2
      ```
    starterCode: |
      import csv

      def export_low(products):
          columns = ["item", "left"]
          with open(
              "low.csv", "w", newline="",
              encoding="utf-8-sig",
          ) as file:
              # Write the header and the rows
              pass
    solution: |
      import csv

      def export_low(products):
          columns = ["item", "left"]
          with open(
              "low.csv", "w", newline="",
              encoding="utf-8-sig",
          ) as file:
              writer = csv.DictWriter(file, columns)
              writer.writeheader()
              for product in products:
                  if product["left"] < 5:
                      writer.writerow(product)
    otherSolutions:
      - |
        import csv
        def export_low(products):
            with open("low.csv", "w", newline="") as file:
                writer = csv.writer(file)
                writer.writerow(["item", "left"])
                writer.writerows(
                    [row["item"], row["left"]]
                    for row in products if row["left"] <= 4
                )
    incorrectSolutions:
      - |
        import csv
        def export_low(products):
            with open("low.csv", "w", newline="") as file:
                writer = csv.DictWriter(file, ["item", "left"])
                for product in products:
                    if product["left"] < 5:
                        writer.writerow(product)
    tests:
      - testCode: |
          export_low([{"left": 2, "item": "Ink"},
                      {"left": 5, "item": "Tape"}])
          with open("low.csv", encoding="utf-8-sig") as file:
              print(file.read())
        expectedStdout: "item,left\nInk,2"
      - testCode: |
          export_low([{"item": "Pen, red", "left": 4},
                      {"item": "Glue", "left": 0}])
          with open("low.csv", encoding="utf-8-sig") as file:
              print(file.read())
        expectedStdout: "item,left\n\"Pen, red\",4\nGlue,0"
      - testCode: |
          export_low([])
          with open("low.csv", encoding="utf-8-sig") as file:
              print(file.read())
        expectedStdout: item,left
        hidden: true
    hints:
      - Make a writer and write the header once. Then loop over the products.
      - Start with `writer = csv.DictWriter(file, columns)` and `writer.writeheader()`.
      - 'Under `if product["left"] < 5:`, call `writer.writerow(product)`.'

  - id: collect-then-join
    kind: quiz
    format: order-lines
    title: Build it line by line
    body: Collect a report's lines in a list and join them last. The one string can then be printed, saved or emailed.
    leadingCode: |
      towns = ["Ely"]
    code: |
      lines = ["BRANCHES"]
      lines.extend(towns)
      lines.append(f"{len(towns)} in all")
      report = "\n".join(lines)
    trailingCode: |
      print(report)
    expectedOutput: |
      BRANCHES
      Ely
      1 in all
    explanation: Title, details, total. A line that is added after the `join()` never reaches the report.

  - id: hours-report
    kind: exercise
    title: Where did the week go?
    body: |
      `build_report(entries)` takes `(client, hours)` pairs, in which a client
      can repeat. **Return** one string with a line for each client's total,
      largest first, and ties in alphabetical order.

      ```output
      Riverside  12
      Oak         3
      -------------
      Total      15
      ```

      The first column is as wide as its longest label, counting `Total`. The
      whole hours take the next 4 characters. The dashes span both, and the
      last two lines appear even with no entries.
    starterCode: |
      def build_report(entries):
          # Add up, measure, then lay out
          pass
    solution: |
      from collections import Counter

      def build_report(entries):
          totals = Counter()
          width = len("Total")
          for client, hours in entries:
              totals[client] += hours
              width = max(width, len(client))

          clients = sorted(totals)
          clients.sort(key=totals.get, reverse=True)
          lines = []
          for client in clients:
              hours = totals[client]
              lines.append(f"{client:<{width}}{hours:>4}")
          total = sum(totals.values())
          lines.append("-" * (width + 4))
          lines.append(f"{'Total':<{width}}{total:>4}")
          return "\n".join(lines)
    otherSolutions:
      - |
        def build_report(entries):
            totals = {}
            for client, hours in entries:
                totals[client] = totals.get(client, 0) + hours
            rows = sorted(totals.items(), key=lambda r: (-r[1], r))
            rows.append(("Total", sum(totals.values())))
            width = max(len(label) for label, _ in rows)
            lines = [f"{a.ljust(width)}{b:4}\n" for a, b in rows]
            lines.insert(-1, "-" * width + "----\n")
            return "".join(lines)
    incorrectSolutions:
      - |
        def build_report(entries):
            totals = {}
            for client, hours in entries:
                totals[client] = totals.get(client, 0) + hours
            clients = sorted(totals, key=totals.get, reverse=True)
            lines = [f"{name:<9}{totals[name]:>4}" for name in clients]
            lines += ["-" * 13, f"Total{sum(totals.values()):>8}"]
            return "\n".join(lines)
    tests:
      - testCode: |
          print(build_report([
              ("Oak", 3), ("Riverside", 7), ("Riverside", 5),
          ]))
        expectedStdout: "Riverside  12\nOak         3\n-------------\nTotal      15"
      - testCode: |
          print(build_report([
              ("Yew", 4), ("Ash", 4), ("Elm", 100),
          ]))
        expectedStdout: "Elm   100\nAsh     4\nYew     4\n---------\nTotal 108"
      - { testCode: 'print(build_report([]))', expectedStdout: "---------\nTotal   0", hidden: true }
    hints:
      - 'Work in three stages: total the hours in a dictionary, find the width, then collect the lines and join them.'
      - Sort the names alphabetically, then sort again with `key=totals.get, reverse=True`. Ties keep their order from the first sort.
      - A row is `f"{client:<{width}}{hours:>4}"`, and the dashes are `"-" * (width + 4)`.

cards:
  - id: variable-width
    stepId: measure-first
    front: In an f-string, how do you pad `name` to the number of characters in the variable `width`?
    back: '`f"{name:<{width}}"`'
  - id: wrap-text
    stepId: wrap-prose
    front: How do you break a long `note` into lines of at most 30 characters?
    back: '`textwrap.fill(note, 30)`'
  - id: dict-writer-header
    stepId: for-a-spreadsheet
    front: Your `csv.DictWriter` wrote the rows but no column names. What is missing?
    back: A call to `writer.writeheader()` before the rows.
