id: pathlib-path-exists
kind: method
topic: Files
name: exists
owner: pathlib.Path
signature: path.exists()
summary: Asks whether there is a file or directory at a path.
example:
  code: |
    from pathlib import Path
    print(Path("note.txt").exists())
    print(Path("lost.txt").exists())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: |
    True
    False
relatedIds: [pathlib-path-is-file, pathlib-path-is-dir, file-not-found-error]
stepId: pathlib/read-and-write
aliases: [check if a file exists, existsSync, is the file there]
