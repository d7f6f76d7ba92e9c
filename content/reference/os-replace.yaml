id: os-replace
kind: function
topic: Files
name: replace
owner: os
signature: os.replace(source, target)
summary: Renames a file, replacing any file that has the new name.
parameters:
  source: The present path.
  target: The new path.
example:
  code: |
    import os
    os.replace("note.txt", "done.txt")
    print(os.path.exists("done.txt"))
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: 'True'
relatedIds: [os-rename, shutil-move]
stepId: context-managers/safe-writer
aliases: [atomic rename, overwrite a file]
