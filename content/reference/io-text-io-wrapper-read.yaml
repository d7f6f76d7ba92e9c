id: io-text-io-wrapper-read
kind: method
topic: Files
name: read
owner: io.TextIOWrapper
signature: file.read(size)
summary: Reads the rest of a file as one string.
parameters:
  size: The most characters to read. Leave it out for all.
example:
  code: |
    with open("list.txt") as file:
        print(repr(file.read()))
  inputFiles:
    list.txt: |
      eggs
      flour
  expectedOutput: '''eggs\nflour\n'''
mistake: A second `read()` gives `""`, because the first one reached the end.
relatedIds: [io-text-io-wrapper-readline, io-text-io-wrapper-readlines, open]
stepId: reading-a-file/open-and-read
aliases: [read a whole file, file contents, readFileSync, fread, load a text file]
