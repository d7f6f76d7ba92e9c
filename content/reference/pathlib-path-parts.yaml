id: pathlib-path-parts
kind: attribute
topic: Files
name: parts
owner: pathlib.Path
signature: path.parts
summary: The pieces of a path, as a tuple.
example:
  code: |
    from pathlib import Path
    print(Path("trips/rome.txt").parts)
  expectedOutput: ('trips', 'rome.txt')
relatedIds: [pathlib-path-parent, pathlib-path-name]
aliases: [split a path, path segments]
