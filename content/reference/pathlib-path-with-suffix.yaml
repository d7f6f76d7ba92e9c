id: pathlib-path-with-suffix
kind: method
topic: Files
name: with_suffix
owner: pathlib.Path
signature: path.with_suffix(suffix)
summary: Gives a new path with a different extension.
parameters:
  suffix: The new extension, with its dot.
example:
  code: |
    from pathlib import Path
    path = Path("sales.csv")
    print(path.with_suffix(".json"))
  expectedOutput: sales.json
mistake: The file itself is not renamed.
relatedIds: [pathlib-path-suffix, pathlib-path-with-stem]
stepId: contact-book-saving/save-book
aliases: [change the file extension]
