id: os-path-isfile
kind: function
topic: Files
name: isfile
owner: os.path
signature: os.path.isfile(path)
summary: Asks whether a path leads to a file.
parameters:
  path: The path to check.
example:
  code: |
    import os
    print(os.path.isfile("note.txt"))
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: 'True'
relatedIds: [pathlib-path-is-file, os-path-isdir]
aliases: [path is a file]
