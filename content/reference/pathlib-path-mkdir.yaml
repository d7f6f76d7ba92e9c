id: pathlib-path-mkdir
kind: method
topic: Files
name: mkdir
owner: pathlib.Path
signature: path.mkdir(parents=False, exist_ok=False)
summary: Creates a directory.
parameters:
  parents=False: '`parents=True` also creates any missing directories above it.'
  exist_ok=False: '`exist_ok=True` raises no error if it is already there.'
example:
  code: |
    from pathlib import Path
    photos = Path("photos")
    photos.mkdir(exist_ok=True)
    print(photos.exists())
  expectedOutput: 'True'
relatedIds: [pathlib-path-rmdir, file-exists-error]
stepId: pathlib/read-and-write
aliases: [create a folder, make a directory, new folder, makedirs]
