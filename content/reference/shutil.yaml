id: shutil
kind: module
topic: Files
name: shutil
signature: import shutil
summary: Copies, moves and deletes files and whole directories.
example:
  code: |
    import shutil
    shutil.copy("note.txt", "spare.txt")
    with open("spare.txt") as file:
        print(file.read())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: Feed the cat
relatedIds: [shutil-copy, shutil-move, shutil-rmtree, shutil-make-archive, pathlib]
stepId: os-and-shutil/copy-and-move
aliases: [copy a file, move a folder, delete a folder and its contents, rmtree, backup]
