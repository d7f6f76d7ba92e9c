id: csv-dict-writer
kind: class
topic: Data formats
name: DictWriter
owner: csv
signature: csv.DictWriter(file, fieldnames)
summary: Writes dictionaries to a CSV file, one for each row.
parameters:
  file: A file that is open for writing, with `newline=""`.
  fieldnames: The keys to write, in column order.
example:
  code: |
    import csv, io
    file = io.StringIO()
    out = csv.DictWriter(file, ["dish"])
    out.writeheader()
    out.writerow({"dish": "tea"})
    print(file.getvalue().splitlines())
  expectedOutput: '[''dish'', ''tea'']'
relatedIds: [csv-dict-writer-writeheader, csv-dict-writer-writerow, csv-dict-reader, csv-writer]
stepId: writing-reports/for-a-spreadsheet
aliases: [dictionaries to CSV, export records]
