id: file-not-found-error
kind: exception
topic: Errors
name: FileNotFoundError
summary: There is no file or directory at that path.
example:
  code: |
    try:
        open("scores.txt")
    except FileNotFoundError:
        print("No scores yet")
  expectedOutput: No scores yet
relatedIds: [open, pathlib-path-exists, os-error]
stepId: missing-files-and-encodings/first-run
aliases: [no such file or directory, missing file, ENOENT, FileNotFoundException]
