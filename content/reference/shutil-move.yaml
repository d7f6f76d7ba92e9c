id: shutil-move
kind: function
topic: Files
name: move
owner: shutil
signature: shutil.move(source, target)
summary: Moves a file or a directory.
parameters:
  source: The file or directory to move.
  target: The new path, or an existing directory to put it in.
example:
  code: |
    import os, shutil
    os.makedirs("done")
    shutil.move("note.txt", "done")
    print(os.listdir("done"))
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: '[''note.txt'']'
mistake: If the target directory doesn't exist, its name becomes the file's new name.
relatedIds: [shutil-copy, pathlib-path-rename]
stepId: os-and-shutil/copy-and-move
aliases: [mv, move into a folder]
