id: csv-dict-writer-writerows
kind: method
topic: Data formats
name: writerows
owner: csv.DictWriter
signature: writer.writerows(rows)
summary: Writes several rows of a CSV file.
parameters:
  rows: Lists for a `csv.writer`, or dictionaries for a `DictWriter`.
example:
  code: |
    import csv, io
    file = io.StringIO()
    menu = [["tea", 2], ["pie", 6]]
    csv.writer(file).writerows(menu)
    print(file.getvalue().splitlines())
  expectedOutput: '[''tea,2'', ''pie,6'']'
relatedIds: [csv-dict-writer-writerow, csv-writer, csv-dict-writer]
stepId: csv/write-rows
aliases: [write many CSV rows, write a whole table]
