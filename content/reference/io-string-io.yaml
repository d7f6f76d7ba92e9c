id: io-string-io
kind: class
topic: Files
name: StringIO
owner: io
signature: StringIO(text)
summary: Acts like an open text file, but lives in memory.
parameters:
  text: What it holds at first. Optional.
example:
  code: |
    from io import StringIO
    for line in StringIO("eggs\nflour"):
        print(line.strip())
  expectedOutput: |
    eggs
    flour
relatedIds: [io-string-io-getvalue, open]
aliases: [string as a file, in-memory file, StringBuilder, StringReader, text buffer]
