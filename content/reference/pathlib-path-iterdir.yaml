id: pathlib-path-iterdir
kind: method
topic: Files
name: iterdir
owner: pathlib.Path
signature: path.iterdir()
summary: Gives the path of everything directly inside a directory.
example:
  code: |
    from pathlib import Path
    trips = Path("trips")
    for path in sorted(trips.iterdir()):
        print(path)
  inputFiles:
    trips/rome.txt: May
    trips/oslo.txt: June
  expectedOutput: |
    trips/oslo.txt
    trips/rome.txt
mistake: The order is not fixed. Use `sorted()` if it matters.
relatedIds: [pathlib-path-glob, os-listdir]
stepId: pathlib/list-a-directory
aliases: [list files in a folder, directory contents, loop over files]
