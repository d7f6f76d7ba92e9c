id: file-exists-error
kind: exception
topic: Errors
name: FileExistsError
summary: The file or directory that you tried to create is already there.
example:
  code: |
    from pathlib import Path
    Path("photos").mkdir(exist_ok=True)
    try:
        Path("photos").mkdir()
    except FileExistsError:
        print("Already there")
  expectedOutput: Already there
relatedIds: [pathlib-path-mkdir, os-error]
stepId: file-organiser-moving/make-directory
aliases: [file already exists, folder already exists, EEXIST]
