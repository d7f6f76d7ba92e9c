id: os-walk
kind: function
topic: Files
name: walk
owner: os
signature: os.walk(path)
summary: Visits a directory and all those below it, giving the path, directory names and file names of each.
parameters:
  path: The directory to start from.
example:
  code: |
    import os
    for path, _, names in os.walk("trips"):
        print(path, names)
  inputFiles:
    trips/italy/pisa.md: May
  expectedOutput: |
    trips []
    trips/italy ['pisa.md']
mistake: The names have no directory. Join each to the path before you open it.
relatedIds: [os-listdir, pathlib-path-rglob]
stepId: os-and-shutil/walk
aliases: [every file in all subfolders, traverse a directory tree]
