id: spending-report
theme: files
title: Spending report
summary: Add up a bank export by category, with a module of its own.
code: |
  import csv
  from collections import Counter

  from money import parse_amount

  totals = Counter()
  with open("bank.csv",
            encoding="utf-8-sig") as file:
      rows = csv.DictReader(
          file, delimiter=";")
      for row in rows:
          cost = parse_amount(row["amount"])
          totals[row["category"]] += cost

  ranking = totals.most_common()
  for category, total in ranking:
      print(f"{category:8}{total:9,.2f}")

  with open("totals.csv", "w",
            newline="") as file:
      writer = csv.writer(file)
      writer.writerow(["category", "total"])
      writer.writerows(ranking)
inputFiles:
  money.py: |
    from decimal import Decimal

    def parse_amount(text):
        """Turn "1.204,50" into 1204.50."""
        text = text.replace(".", "")
        text = text.replace(",", ".")
        return Decimal(text)
  bank.csv: |
    date;category;amount
    01.03.2026;Rent;1.050,00
    02.03.2026;Travel;84,50
    05.03.2026;Food;61,20
    09.03.2026;Fun;12,40
    12.03.2026;Food;48,75
    14.03.2026;Travel;31,00
    19.03.2026;Food;72,10
    27.03.2026;Fun;45,00
