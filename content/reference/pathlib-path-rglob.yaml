id: pathlib-path-rglob
kind: method
topic: Files
name: rglob
owner: pathlib.Path
signature: path.rglob(pattern)
summary: Like `glob()`, but also searches every directory below.
parameters:
  pattern: A name in which `*` stands for any characters.
example:
  code: |
    from pathlib import Path
    trips = Path("trips")
    for path in trips.rglob("*.md"):
        print(path)
  inputFiles:
    trips/italy/pisa.md: May
  expectedOutput: trips/italy/pisa.md
relatedIds: [pathlib-path-glob, pathlib-path-iterdir]
aliases: [search subfolders, recursive file search, walk a directory]
