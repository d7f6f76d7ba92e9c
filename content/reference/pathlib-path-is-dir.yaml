id: pathlib-path-is-dir
kind: method
topic: Files
name: is_dir
owner: pathlib.Path
signature: path.is_dir()
summary: Asks whether a path leads to a directory.
example:
  code: |
    from pathlib import Path
    Path("photos").mkdir(exist_ok=True)
    print(Path("photos").is_dir())
  expectedOutput: 'True'
relatedIds: [pathlib-path-is-file, pathlib-path-exists]
aliases: [is it a folder, isDirectory]
