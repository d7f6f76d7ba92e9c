id: pathlib-path-rmdir
kind: method
topic: Files
name: rmdir
owner: pathlib.Path
signature: path.rmdir()
summary: Deletes a directory, which must be empty.
example:
  code: |
    from pathlib import Path
    drafts = Path("drafts")
    drafts.mkdir()
    drafts.rmdir()
    print(drafts.exists())
  expectedOutput: 'False'
relatedIds: [pathlib-path-mkdir, pathlib-path-unlink, shutil]
aliases: [delete a folder, remove a directory]
