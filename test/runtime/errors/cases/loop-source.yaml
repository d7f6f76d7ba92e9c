- code: |
    text = "a,1\nb,2"
    for line in text:
        print(line.split(",")[1])
  expected:
    title: Loop gives single characters
    message: '`text` is one piece of text, so `line` holds one character at a time. For whole lines,
      loop over the open file itself, or use `.splitlines()` on its text. Python stopped on line
      3, but the cause is on line 2.'
    line: 2
    entryId: str-splitlines

- code: |
    for line in "a,1\n".split("\n"):
        name, score = line.split(",")
  expected:
    title: Blank line in data
    message: '`line` is blank this time round, so splitting it gives too few parts. Start the loop
      with `if not line.strip(): continue` to skip it. Python stopped on line 2, but the cause
      is on line 1.'
    line: 1
    entryId: str-split

- code: |
    import csv
    for row in csv.reader("marks.csv"):
        print(row[1])
  expected:
    title: Open file needed
    message: '`"marks.csv"` is text, so `csv.reader()` reads each of its characters as a row. Open
      the file with `open()`, and pass what that gives back. Python stopped on line 3, but the
      cause is on line 2.'
    line: 2
    entryId: open
