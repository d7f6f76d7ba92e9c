id: os-error
kind: exception
topic: Errors
name: OSError
summary: The parent of the errors that come from files and the system.
example:
  code: |
    try:
        open("nowhere/note.txt")
    except OSError as error:
        print(type(error).__name__)
  expectedOutput: FileNotFoundError
relatedIds: [file-not-found-error, file-exists-error]
aliases: [IOError, IOException, PermissionError, IsADirectoryError, file error]
