id: os-path
kind: module
topic: Files
name: path
owner: os
signature: import os.path
summary: Works with paths that are plain strings.
example:
  code: |
    import os.path
    path = "trips/rome.txt"
    print(os.path.split(path))
  expectedOutput: ('trips', 'rome.txt')
relatedIds: [os-path-join, os-path-exists, os-path-basename, pathlib]
aliases: [os.path, paths as strings]
