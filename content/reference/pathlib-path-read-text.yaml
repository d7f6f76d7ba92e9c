id: pathlib-path-read-text
kind: method
topic: Files
name: read_text
owner: pathlib.Path
signature: path.read_text(encoding=None)
summary: Opens a file, reads all its text and closes it.
parameters:
  encoding=None: How the text is stored. `"utf-8"` is the usual choice.
example:
  code: |
    from pathlib import Path
    print(Path("note.txt").read_text())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: Feed the cat
relatedIds: [pathlib-path-write-text, pathlib-path-read-bytes, open]
stepId: pathlib/read-and-write
aliases: [read a file in one line, file to string, readString]
