id: pathlib-path
kind: class
topic: Files
name: Path
owner: pathlib
signature: Path(*parts)
summary: The address of a file or directory, which `/` extends.
parameters:
  '*parts': The pieces of the path. Leave them out for the working directory.
example:
  code: |
    from pathlib import Path
    path = Path("trips") / "rome.txt"
    print(path)
    print(path.suffix)
  expectedOutput: |
    trips/rome.txt
    .txt
mistake: Making a `Path` does not create the file.
relatedIds: [pathlib-path-read-text, pathlib-path-exists, pathlib-path-name, pathlib-path-glob]
stepId: pathlib/parts-of-a-path
aliases: [file path, join paths, path.join, Paths.get, file location]
