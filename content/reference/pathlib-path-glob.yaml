id: pathlib-path-glob
kind: method
topic: Files
name: glob
owner: pathlib.Path
signature: path.glob(pattern)
summary: Finds the paths in a directory that fit a pattern.
parameters:
  pattern: A name in which `*` stands for any characters.
example:
  code: |
    from pathlib import Path
    trips = Path("trips")
    for path in trips.glob("*.txt"):
        print(path.name)
  inputFiles:
    trips/rome.txt: May
    trips/costs.csv: '420'
  expectedOutput: rome.txt
relatedIds: [pathlib-path-rglob, pathlib-path-iterdir]
stepId: pathlib/list-a-directory
aliases: [find files, wildcard, all txt files, files by extension]
