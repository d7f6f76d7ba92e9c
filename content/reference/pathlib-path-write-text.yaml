id: pathlib-path-write-text
kind: method
topic: Files
name: write_text
owner: pathlib.Path
signature: path.write_text(text, encoding=None)
summary: Opens a file, writes text to it and closes it.
parameters:
  text: The string to write.
  encoding=None: How to store the text. `"utf-8"` is the usual choice.
example:
  code: |
    from pathlib import Path
    log = Path("log.txt")
    log.write_text("Ran 5 km")
    print(log.read_text())
  expectedOutput: Ran 5 km
mistake: It replaces whatever the file held.
relatedIds: [pathlib-path-read-text, open]
stepId: pathlib/read-and-write
aliases: [write a file in one line, string to file, writeFileSync]
