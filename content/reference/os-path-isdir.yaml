id: os-path-isdir
kind: function
topic: Files
name: isdir
owner: os.path
signature: os.path.isdir(path)
summary: Asks whether a path leads to a directory.
parameters:
  path: The path to check. `"."` is the working directory.
example:
  code: |
    import os
    print(os.path.isdir("."))
  expectedOutput: 'True'
relatedIds: [pathlib-path-is-dir, os-path-isfile]
aliases: [path is a folder]
