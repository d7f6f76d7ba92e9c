id: csv
kind: module
topic: Data formats
name: csv
signature: import csv
summary: Reads and writes tables stored as comma-separated text.
example:
  code: |
    import csv
    lines = ['"Lee, Ana",31']
    print(next(csv.reader(lines)))
  expectedOutput: '[''Lee, Ana'', ''31'']'
mistake: A plain `split(",")` breaks on a comma inside quotes.
relatedIds: [csv-reader, csv-dict-reader, csv-writer, csv-dict-writer]
stepId: csv/a-table-as-text
aliases: [spreadsheet, Excel file, comma separated values, table data]
