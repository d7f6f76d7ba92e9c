id: aged-debts
title: How old are the debts?
track: work
topic: Reports
difficulty: medium
lessonIds: [nested-data, datetime]
body: |
  Write `age_debts(invoices, today)`. Each invoice is
  `(customer, due, amount, paid)`. Dates look like `"2026-06-30"`, and
  money is in whole pounds.

  What is owed is `amount - paid`. Ignore an invoice if that is zero or
  less.

  Return a dictionary that gives each customer who owes something a list
  of four totals:

  - due today or later
  - 1 to 30 days late
  - 31 to 60 days late
  - over 60 days late

  On 30 June 2026, `("Oak", "2026-06-20", 100, 40)` alone gives
  `{"Oak": [0, 60, 0, 0]}`.
starterCode: |
  def age_debts(invoices, today):
solution: |
  from datetime import date

  def get_band(days_late):
      if days_late <= 0:
          return 0
      if days_late <= 30:
          return 1
      if days_late <= 60:
          return 2
      return 3

  def age_debts(invoices, today):
      now = date.fromisoformat(today)
      debts = {}
      for name, due, amount, paid in invoices:
          if paid >= amount:
              continue
          late = now - date.fromisoformat(due)
          band = get_band(late.days)
          debts.setdefault(name, [0, 0, 0, 0])
          debts[name][band] += amount - paid
      return debts
incorrectSolutions:
  - |
    from datetime import date

    def get_band(days_late):
        if days_late <= 0:
            return 0
        if days_late <= 30:
            return 1
        if days_late <= 60:
            return 2
        return 3

    def age_debts(invoices, today):
        now = date.fromisoformat(today)
        debts = {}
        for name, due, amount, paid in invoices:
            if paid == amount:
                continue
            late = now - date.fromisoformat(due)
            band = get_band(late.days)
            debts.setdefault(name, [0, 0, 0, 0])
            debts[name][band] += amount - paid
        return debts
tests:
  - testCode: |
      invoices = [
          ("Oak", "2026-06-20", 100, 40),
      ]
      debts = age_debts(
          invoices,
          "2026-06-30",
      )
      print(len(debts), "in debt")
      for name in sorted(debts):
          print(name, *map(int, debts[name]))
    expectedStdout: |
      1 in debt
      Oak 0 60 0 0
  - testCode: |
      invoices = [
          ("Elm", "2026-06-30", 5, 0),
          ("Elm", "2026-09-01", 7, 0),
          ("Elm", "2026-06-29", 9, 0),
      ]
      debts = age_debts(
          invoices,
          "2026-06-30",
      )
      print(len(debts), "in debt")
      for name in sorted(debts):
          print(name, *map(int, debts[name]))
    expectedStdout: |
      1 in debt
      Elm 12 9 0 0
  - testCode: |
      invoices = [
          ("Ash", "2026-01-05", 50, 50),
          ("Fir", "2026-01-05", 50, 60),
      ]
      debts = age_debts(
          invoices,
          "2026-06-30",
      )
      print(len(debts), "in debt")
      for name in sorted(debts):
          print(name, *map(int, debts[name]))
    expectedStdout: 0 in debt
  - testCode: |
      invoices = [
          ("Yew", "2026-05-31", 1, 0),
          ("Yew", "2026-05-30", 2, 0),
          ("Bay", "2026-05-01", 4, 0),
          ("Bay", "2026-04-30", 8, 0),
      ]
      debts = age_debts(
          invoices,
          "2026-06-30",
      )
      print(len(debts), "in debt")
      for name in sorted(debts):
          print(name, *map(int, debts[name]))
    expectedStdout: |
      2 in debt
      Bay 0 0 4 8
      Yew 0 1 2 0
    hidden: true
  - testCode: |
      debts = age_debts(
          [("Oak", "2026-12-01", 9, 2)],
          "2027-01-15",
      )
      print(*map(int, debts["Oak"]))
    expectedStdout: 0 0 7 0
    hidden: true
hints:
  - For each invoice, find how many days late it is, and turn that into a position from 0 to 3.
  - Subtract two `date.fromisoformat()` values and read `.days`. Give each new customer a list of four zeros.
  - After `debts.setdefault(name, [0, 0, 0, 0])`, add with `debts[name][band] += amount - paid`.
discussion:
  approach: A small function holds the boundaries, where they are easy to check. Settled invoices are skipped before the customer is added, so nobody appears with four zeros.
  cost: 'Each invoice is handled once, so twice the invoices take twice the time: O(n).'
  alternative: |
    `bisect_left()` finds where a value belongs in a sorted list, which
    turns the boundaries into data.

    ```python
    from bisect import bisect_left
    from collections import defaultdict
    from datetime import date

    LIMITS = [0, 30, 60]

    def age_debts(invoices, today):
        now = date.fromisoformat(today)
        debts = defaultdict(lambda: [0] * 4)
        for name, due, amount, paid in invoices:
            late = now - date.fromisoformat(due)
            band = bisect_left(LIMITS, late.days)
            if amount > paid:
                debts[name][band] += amount - paid
        return debts
    ```
