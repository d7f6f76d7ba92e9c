id: price-list-changes
title: What changed in the price list?
track: work
topic: CSV files
difficulty: hard
lessonIds: [set-operations, office-csv]
body: |
  Write `list_changes(old_file, new_file)`. Both CSV files need
  `utf-8-sig`, and have `Code` and `Price` among their columns.

  A spreadsheet has mangled the codes, so remove their outer spaces and
  leading zeros, and use capitals. Skip rows with no code. If a code
  repeats, its last row counts. Prices are numbers with at most two
  decimal places, perhaps with a `£` and thousands commas.

  Return a line for each code that was added, removed or repriced, sorted
  by code as text. The sample files give:

  ```output
  42: 1.50 to 1.75
  A1: removed
  C3: added at 1200.00
  ```
inputFiles:
  old.csv: |
    Code,Price
    A1,3.00
    0042,1.50
    b2,8.50
  new.csv: "\uFEFFPrice,Code\r\n£8.5,B2\r\n\"£1,200\",C3\r\n£1.75,42\r\n,\r\n"
starterCode: |
  def list_changes(old_file, new_file):
solution: |
  import csv

  def load_prices(filename):
      prices = {}
      with open(
          filename, encoding="utf-8-sig"
      ) as file:
          for row in csv.DictReader(file):
              code = row["Code"].strip()
              code = code.lstrip("0").upper()
              text = row["Price"]
              text = text.replace("£", "")
              text = text.replace(",", "")
              if code:
                  prices[code] = float(text)
      return prices

  def describe_change(old, new):
      if old is None:
          return f"added at {new:.2f}"
      if new is None:
          return "removed"
      return f"{old:.2f} to {new:.2f}"

  def list_changes(old_file, new_file):
      before = load_prices(old_file)
      after = load_prices(new_file)
      codes = set(before) | set(after)
      lines = []
      for code in sorted(codes):
          old = before.get(code)
          new = after.get(code)
          if old != new:
              change = describe_change(old, new)
              lines.append(f"{code}: {change}")
      return lines
incorrectSolutions:
  - |
    import csv

    def load_prices(filename):
        prices = {}
        with open(
            filename, encoding="utf-8-sig"
        ) as file:
            for row in csv.DictReader(file):
                code = row["Code"].strip()
                code = code.lstrip("0").upper()
                text = row["Price"]
                text = text.replace("£", "")
                text = text.replace(",", "")
                if code:
                    prices[code] = float(text)
        return prices

    def describe_change(old, new):
        if old is None:
            return f"added at {new:.2f}"
        if not new:
            return "removed"
        return f"{old:.2f} to {new:.2f}"

    def list_changes(old_file, new_file):
        before = load_prices(old_file)
        after = load_prices(new_file)
        codes = set(before) | set(after)
        lines = []
        for code in sorted(codes):
            old = before.get(code)
            new = after.get(code)
            if old != new:
                change = describe_change(old, new)
                lines.append(f"{code}: {change}")
        return lines
  - |
    import csv

    def load_prices(filename):
        prices = {}
        with open(
            filename, encoding="utf-8-sig"
        ) as file:
            for row in csv.DictReader(file):
                code = row["Code"].strip()
                code = code.strip("0").upper()
                text = row["Price"]
                text = text.replace("£", "")
                text = text.replace(",", "")
                if code:
                    prices[code] = float(text)
        return prices

    def describe_change(old, new):
        if old is None:
            return f"added at {new:.2f}"
        if new is None:
            return "removed"
        return f"{old:.2f} to {new:.2f}"

    def list_changes(old_file, new_file):
        before = load_prices(old_file)
        after = load_prices(new_file)
        codes = set(before) | set(after)
        lines = []
        for code in sorted(codes):
            old = before.get(code)
            new = after.get(code)
            if old != new:
                change = describe_change(old, new)
                lines.append(f"{code}: {change}")
        return lines
tests:
  - testCode: |
      lines = list_changes(
          "old.csv", "new.csv",
      )
      print("\n".join(lines) or "(none)")
    expectedStdout: |
      42: 1.50 to 1.75
      A1: removed
      C3: added at 1200.00
  - testCode: |
      lines = list_changes(
          "old.csv", "new.csv",
      )
      print("\n".join(lines) or "(none)")
    inputFiles:
      new.csv: |
        Item,Code,Price
        Ink, 042 ,1.5
        Pad,B2,8.50
        Pen,a1,£3
    expectedStdout: (none)
  - testCode: |
      lines = list_changes(
          "old.csv", "new.csv",
      )
      print("\n".join(lines) or "(none)")
    inputFiles:
      new.csv: |
        Code,Price
    expectedStdout: |
      42: removed
      A1: removed
      B2: removed
  - testCode: |
      lines = list_changes(
          "old.csv", "new.csv",
      )
      print("\n".join(lines) or "(none)")
    inputFiles:
      old.csv: |
        Code,Price
        20,4
        100,0
      new.csv: |
        Code,Price
        3,0
        020,0
        100,2
    expectedStdout: |
      100: 0.00 to 2.00
      20: 4.00 to 0.00
      3: added at 0.00
    hidden: true
  - testCode: |
      lines = list_changes(
          "old.csv", "new.csv",
      )
      print("\n".join(lines) or "(none)")
    inputFiles:
      old.csv: |
        Code,Price
        X,9
        Y,2
        x,5
      new.csv: |
        Code,Price
        X,5
        Y,2
         ,see notes
        Y,1.99
    expectedStdout: 'Y: 2.00 to 1.99'
    hidden: true
hints:
  - Get both files into the same clean form first. Comparing them is then the easy part.
  - Write one function that loads a file as a dictionary from code to float, and call it twice.
  - Loop over `sorted(set(before) | set(after))`. Test for a missing price with `is None`, because 0 is a real price.
discussion:
  approach: Cleaning as you load means that `8.5` and `£8.50` are already equal when you compare. Matching by code rather than by position also ignores rows that have merely moved.
  cost: Loading takes one step a row. Sorting is O(n log n), so twice the codes take a little over twice the time.
  alternative: |
    A dictionary's items work like a set. `^` keeps the pairs that are in
    only one of the files, which are exactly the changes.

    ```python
    import csv
    import re

    def load_prices(filename):
        with open(
            filename, encoding="utf-8-sig"
        ) as file:
            rows = list(csv.DictReader(file))
        for row in rows:
            code = row["Code"].strip().lstrip("0")
            text = re.sub("[£,]", "", row["Price"])
            if code:
                price = f"{float(text):.2f}"
                yield code.upper(), price

    def list_changes(old_file, new_file):
        old = dict(load_prices(old_file))
        new = dict(load_prices(new_file))
        changes = dict(old.items() ^ new.items())
        for code in sorted(changes):
            if code not in new:
                text = "removed"
            elif code not in old:
                text = f"added at {new[code]}"
            else:
                text = f"{old[code]} to {new[code]}"
            yield f"{code}: {text}"
    ```
