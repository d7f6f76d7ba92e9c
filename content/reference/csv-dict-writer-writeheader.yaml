id: csv-dict-writer-writeheader
kind: method
topic: Data formats
name: writeheader
owner: csv.DictWriter
signature: writer.writeheader()
summary: Writes a `DictWriter`'s column names as a row.
example:
  code: |
    import csv, io
    file = io.StringIO()
    names = ["dish", "price"]
    writer = csv.DictWriter(file, names)
    writer.writeheader()
    print(file.getvalue().strip())
  expectedOutput: dish,price
relatedIds: [csv-dict-writer, csv-dict-writer-writerow]
stepId: writing-reports/for-a-spreadsheet
aliases: [CSV header row, column headings]
