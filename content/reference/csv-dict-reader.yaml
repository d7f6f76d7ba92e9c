id: csv-dict-reader
kind: class
topic: Data formats
name: DictReader
owner: csv
signature: csv.DictReader(file, fieldnames=None)
summary: Reads a CSV file, giving a dictionary for each row.
parameters:
  file: An open file, or a list of lines.
  fieldnames=None: The column names. Leave it out to use the first row.
example:
  code: |
    import csv
    lines = ["dish,price", "tea,2"]
    for row in csv.DictReader(lines):
        print(row)
  expectedOutput: '{''dish'': ''tea'', ''price'': ''2''}'
mistake: It reads the header itself, so don't skip the first row.
relatedIds: [csv-reader, csv-dict-writer]
stepId: csv/columns-by-name
aliases: [CSV with headers, columns by name, CSV to dictionaries, fieldnames]
