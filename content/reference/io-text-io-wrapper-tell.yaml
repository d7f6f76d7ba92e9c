id: io-text-io-wrapper-tell
kind: method
topic: Files
name: tell
owner: io.TextIOWrapper
signature: file.tell()
summary: Gives the current position in a file, for `seek()` to return to.
example:
  code: |
    with open("note.txt") as file:
        print(file.read(4))
        print(file.tell())
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: |
    Feed
    4
relatedIds: [io-text-io-wrapper-seek]
aliases: [ftell, position in a file]
