id: os-listdir
kind: function
topic: Files
name: listdir
owner: os
signature: os.listdir(path)
summary: Lists the names in a directory, in no fixed order.
parameters:
  path: The directory. Leave it out for the working directory.
example:
  code: |
    import os
    print(sorted(os.listdir("trips")))
  inputFiles:
    trips/rome.txt: May
    trips/oslo.txt: June
  expectedOutput: '[''oslo.txt'', ''rome.txt'']'
relatedIds: [pathlib-path-iterdir, os-getcwd]
stepId: os-and-shutil/copy-and-move
aliases: [ls, readdir, names of files]
