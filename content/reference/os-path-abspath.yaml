id: os-path-abspath
kind: function
topic: Files
name: abspath
owner: os.path
signature: os.path.abspath(path)
summary: Gives the full path, from the top of the file system.
parameters:
  path: A path that starts from the working directory.
example:
  code: |
    import os
    full = os.path.abspath("note.txt")
    print(full.startswith(os.getcwd()))
  expectedOutput: 'True'
relatedIds: [os-getcwd, os-path-join]
aliases: [absolute path, full path, resolve]
