id: io-text-io-wrapper-readline
kind: method
topic: Files
name: readline
owner: io.TextIOWrapper
signature: file.readline()
summary: Reads the next line of a file, or `""` at the end.
example:
  code: |
    with open("list.txt") as file:
        print(repr(file.readline()))
        print(repr(file.readline()))
  inputFiles:
    list.txt: |
      eggs
      flour
  expectedOutput: |
    'eggs\n'
    'flour\n'
mistake: The line keeps its `\n`. Remove it with `strip()`.
relatedIds: [io-text-io-wrapper-readlines, io-text-io-wrapper-read]
stepId: line-by-line/heading-first
aliases: [read one line, first line of a file, fgets, skip a heading]
