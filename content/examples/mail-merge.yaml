id: mail-merge
theme: work
title: Mail merge
summary: Write a personal reminder file for everyone who still has to pay.
code: |
  import csv
  from pathlib import Path

  LETTER = """Dear {name},
  Invoice {invoice} for {amount} is
  now due. Thank you!
  """

  with open("invoices.csv") as file:
      rows = list(csv.DictReader(file))

  for row in rows:
      if row["paid"] == "yes":
          continue
      letter = LETTER.format(**row)
      path = Path(row["name"] + ".txt")
      path.write_text(letter)
      print(f"--- {path} ---")
      print(letter)
inputFiles:
  invoices.csv: |
    name,invoice,amount,paid
    Priya,1041,250.00,no
    Tomas,1042,89.50,yes
    Yusuf,1043,132.75,no
    Greta,1044,410.00,no
