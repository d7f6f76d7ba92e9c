id: with
kind: keyword
topic: Files
name: with
signature: 'with open(path) as file:'
summary: Uses something, such as a file, and tidies it up afterwards.
example:
  code: |
    with open("note.txt") as file:
        print(file.read())
    print(file.closed)
  inputFiles:
    note.txt: Feed the cat
  expectedOutput: |
    Feed the cat
    True
mistake: The file is closed when the block ends, so read it inside the block.
relatedIds: [open, as, finally, dunder-enter]
stepId: reading-a-file/open-and-read
aliases: [context manager, with open, close a file automatically, try with resources, using block]
concepts: ['syntax:with']
