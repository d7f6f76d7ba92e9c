id: os-rename
kind: function
topic: Files
name: rename
owner: os
signature: os.rename(source, target)
summary: Renames or moves a file or directory.
parameters:
  source: Its path now.
  target: Its new path.
example:
  code: |
    import os
    os.rename("draft.txt", "letter.txt")
    print(os.path.exists("letter.txt"))
  inputFiles:
    draft.txt: Dear Sam
  expectedOutput: 'True'
mistake: Except on Windows, a file already at the target is replaced without warning.
relatedIds: [os-replace, pathlib-path-rename, shutil-move]
aliases: [change a file name, renameSync]
