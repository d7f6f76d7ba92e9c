id: csv-writer
kind: function
topic: Data formats
name: writer
owner: csv
signature: csv.writer(file)
summary: Writes lists to a CSV file, through `writerow()` and `writerows()`.
parameters:
  file: A file that is open for writing.
example:
  code: |
    import csv
    with open("menu.csv", "w",
              newline="") as file:
        writer = csv.writer(file)
        writer.writerow(["pie, hot", 6])
    with open("menu.csv") as file:
        print(file.read())
  expectedOutput: '"pie, hot",6'
mistake: Open the file with `newline=""`, or Windows puts a blank line after each row.
relatedIds: [csv-dict-writer-writerow, csv-dict-writer-writerows, csv-dict-writer, csv-reader]
stepId: csv/write-rows
aliases: [write a CSV file, export to a spreadsheet, writerow, writerows]
