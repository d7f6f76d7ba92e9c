id: sales-chart
theme: work
title: Sales chart
summary: Turn a CSV file into a bar chart of best sellers.
code: |
  import csv
  from collections import Counter

  totals = Counter()
  with open("sales.csv") as file:
      for row in csv.DictReader(file):
          item = row["item"]
          sold = int(row["sold"])
          price = float(row["price"])
          totals[item] += sold * price

  best = max(totals.values())
  ranked = totals.most_common()
  for item, total in ranked:
      size = round(total / best * 16)
      label = f"{item:7}{total:7.2f}"
      print(label, "#" * size)

  print(f"\nTotal {totals.total():8.2f}")
inputFiles:
  sales.csv: |
    day,item,sold,price
    Mon,Coffee,42,3.20
    Mon,Tea,18,2.50
    Mon,Cake,11,4.00
    Tue,Coffee,37,3.20
    Tue,Soup,15,5.50
    Tue,Cake,16,4.00
    Wed,Tea,12,2.50
    Wed,Soup,19,5.50
