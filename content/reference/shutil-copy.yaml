id: shutil-copy
kind: function
topic: Files
name: copy
owner: shutil
signature: shutil.copy(source, target)
summary: Copies a file.
parameters:
  source: The file to copy.
  target: The new path, or an existing directory to put it in.
example:
  code: |
    import shutil
    shutil.copy("note.txt", "spare.txt")
    with open("spare.txt") as file:
        print(file.read())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: Feed the cat
mistake: It replaces a file of the same name without asking.
relatedIds: [shutil-move, os-makedirs]
stepId: os-and-shutil/copy-and-move
aliases: [cp, duplicate a file]
