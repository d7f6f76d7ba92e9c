id: os-remove
kind: function
topic: Files
name: remove
owner: os
signature: os.remove(path)
summary: Deletes a file for good.
parameters:
  path: The file to delete.
example:
  code: |
    import os
    os.remove("draft.txt")
    print(os.path.exists("draft.txt"))
  inputFiles:
    draft.txt: Dear Sam
  expectedOutput: 'False'
relatedIds: [pathlib-path-unlink, os-rename]
stepId: os-and-shutil/delete-with-care
aliases: [delete a file, erase a file]
