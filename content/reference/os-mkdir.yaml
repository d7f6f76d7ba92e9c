id: os-mkdir
kind: function
topic: Files
name: mkdir
owner: os
signature: os.mkdir(path)
summary: Creates a directory, which must not exist yet.
parameters:
  path: The directory to create.
example:
  code: |
    import os
    if not os.path.exists("photos"):
        os.mkdir("photos")
    print(os.path.isdir("photos"))
  expectedOutput: 'True'
relatedIds: [pathlib-path-mkdir, file-exists-error]
aliases: [make a folder, mkdirSync]
