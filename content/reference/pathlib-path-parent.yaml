id: pathlib-path-parent
kind: attribute
topic: Files
name: parent
owner: pathlib.Path
signature: path.parent
summary: The directory that a path is in.
example:
  code: |
    from pathlib import Path
    print(Path("trips/rome.txt").parent)
  expectedOutput: trips
relatedIds: [pathlib-path-name, pathlib-path-parts]
stepId: pathlib/parts-of-a-path
aliases: [containing folder, parent directory, go up a level]
