id: file-mode
kind: term
topic: Files
name: file mode
summary: 'The second value of `open()`: `"r"` reads, `"w"` replaces and `"a"` adds to the end.'
example:
  code: |
    with open("notes.txt", "w") as file:
        file.write("Buy milk")
    with open("notes.txt", "r") as file:
        print(file.read())
  expectedOutput: 'Buy milk'
mistake: Without a mode, a file is opened for reading, so it must exist and cannot be written to.
relatedIds: [open, with]
stepId: writing-and-appending/first-write
aliases: [not writable, not readable]
