id: missing-invoice-numbers
title: Gaps in the invoice book
track: work
topic: Reports
difficulty: easy
lessonIds: [formatting-numbers, sets]
body: |
  The auditor wants to know about every gap in your invoice numbers. Write
  `find_missing(invoices)`.

  Each invoice is `INV-` and four digits. The list can be in any order,
  and may have repeats. Return a list of the invoices missing between the
  lowest and the highest, in rising order and in the same style. An empty
  list has no gaps.

  `["INV-0011", "INV-0008", "INV-0009"]` gives `["INV-0010"]`.

  To pad a number with zeros, use `:04`, so that `f"{5:04}"` gives
  `0005`.
starterCode: |
  def find_missing(invoices):
solution: |
  def find_missing(invoices):
      numbers = set()
      for invoice in invoices:
          numbers.add(int(invoice[4:]))
      if not numbers:
          return []
      missing = []
      low, high = min(numbers), max(numbers)
      for number in range(low, high):
          if number not in numbers:
              missing.append(f"INV-{number:04}")
      return missing
incorrectSolutions:
  - |
    def find_missing(invoices):
        numbers = set()
        for invoice in invoices:
            numbers.add(int(invoice[4:]))
        if not numbers:
            return []
        missing = []
        low, high = min(numbers), max(numbers)
        for number in range(low, high):
            if number not in numbers:
                missing.append(f"INV-{number}")
        return missing
tests:
  - testCode: |
      missing = find_missing([
          "INV-0011", "INV-0008",
          "INV-0009",
      ])
      print(list(missing))
    expectedStdout: '[''INV-0010'']'
  - testCode: |
      missing = find_missing(["INV-0042"])
      print(list(missing))
    expectedStdout: '[]'
  - testCode: |
      missing = find_missing([])
      print(list(missing))
    expectedStdout: '[]'
  - testCode: |
      missing = find_missing([
          "INV-0998", "INV-1001",
          "INV-0998",
      ])
      print(list(missing))
    expectedStdout: '[''INV-0999'', ''INV-1000'']'
    hidden: true
  - testCode: |
      missing = find_missing([
          "INV-0005", "INV-0003",
          "INV-0001",
      ])
      print(list(missing))
    expectedStdout: '[''INV-0002'', ''INV-0004'']'
    hidden: true
hints:
  - Count from the lowest number to the highest, and note the ones that you don't have.
  - '`int(invoice[4:])` gives the number. Keep the numbers in a set.'
  - '`f"INV-{number:04}"` pads a number to four digits with zeros.'
discussion:
  approach: Turn the labels into numbers to do the counting, and back into labels at the end. The empty list needs its own check, because `min()` of nothing is an error.
  cost: One step for each invoice and one for each number in the range, since a set lookup doesn't search.
  alternative: |
    Sort the numbers and look between each pair of neighbours, which
    `itertools.pairwise()` supplies.

    ```python
    from itertools import pairwise

    def find_missing(invoices):
        numbers = sorted(
            int(text[4:]) for text in invoices
        )
        for low, high in pairwise(numbers):
            for number in range(low + 1, high):
                yield f"INV-{number:04}"
    ```
