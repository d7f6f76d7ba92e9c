id: io-text-io-wrapper-seek
kind: method
topic: Files
name: seek
owner: io.TextIOWrapper
signature: file.seek(position)
summary: Moves to a position in a file.
parameters:
  position: 0 for the start, or a number that `tell()` gave.
example:
  code: |
    with open("note.txt") as file:
        print(file.read())
        file.seek(0)
        print(file.read(4))
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: |
    Feed the cat
    Feed
relatedIds: [io-text-io-wrapper-tell, io-text-io-wrapper-read]
stepId: office-csv/delimiters
aliases: [rewind, fseek, go back to the start, read a file twice]
