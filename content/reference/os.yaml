id: os
kind: module
topic: Files
name: os
signature: import os
summary: Asks the operating system to list, rename and remove files.
example:
  code: |
    import os
    print("note.txt" in os.listdir())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: 'True'
relatedIds: [os-listdir, os-makedirs, os-walk, os-path, pathlib]
stepId: os-and-shutil/copy-and-move
aliases: [operating system, fs, system calls]
