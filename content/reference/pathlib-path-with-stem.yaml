id: pathlib-path-with-stem
kind: method
topic: Files
name: with_stem
owner: pathlib.Path
signature: path.with_stem(stem)
summary: Gives a new path with a different name and the same extension.
parameters:
  stem: The new name, without an extension.
example:
  code: |
    from pathlib import Path
    path = Path("pics/cat.jpg")
    print(path.with_stem("cat-2"))
  expectedOutput: pics/cat-2.jpg
relatedIds: [pathlib-path-stem, pathlib-path-with-suffix, pathlib-path-rename]
stepId: file-organiser-planning/with-stem
aliases: [change the name and keep the extension, numbered copy]
