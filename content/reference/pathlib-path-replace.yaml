id: pathlib-path-replace
kind: method
topic: Files
name: replace
owner: pathlib.Path
signature: path.replace(target)
summary: Moves a file to a path, replacing any file that is there.
parameters:
  target: The path to move it to.
example:
  code: |
    from pathlib import Path
    fresh = Path("score.tmp")
    fresh.write_text("42")
    fresh.replace("score.txt")
    print(Path("score.txt").read_text())
  expectedOutput: '42'
relatedIds: [pathlib-path-rename, pathlib-path-write-text]
stepId: contact-book-saving/half-written
aliases: [overwrite a file, atomic save, safe save]
