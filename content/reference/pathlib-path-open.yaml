id: pathlib-path-open
kind: method
topic: Files
name: open
owner: pathlib.Path
signature: path.open(mode="r", encoding=None)
summary: Opens the file at a path, as `open()` does.
parameters:
  mode="r": '`"r"` reads, `"w"` writes from scratch and `"a"` adds to the end.'
  encoding=None: How the text is stored. Give it by name, usually as `encoding="utf-8"`.
example:
  code: |
    from pathlib import Path
    note = Path("note.txt")
    with note.open() as file:
        print(file.read())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: Feed the cat
relatedIds: [open, pathlib-path-read-text]
aliases: [open a Path, append to a Path]
