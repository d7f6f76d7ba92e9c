id: expense-report-totals
title: Grouping and ranking expenses
xp: 20
steps:
  - id: questions
    kind: text
    title: Start from the questions
    body: |
      Before you calculate anything, ask the report's reader what they
      want to know. Yours has three questions:

      - What did we spend in each **category**?
      - What did we spend in each **month**?
      - Where are we **over budget**?

      The first two differ by a single word. When two jobs are that alike,
      write one function and make the difference a parameter.

  - id: key-function
    kind: code
    title: Pass in the difference
    body: |
      `sorted()` lets you pass a key function that says what to sort by.
      Your own functions can offer the same. This one counts by whatever
      `get_key` returns, so it answers two different questions.
    code: |
      def count_groups(names, get_key):
          counts = {}
          for name in names:
              key = get_key(name)
              counts.setdefault(key, 0)
              counts[key] += 1
          return counts

      def get_initial(name):
          return name[0]

      team = ["Ana", "Abel", "Raj"]
      print(count_groups(team, len))
      print(count_groups(team, get_initial))
    expectedOutput: |
      {3: 2, 4: 1}
      {'A': 2, 'R': 1}

  - id: get-month
    kind: exercise
    title: Fix the month key
    basedOn: expense-report-loading/load-expenses
    body: |
      Here are your two key functions. `get_month` would pass a year of
      testing and then go wrong: it puts this March and next March in the
      same group.

      Make it return the year and a two-digit month as text, such as
      `"2026-03"`. Keys in that form also sort into date order.
    starterCode: |
      def get_category(expense):
          return expense.category

      def get_month(expense):
          day = expense.day
          # Fix the line below.
          return day.month
    solution: |
      def get_category(expense):
          return expense.category

      def get_month(expense):
          day = expense.day
          return f"{day.year}-{day.month:02}"
    incorrectSolutions:
      - |
        def get_month(expense):
            return f"{expense.day.year}-{expense.day.month}"
    tests:
      - testCode: |
          day = date(2026, 3, 9)
          lunch = Expense(day, "food", 8)
          print(get_month(lunch))
        expectedStdout: '2026-03'
      - testCode: |
          day = date(2027, 3, 1)
          taxi = Expense(day, "travel", 20)
          print(get_month(taxi))
        expectedStdout: '2027-03'
      - testCode: print(get_month(Expense(date(2025, 11, 5), "post", 2)))
        expectedStdout: '2025-11'
        hidden: true
    hints:
      - The key needs `day.year` as well as `day.month`.
      - In an f-string, `:02` pads a number to two digits with a zero.
      - 'Return `f"{day.year}-{...:02}"`.'

  - id: pass-the-function
    kind: quiz
    title: Pick the missing piece
    body: '`sum_groups(expenses, get_key)` calls `get_key` on each expense to find its group. The function `get_month` returns one expense''s month. How do you ask for monthly totals?'
    code: |
      totals = sum_groups(expenses, ____)
    choices: ['`get_month()`', '`get_month`', '`"get_month"`', '`get_month(expenses)`']
    correctIndex: 1
    explanation: Without brackets you pass the function itself, and `sum_groups` calls it for each expense.
    choiceExplanations:
      - Brackets call the function straight away, and with no expense to look at.
      - ''
      - That is a string, and a string can't be called.
      - That calls it once, with a whole list instead of one expense.

  - id: sum-groups
    kind: exercise
    title: Total each group
    basedOn: get-month
    body: |
      Return a dictionary that maps each key from `get_key` to the total
      `amount` of its expenses.

      In the sample file, grouping by `get_category` gives `18.60` for
      `"food"` and `84.50` for `"travel"`.
    inputFiles:
      expenses.csv: |
        date,category,amount
        2026-03-02,Travel,84.50
        2026-03-09,Food,12.40
        2026-04-01,food,6.20
    starterCode: |
      def sum_groups(expenses, get_key):
          """Total the amounts by key."""
          # Build a dictionary of totals.
    solution: |
      def sum_groups(expenses, get_key):
          """Total the amounts by key."""
          totals = {}
          for expense in expenses:
              key = get_key(expense)
              totals.setdefault(key, 0)
              totals[key] += expense.amount
          return totals
    incorrectSolutions:
      - |
        def sum_groups(expenses, get_key):
            return {
                get_key(expense): expense.amount
                for expense in expenses
            }
    tests:
      - testCode: |
          rows, _ = load_expenses("expenses.csv")
          totals = sum_groups(rows, get_category)
          print(totals["food"], totals["travel"])
        expectedStdout: 18.60 84.50
      - testCode: |
          rows, _ = load_expenses("expenses.csv")
          totals = sum_groups(rows, get_month)
          print(totals["2026-03"])
        expectedStdout: '96.90'
      - { testCode: 'print(len(sum_groups([], get_month)))', expectedStdout: '0', hidden: true }
    hints:
      - It is the counting pattern, except that you add an amount instead of 1.
      - For each expense, `get_key(expense)` says which total it belongs to. A new total starts at 0.
      - 'In the loop, `totals[key] = totals.get(key, 0) + expense.amount`.'

  - id: two-part-sort
    kind: code
    title: Biggest first, then A to Z
    body: |
      Readers want the big numbers at the top, with ties in alphabetical
      order. `reverse=True` would turn the names backwards as well.

      Instead, sort by a tuple and **negate** the number. Python compares
      the first items, and looks at the second only to settle a tie.

      ```diagram
      kind: table
      value: '[(pair[0], pair[1], get_rank(pair)) for pair in ranked]'
      columns: [name, votes, sort key]
      highlightColumns: [2]
      ```
    code: |
      def get_rank(pair):
          name, votes = pair
          return (-votes, name)

      poll = {"tea": 4, "cola": 4, "milk": 9}
      ranked = sorted(
          poll.items(), key=get_rank
      )
      for name, votes in ranked:
          print(name, votes)
    expectedOutput: |
      milk 9
      cola 4
      tea 4

  - id: rank-totals
    kind: exercise
    title: Rank the totals
    basedOn: sum-groups
    body: |
      Return a list of `(name, total)` pairs, largest total first, with
      ties in alphabetical order.

      `rank_totals({"food": 5, "taxi": 9})` returns:

      ```output
      [('taxi', 9), ('food', 5)]
      ```
    starterCode: |
      def rank_totals(totals):
          """Sort pairs, largest first."""
          # Sort with a two-part key.
    solution: |
      def rank_totals(totals):
          """Sort pairs, largest first."""
          return sorted(
              totals.items(),
              key=lambda pair: (-pair[1], pair[0]),
          )
    incorrectSolutions:
      - |
        def rank_totals(totals):
            pairs = totals.items()
            return sorted(pairs, key=lambda pair: -pair[1])
    tests:
      - testCode: |
          totals = {"food": 5, "taxi": 9}
          print(rank_totals(totals))
        expectedStdout: "[('taxi', 9), ('food', 5)]"
      - testCode: |
          totals = {"post": 7, "ink": 7}
          print(rank_totals(totals))
        expectedStdout: "[('ink', 7), ('post', 7)]"
      - testCode: |
          print(rank_totals({"tea": 2, "rent": 90, "bus": 2}))
        expectedStdout: "[('rent', 90), ('bus', 2), ('tea', 2)]"
        hidden: true
    hints:
      - '`totals.items()` gives the pairs. In each, index 0 is the name and index 1 is the total.'
      - The key is a tuple of the negated total and then the name. A `lambda` is enough.
      - '`sorted(totals.items(), key=lambda pair: (-pair[1], ...))`'

  - id: find-excess
    kind: exercise
    title: Who broke the budget?
    basedOn: rank-totals
    body: |
      Return a dictionary of the categories that are **over** budget, and
      by how much. Exactly on budget is fine. So is a category with no
      budget, or a budget with no spending.

      With `{"food": 65}` spent against `{"food": 50}`, it returns
      `{'food': 15}`.
    starterCode: |
      def find_excess(totals, budgets):
          """Return overspent amounts."""
          excess = {}
          # Compare each budget's total.
          return excess
    solution: |
      def find_excess(totals, budgets):
          """Return overspent amounts."""
          excess = {}
          for name, limit in budgets.items():
              spent = totals.get(name, 0)
              if spent > limit:
                  excess[name] = spent - limit
          return excess
    incorrectSolutions:
      - |
        def find_excess(totals, budgets):
            return {
                name: totals[name] - budgets[name]
                for name in totals if totals[name] > budgets[name]
            }
      - |
        def find_excess(totals, budgets):
            """Return overspent amounts."""
            excess = {}
            for name, limit in budgets.items():
                spent = totals.get(name, 1)
                if spent > limit:
                    excess[name] = spent - limit
            return excess
    tests:
      - testCode: |
          totals = {"food": 65, "ink": 20}
          budgets = {"food": 50, "ink": 20}
          print(find_excess(totals, budgets))
        expectedStdout: "{'food': 15}"
      - testCode: |
          totals = {"gifts": 30}
          budgets = {"travel": 200}
          print(find_excess(totals, budgets))
        expectedStdout: '{}'
      - testCode: |
          totals = {"post": 3, "taxi": 8}
          print(find_excess(totals, {"post": 9, "taxi": 0}))
        expectedStdout: "{'taxi': 8}"
        hidden: true
      - { testCode: 'print(find_excess({}, {"taxi": 0}))', expectedStdout: '{}', hidden: true }
    hints:
      - Only a category with a budget can be over it, so loop over the budgets.
      - '`totals.get(name, 0)` copes with a category in which nothing was spent.'
      - 'If `spent > limit`, store `excess[name] = spent - limit`.'

cards:
  - id: difference-as-parameter
    stepId: key-function
    front: Two functions are identical, except that one groups by month and one by category. How can you merge them?
    back: Write one that takes a key function as a parameter and calls it on each item.
  - id: negate-to-sort
    stepId: two-part-sort
    front: Which sort key puts the highest `score` first and settles ties by `name`, A to Z?
    back: The tuple `(-score, name)`.
