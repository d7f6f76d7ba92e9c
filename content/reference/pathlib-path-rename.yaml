id: pathlib-path-rename
kind: method
topic: Files
name: rename
owner: pathlib.Path
signature: path.rename(target)
summary: Renames or moves a file or directory, and returns its new path.
parameters:
  target: The whole new path, not just the new name.
example:
  code: |
    from pathlib import Path
    draft = Path("draft.txt")
    draft.write_text("Dear Sam")
    print(draft.rename("letter.txt"))
    print(draft.exists())
  expectedOutput: |
    letter.txt
    False
mistake: Except on Windows, a file already at the target is replaced without warning.
relatedIds: [pathlib-path-replace, pathlib-path-with-stem, pathlib-path-exists]
stepId: file-organiser-planning/overwrite
aliases: [rename a file, move a file, mv]
