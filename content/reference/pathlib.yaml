id: pathlib
kind: module
topic: Files
name: pathlib
signature: import pathlib
summary: Works with files and directories through `Path` objects.
example:
  code: |
    from pathlib import Path
    note = Path("note.txt")
    note.write_text("Feed the cat")
    print(note.read_text())
  expectedOutput: Feed the cat
relatedIds: [pathlib-path, os, open]
stepId: pathlib/parts-of-a-path
aliases: [file paths, folders, directories, file system]
