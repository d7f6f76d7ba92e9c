id: os-path-getsize
kind: function
topic: Files
name: getsize
owner: os.path
signature: os.path.getsize(path)
summary: Gives a file's size in bytes.
parameters:
  path: The file to measure.
example:
  code: |
    import os
    print(os.path.getsize("note.txt"))
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: '12'
relatedIds: [pathlib-path-stat]
aliases: [size of a file, how big is a file]
