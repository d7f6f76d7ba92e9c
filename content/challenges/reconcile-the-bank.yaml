id: reconcile-the-bank
title: Reconcile the bank statement
track: work
topic: Cleaning data
difficulty: hard
lessonIds: [sorting, unpacking, datetime]
body: |
  Write `find_unmatched(books, bank)`. Both lists hold `(date, pence)`
  entries in any order, with dates such as `"2026-05-01"`.

  Go through the book entries from earliest to latest. Pair each with an
  unused bank entry that has the same amount and is at most 3 days before
  or after it. If several fit, take the closest in date, and on a tie the
  earlier one.

  Return two lists, each in any order: the book entries left over, and the
  bank entries left over.

  If the books have 900 on both 1 and 2 May, and the bank has 900 on 4
  May, only the books' 2 May entry is left.
starterCode: |
  def find_unmatched(books, bank):
solution: |
  from datetime import date

  def count_days(first, second):
      start = date.fromisoformat(first)
      end = date.fromisoformat(second)
      return abs((end - start).days)

  def find_match(entry, bank):
      day, pence = entry
      candidates = []
      for other in bank:
          gap = count_days(day, other[0])
          if other[1] == pence and gap <= 3:
              candidates.append((gap, other))
      if not candidates:
          return None
      return min(candidates)[1]

  def find_unmatched(books, bank):
      books_left = []
      bank_left = list(bank)
      for entry in sorted(books):
          other = find_match(entry, bank_left)
          if other is None:
              books_left.append(entry)
          else:
              bank_left.remove(other)
      return books_left, bank_left
incorrectSolutions:
  - |
    from datetime import date

    def count_days(first, second):
        start = date.fromisoformat(first)
        end = date.fromisoformat(second)
        return abs((end - start).days)

    def find_match(entry, bank):
        day, pence = entry
        candidates = []
        for other in bank:
            gap = count_days(day, other[0])
            if other[1] == pence and gap <= 3:
                candidates.append((gap, other))
        if not candidates:
            return None
        return min(candidates)[1]

    def find_unmatched(books, bank):
        books_left = []
        bank_left = list(bank)
        for entry in books:
            other = find_match(entry, bank_left)
            if other is None:
                books_left.append(entry)
            else:
                bank_left.remove(other)
        return books_left, bank_left
  - |
    from datetime import date

    def count_days(first, second):
        start = date.fromisoformat(first)
        end = date.fromisoformat(second)
        return abs((end - start).days)

    def find_match(entry, bank):
        day, pence = entry
        candidates = []
        for other in bank:
            gap = count_days(day, other[0])
            if other[1] == pence and gap <= 3:
                candidates.append((gap, other))
        if not candidates:
            return None
        return candidates[0][1]

    def find_unmatched(books, bank):
        books_left = []
        bank_left = list(bank)
        for entry in sorted(books):
            other = find_match(entry, bank_left)
            if other is None:
                books_left.append(entry)
            else:
                bank_left.remove(other)
        return books_left, bank_left
tests:
  - testCode: |
      books, bank = find_unmatched(
          [
              ("2026-05-02", 900),
              ("2026-05-01", 900),
          ],
          [("2026-05-04", 900)],
      )
      print(sorted(map(tuple, books)))
      print(sorted(map(tuple, bank)))
    expectedStdout: |
      [('2026-05-02', 900)]
      []
  - testCode: |
      books, bank = find_unmatched(
          [("2026-05-01", 50)],
          [
              ("2026-05-05", 50),
              ("2026-05-01", -50),
          ],
      )
      print(sorted(map(tuple, books)))
      print(sorted(map(tuple, bank)))
    expectedStdout: |
      [('2026-05-01', 50)]
      [('2026-05-01', -50), ('2026-05-05', 50)]
  - testCode: |
      books, bank = find_unmatched(
          [("2026-03-01", 70)],
          [
              ("2026-03-03", 70),
              ("2026-02-27", 70),
          ],
      )
      print(sorted(map(tuple, books)))
      print(sorted(map(tuple, bank)))
    expectedStdout: |
      []
      [('2026-03-03', 70)]
  - testCode: |
      books, bank = find_unmatched(
          [("2026-06-10", 20)],
          [
              ("2026-06-07", 20),
              ("2026-06-11", 20),
          ],
      )
      print(sorted(map(tuple, books)))
      print(sorted(map(tuple, bank)))
    expectedStdout: |
      []
      [('2026-06-07', 20)]
    hidden: true
  - testCode: |
      books, bank = find_unmatched(
          [("2027-01-02", 5)],
          [
              ("2026-12-30", 5),
              ("2026-12-30", 5),
          ],
      )
      print(sorted(map(tuple, books)))
      print(sorted(map(tuple, bank)))
    expectedStdout: |
      []
      [('2026-12-30', 5)]
    hidden: true
  - testCode: |
      books, bank = find_unmatched(
          [
              ("2026-08-09", 5),
              ("2026-08-09", 5),
          ],
          [],
      )
      print(sorted(map(tuple, books)))
      print(sorted(map(tuple, bank)))
    expectedStdout: |
      [('2026-08-09', 5), ('2026-08-09', 5)]
      []
    hidden: true
  - testCode: |
      books, bank = find_unmatched([], [])
      print(sorted(map(tuple, books)))
      print(sorted(map(tuple, bank)))
    expectedStdout: |
      []
      []
    hidden: true
hints:
  - 'Do it as you would on paper: cross each bank entry off as soon as it has been paired.'
  - Copy the bank list and `remove()` from the copy. Subtract dates to get the gap, and use `abs()`.
  - Collect `(gap, bank_entry)` for every entry that fits. `min()` then picks the closest, and the earlier on a tie.
discussion:
  approach: Removing each match stops one payment from explaining two entries. Tuples compare item by item, so `min()` applies both tie rules at once. Sets wouldn't do, because two real payments can be identical.
  cost: 'Each book entry looks through the whole statement, so doubling both lists takes four times as long: O(n²).'
  alternative: |
    Group the bank's dates by amount first. Each entry then looks only at
    payments of the right size.

    ```python
    from collections import defaultdict
    from datetime import date

    def find_unmatched(books, bank):
        parse_date = date.fromisoformat
        dates = defaultdict(list)
        for text, pence in sorted(bank):
            dates[pence].append(parse_date(text))
        books_left = []
        for text, pence in sorted(books):
            day = parse_date(text)
            best = min(
                dates[pence], default=date.max,
                key=lambda d: abs(d - day),
            )
            if abs(best - day).days <= 3:
                dates[pence].remove(best)
            else:
                books_left.append([text, pence])
        return books_left, [
            [str(day), pence]
            for pence in dates
            for day in dates[pence]
        ]
    ```
