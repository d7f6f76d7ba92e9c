id: pathlib-path-stem
kind: attribute
topic: Files
name: stem
owner: pathlib.Path
signature: path.stem
summary: The last part of a path, without its final extension.
example:
  code: |
    from pathlib import Path
    print(Path("trips/rome.txt").stem)
  expectedOutput: rome
relatedIds: [pathlib-path-name, pathlib-path-suffix, pathlib-path-with-stem]
stepId: pathlib/parts-of-a-path
aliases: [file name without extension]
