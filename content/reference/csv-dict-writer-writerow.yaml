id: csv-dict-writer-writerow
kind: method
topic: Data formats
name: writerow
owner: csv.DictWriter
signature: writer.writerow(row)
summary: Writes one row of a CSV file.
parameters:
  row: A list for a `csv.writer`, or a dictionary for a `DictWriter`.
example:
  code: |
    import csv, io
    file = io.StringIO()
    writer = csv.writer(file)
    writer.writerow(["tea", 2])
    print(file.getvalue().strip())
  expectedOutput: tea,2
mistake: Given a plain string, a `csv.writer` puts each character in its own column.
relatedIds: [csv-dict-writer-writerows, csv-writer, csv-dict-writer]
stepId: csv/write-rows
aliases: [add a CSV row, write one record]
