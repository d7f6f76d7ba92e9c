id: pathlib-path-is-file
kind: method
topic: Files
name: is_file
owner: pathlib.Path
signature: path.is_file()
summary: Asks whether a path leads to a file.
example:
  code: |
    from pathlib import Path
    print(Path("note.txt").is_file())
    print(Path(".").is_file())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: |
    True
    False
relatedIds: [pathlib-path-is-dir, pathlib-path-exists]
stepId: file-organiser-sorting/list-files
aliases: [is it a file, only files]
