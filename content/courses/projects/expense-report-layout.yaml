id: expense-report-layout
title: Laying out the expense report
xp: 20
steps:
  - id: mock-up
    kind: text
    title: Draw it before you code it
    body: |
      Type out what you want to see, by hand. That is a **mock-up**:

      ```output
      BY CATEGORY
      ----------------------
      office        1,250.00
      travel          216.30
      ```

      Now you can measure it: 12 characters for the label and 10 for the
      amount. You can see its parts, too. A report is made of sections,
      and a section is made of rows. Build the smallest part first.

  - id: format-spec
    kind: quiz
    format: match-pairs
    title: Match each format
    code: |
      n = 1250
    pairs:
      - ['f"{n:,}"', '"1,250"']
      - ['f"{n:.2f}"', '"1250.00"']
      - ['f"{n:,.2f}"', '"1,250.00"']
      - ['f"{n:.2f,}"', ValueError]
    explanation: The comma separates thousands, and `.2f` fixes the decimal places. Together, the comma has to come first.

  - id: format-row
    kind: exercise
    title: One tidy row
    basedOn: expense-report-totals/find-excess
    body: |
      Write `format_row(label, amount)`. It **returns** the label on the
      left of 12 characters, directly followed by the amount on the right
      of 10, with commas and two decimal places. Cut a longer label to its
      first 12 characters.

      For `"office"` and `1250`:

      ```output
      office        1,250.00
      ```
    starterCode: |
      # Define format_row here.
    solution: |
      def format_row(label, amount):
          label = label[:12]
          return f"{label:<12}{amount:>10,.2f}"
    incorrectSolutions:
      - |
        def format_row(label, amount):
            return f"{label:<12}{amount:>10,.2f}"
    tests:
      - { testCode: 'print(format_row("office", 1250))', expectedStdout: 'office        1,250.00' }
      - testCode: print(format_row("subscriptions", 9))
        expectedStdout: subscription      9.00
      - testCode: print(format_row("tea", Decimal("0.5")))
        expectedStdout: tea               0.50
        hidden: true
    hints:
      - A width pads short text but never trims long text, so slice the label first.
      - Use one f-string with two fields and no space between them.
      - 'Return `f"{label[:12]:<12}{amount:...}"`.'

  - id: lines-first
    kind: code
    title: Collect lines, print later
    body: |
      A function that prints can only ever print. One that **returns its
      lines** leaves the choice to its caller, who can show them, save
      them or test them.

      `+=` adds one list's lines to another, and a single `join` at the
      end makes the text.
    code: |
      def format_note(name):
          return [f"Dear {name},", "Paid!"]

      lines = format_note("Ana")
      lines += format_note("Raj")
      text = "\n".join(lines)
      print(text)
    expectedOutput: |
      Dear Ana,
      Paid!
      Dear Raj,
      Paid!

  - id: format-section
    kind: exercise
    title: A section with a heading
    basedOn: format-row
    body: |
      Return a **list** of lines: the title in capitals, 22 dashes, a row
      for each `(label, amount)` pair, then `""` to leave a gap. With no
      pairs, return `[]`, so that the section vanishes.

      For `"Over budget"` and `[("food", 15)]`, the lines are:

      ```output
      OVER BUDGET
      ----------------------
      food             15.00
      ```
    starterCode: |
      def format_section(title, pairs):
          """Return a list of lines."""
          # Add a heading, rows and a gap.
    solution: |
      def format_section(title, pairs):
          """Return a list of lines."""
          if not pairs:
              return []
          lines = [title.upper(), "-" * 22]
          for label, amount in pairs:
              row = format_row(label, amount)
              lines.append(row)
          return lines + [""]
    incorrectSolutions:
      - |
        def format_section(title, pairs):
            rows = [format_row(*pair) for pair in pairs]
            return [title.upper(), "-" * 22] + rows + [""]
    tests:
      - testCode: |
          lines = format_section(
              "Over budget", [("food", 15)]
          )
          for line in lines:
              print(repr(line))
        expectedStdout: |
          'OVER BUDGET'
          '----------------------'
          'food             15.00'
          ''
      - { testCode: 'print(format_section("Empty", []))', expectedStdout: '[]' }
      - testCode: |
          lines = format_section("May", [("tea", 2), ("bus", 3)])
          print(len(lines), lines[0], lines[3])
        expectedStdout: 5 MAY bus               3.00
        hidden: true
    hints:
      - Deal with the empty case in a guard clause, then build the list from the top down.
      - 'Start with `lines = [title.upper(), "-" * 22]`.'
      - Append `format_row(label, amount)` for each pair, append `""` after the loop, and return the list.

  - id: append-a-list
    kind: quiz
    title: What does this print?
    code: |
      lines = ["EXPENSES"]
      section = ["tea", "bus", "ink"]
      lines.append(section)
      print(len(lines))
    isOutputPrediction: true
    choices: ['2', '3', '4', TypeError]
    correctIndex: 0
    explanation: '`append()` adds the whole list as one item, and `join` would choke on it later. Use `+=` or `extend()`.'
    choiceExplanations:
      - ''
      - That is the length of `section`, not of `lines`.
      - That is what `+=` would give. How many items does one `append()` add?
      - A list can hold anything, including another list.

  - id: whole-report
    kind: exercise
    title: Run the pipeline
    basedOn: format-section
    snippetTitle: Expense report
    body: |
      `build_report` summarises and lays out. Write the `main` that drives
      it:

      1. Load `expenses.csv`.
      2. Build the report and print it.
      3. Save the same text as `report.txt`.
      4. Print a warning for each skipped line, such as:

      ```output
      Check line 5
      ```

      > Here, each run starts afresh. In the Playground, tap **+** to import your own expenses, and **Keep** to hold on to `report.txt`.
    inputFiles:
      expenses.csv: |
        date,category,amount
        2026-03-02,Travel,84.50
        2026-03-09,Food,12.40
        2026-03-17,office,"1,250.00"
        2026-03-20,food,ask Sam
        2026-04-03,travel ,131.80
        2026-04-14,food,27.95
    starterCode: |
      BUDGETS = {"food": 50, "travel": 200}

      def build_report(expenses):
          """Return the report as text."""
          totals = sum_groups(expenses, get_category)
          months = sum_groups(expenses, get_month)
          excess = find_excess(totals, BUDGETS)
          sections = {
              "By category": rank_totals(totals),
              "By month": sorted(months.items()),
              "Over budget": rank_totals(excess),
          }
          lines = []
          for title, pairs in sections.items():
              lines += format_section(title, pairs)
          total = sum(totals.values())
          lines.append(format_row("TOTAL", total))
          return "\n".join(lines)

      def main():
          """Report on expenses.csv."""
          # Load, print, save and warn.

      main()
    solution: |
      BUDGETS = {"food": 50, "travel": 200}

      def build_report(expenses):
          """Return the report as text."""
          totals = sum_groups(expenses, get_category)
          months = sum_groups(expenses, get_month)
          excess = find_excess(totals, BUDGETS)
          sections = {
              "By category": rank_totals(totals),
              "By month": sorted(months.items()),
              "Over budget": rank_totals(excess),
          }
          lines = []
          for title, pairs in sections.items():
              lines += format_section(title, pairs)
          total = sum(totals.values())
          lines.append(format_row("TOTAL", total))
          return "\n".join(lines)

      def main():
          """Report on expenses.csv."""
          path = "expenses.csv"
          expenses, skipped = load_expenses(path)
          report = build_report(expenses)
          print(report)
          Path("report.txt").write_text(report)
          for number in skipped:
              print("Check line", number)

      main()
    incorrectSolutions:
      - |
        expenses = load_expenses("expenses.csv")
        print(sum_groups(expenses, get_category))
    tests:
      - expectedStdout: |
          BY CATEGORY
          ----------------------
          office        1,250.00
          travel          216.30
          food             40.35

          BY MONTH
          ----------------------
          2026-03       1,346.90
          2026-04         159.75

          OVER BUDGET
          ----------------------
          travel           16.30

          TOTAL         1,506.65
          Check line 5
      - testCode: |
          text = Path("report.txt").read_text()
          print("1,506.65" in text)
        expectedStdout: 'True'
      - inputFiles:
          expenses.csv: |
            date,category,amount
            Monday,food,4.00
            2026-05-01,food,
        expectedStdout: |
          TOTAL             0.00
          Check line 2
          Check line 3
        hidden: true
    hints:
      - '`load_expenses` returns two things. Only the first goes to `build_report`.'
      - 'Unpack them with `expenses, skipped = load_expenses("expenses.csv")`, and keep the report in a variable.'
      - 'Save it with `Path("report.txt").write_text(report)`, then loop over `skipped`.'

cards:
  - id: return-lines
    stepId: lines-first
    front: Why is a function that returns a report's text more useful than one that prints it?
    back: The caller can print the text, save it or test it.
  - id: width-never-trims
    stepId: format-row
    front: What does `f"{label:<12}"` do with a label of 20 characters?
    back: It shows all 20, because a width only pads. Slice first, with `label[:12]`, to keep a column straight.
