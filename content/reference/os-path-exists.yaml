id: os-path-exists
kind: function
topic: Files
name: exists
owner: os.path
signature: os.path.exists(path)
summary: Asks whether there is a file or directory at a path.
parameters:
  path: The path to check.
example:
  code: |
    import os
    print(os.path.exists("lost.txt"))
  expectedOutput: 'False'
relatedIds: [pathlib-path-exists, os-path-isfile]
aliases: [does a path exist]
