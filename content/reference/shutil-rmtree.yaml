id: shutil-rmtree
kind: function
topic: Files
name: rmtree
owner: shutil
signature: shutil.rmtree(path)
summary: Deletes a directory and everything in it.
parameters:
  path: The directory to delete.
example:
  code: |
    import os, shutil
    shutil.rmtree("trips")
    print(os.path.exists("trips"))
  inputFiles:
    trips/rome.txt: May
  expectedOutput: 'False'
mistake: Nothing goes to the recycle bin, so print the path and check it first.
relatedIds: [os-remove, pathlib-path-rmdir]
stepId: os-and-shutil/delete-with-care
aliases: [rm -r, delete a directory tree]
