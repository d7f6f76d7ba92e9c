id: pathlib-path-unlink
kind: method
topic: Files
name: unlink
owner: pathlib.Path
signature: path.unlink(missing_ok=False)
summary: Deletes a file for good.
parameters:
  missing_ok=False: '`True` raises no error if there is no such file.'
example:
  code: |
    from pathlib import Path
    draft = Path("draft.txt")
    draft.write_text("Dear Sam")
    draft.unlink()
    print(draft.exists())
  expectedOutput: 'False'
relatedIds: [pathlib-path-rmdir, os-remove]
aliases: [delete a file, remove a file, rm]
