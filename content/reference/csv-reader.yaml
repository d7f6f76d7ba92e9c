id: csv-reader
kind: function
topic: Data formats
name: reader
owner: csv
signature: csv.reader(file, delimiter=",")
summary: Reads a CSV file, giving a list for each row and counting its lines in `line_num`.
parameters:
  file: An open file, or a list of lines.
  delimiter=",": The character between the columns. Give it by name.
example:
  code: |
    import csv
    lines = ["tea;2", "pie;6"]
    rows = csv.reader(lines,
                      delimiter=";")
    for row in rows:
        print(rows.line_num, row)
  expectedOutput: |
    1 ['tea', '2']
    2 ['pie', '6']
mistake: Every value is text, even a number.
relatedIds: [csv-dict-reader, csv-writer, next]
stepId: csv/read-rows
aliases: [read a CSV file, parse CSV, import a spreadsheet, line_num]
