id: pathlib-path-name
kind: attribute
topic: Files
name: name
owner: pathlib.Path
signature: path.name
summary: The last part of a path, with its extension.
example:
  code: |
    from pathlib import Path
    print(Path("trips/rome.txt").name)
  expectedOutput: rome.txt
relatedIds: [pathlib-path-stem, pathlib-path-suffix, pathlib-path-parent]
stepId: pathlib/parts-of-a-path
aliases: [file name, filename from a path, getFileName]
