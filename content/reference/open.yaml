id: open
kind: builtin
topic: Files
name: open
signature: open(file, mode="r", encoding=None, newline=None)
summary: Opens a file for reading or writing.
parameters:
  file: The file's name or path.
  mode="r": '`"r"` reads, `"w"` writes from scratch and `"a"` adds to the end.'
  encoding=None: How the text is stored. Give it by name, usually as `encoding="utf-8"`.
  newline=None: Give `newline=""` for a CSV file.
example:
  code: |
    with open("note.txt", "w") as file:
        file.write("Feed the cat")
    with open("note.txt") as file:
        print(file.read())
  expectedOutput: Feed the cat
mistake: Mode `"w"` empties an existing file as soon as it opens.
relatedIds: [with, io-text-io-wrapper-read, io-text-io-wrapper-write, file-not-found-error]
stepId: reading-a-file/open-and-read
aliases: [open a file, read a file, write to a file, append to a file, create a file, fopen, file mode, FileReader]
