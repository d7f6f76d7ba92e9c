id: io-text-io-wrapper-readlines
kind: method
topic: Files
name: readlines
owner: io.TextIOWrapper
signature: file.readlines()
summary: Reads the rest of a file as a list of lines.
example:
  code: |
    with open("list.txt") as file:
        print(file.readlines())
  inputFiles:
    list.txt: |
      eggs
      flour
  expectedOutput: '[''eggs\n'', ''flour\n'']'
mistake: Each line keeps its `\n`. `file.read().splitlines()` drops them.
relatedIds: [io-text-io-wrapper-readline, io-text-io-wrapper-read, str-splitlines]
aliases: [file to a list, read all lines, readAllLines, read line by line]
