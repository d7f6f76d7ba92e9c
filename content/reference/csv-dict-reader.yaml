id: csv-dict-reader
kind: class
topic: Data formats
name: DictReader
owner: csv
signature: csv.DictReader(file, fieldnames=None, delimiter=",", restval=None)
summary: Reads a CSV file, giving a dictionary for each row.
parameters:
  file: An open file, or a list of lines.
  fieldnames=None: The column names. Leave it out to use the first row.
  delimiter=",": The character between the columns. Give it by name.
  restval=None: The value for the columns that a short row lacks. Give it by name.
example:
  code: |
    import csv
    lines = ["dish;price", "tea;2"]
    rows = csv.DictReader(
        lines, delimiter=";"
    )
    for row in rows:
        print(row)
  expectedOutput: '{''dish'': ''tea'', ''price'': ''2''}'
mistake: It reads the header itself, so don't skip the first row.
relatedIds: [csv-reader, csv-dict-writer]
stepId: csv/columns-by-name
aliases: [CSV with headers, columns by name, CSV to dictionaries, fieldnames]
