id: os-makedirs
kind: function
topic: Files
name: makedirs
owner: os
signature: os.makedirs(path, exist_ok=False)
summary: Makes a directory, and any missing ones above it.
parameters:
  path: The directory to make.
  exist_ok=False: Give `exist_ok=True` to allow one that is already there.
example:
  code: |
    import os
    os.makedirs("tax/2026")
    print(os.listdir("tax"))
  expectedOutput: '[''2026'']'
relatedIds: [os-mkdir, pathlib-path-mkdir]
stepId: os-and-shutil/copy-and-move
aliases: [mkdir -p, create nested folders]
